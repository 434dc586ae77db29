import { useNavigation } from '@react-navigation/native'
import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CONTENT_COLUMN, GUTTER } from '../../styles/metrics'
import { createStylesHook } from '../../styles/theme'
import { RoundButton } from '../controls/RoundButton'
import { Text } from '../controls/Text'
import { BackIcon } from '../icons'

/** Below this, a large title between buttons would be cut to a few letters. */
const MIN_LARGE_TITLE_WIDTH = 360

type Props = PropsWithChildren<{
  title: string
  subtitle?: string
  hasBackButton?: boolean
  actions?: ReactNode
}>

export function Screen({ title, subtitle, hasBackButton, actions, children }: Props): ReactElement {
  const styles = useStyles()
  const navigation = useNavigation()
  const { top, left, right } = useSafeAreaInsets()

  const { width, fontScale } = useWindowDimensions()
  const isCompact = hasBackButton && width / fontScale < MIN_LARGE_TITLE_WIDTH

  function goBack(): void {
    // After the first tap of a double tap, this screen is already leaving.
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>
        <View style={styles.titleBar}>
          {hasBackButton && <RoundButton label="Back" icon={BackIcon} onPress={goBack} />}
          <View style={styles.titles}>
            <Text
              role="heading"
              variant={isCompact ? 'heading' : 'title'}
              numberOfLines={isCompact ? 2 : 1}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  column: { ...CONTENT_COLUMN, flex: 1 },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 72,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  titles: { flex: 1, marginLeft: 2 },
}))
