import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { RefreshControl } from 'react-native'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useColors } from '../../styles/theme'
import { useDockClearance } from './PillBar'

// By default the list would scroll to hide an item that is added at the top.
const KEEP_SCROLL_OFFSET = { disabled: true }

export function List<Item>({ onRefresh, ...props }: FlashListProps<Item>): ReactElement {
  const colors = useColors()
  const paddingBottom = useDockClearance()
  const refresh = useAsyncAction(() => onRefresh?.())
  return (
    <FlashList
      contentContainerStyle={{ paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      refreshControl={
        onRefresh ? (
          <RefreshControl
            refreshing={refresh.isRunning}
            onRefresh={refresh.run}
            tintColor={colors.muted}
            colors={[colors.accent]}
            progressBackgroundColor={colors.sheet}
          />
        ) : undefined
      }
      {...props}
    />
  )
}
