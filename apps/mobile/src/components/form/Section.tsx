import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  use,
} from 'react'
import { StyleSheet, View } from 'react-native'
import { GUTTER, PANEL_RADIUS } from '../../styles/metrics'
import { createStylesHook } from '../../styles/theme'
import { Text } from '../controls/Text'
import { IsInSheetContext } from '../sheets/sheetContext'

type Props = PropsWithChildren<{ header?: string; footer?: string }>

/** An inset panel of rows, divided by hairlines. */
export function Section({ header, footer, children }: Props): ReactElement {
  const styles = useStyles()
  const isInSheet = use(IsInSheetContext)
  return (
    <View style={styles.section}>
      {header !== undefined && (
        <Text role="heading" variant="label" tone="muted" style={styles.note}>
          {header}
        </Text>
      )}
      <View style={[styles.panel, isInSheet && styles.sheetPanel]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.divider} />}
              {row}
            </Fragment>
          ))}
      </View>
      {footer !== undefined && (
        <Text variant="caption" tone="muted" style={styles.note}>
          {footer}
        </Text>
      )}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: 6 },
  note: { paddingHorizontal: GUTTER },
  panel: { borderRadius: PANEL_RADIUS, backgroundColor: colors.panel, overflow: 'hidden' },
  sheetPanel: { backgroundColor: colors.isDark ? colors.fill : colors.canvas },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginLeft: GUTTER,
    backgroundColor: colors.hairline,
  },
}))
