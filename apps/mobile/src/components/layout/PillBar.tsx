import { type PropsWithChildren, type ReactElement, useId } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { useHasTransfers } from '../../hooks/useTransfers'
import { GUTTER, PILL_BAR_HEIGHT } from '../../styles/metrics'
import { createStylesHook, useColors } from '../../styles/theme'

const BAR_GAP = 8

function useDockOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, 12) + 4
}

/** The bottom padding that keeps scrolled content clear of the floating bars. */
export function useDockClearance(): number {
  const barCount = useHasTransfers() ? 2 : 1
  return useDockOffset() + barCount * (PILL_BAR_HEIGHT + BAR_GAP) + GUTTER
}

/** Fades out the content that scrolls under the bars. */
export function DockFade(): ReactElement {
  const styles = useStyles()
  const { canvas } = useColors()
  const gradientId = useId()
  const height = useDockOffset() + PILL_BAR_HEIGHT + GUTTER
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x2="0" y2="1">
            <Stop offset={0} stopColor={canvas} stopOpacity={0} />
            <Stop offset={0.75} stopColor={canvas} stopOpacity={0.96} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}

/** Floats its bars over the bottom of the screen. */
export function Dock({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles()
  return <View style={[styles.dock, { bottom: useDockOffset() }]}>{children}</View>
}

export function PillBar({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles()
  return <View style={[styles.bar, style]} {...props} />
}

const useStyles = createStylesHook((colors) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  dock: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    gap: BAR_GAP,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 440,
    height: PILL_BAR_HEIGHT,
    paddingHorizontal: 4,
    borderRadius: PILL_BAR_HEIGHT / 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
    boxShadow: colors.shadow,
  },
}))
