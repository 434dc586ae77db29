import type { ViewStyle } from 'react-native'

export const GUTTER = 16
export const PANEL_RADIUS = 10
export const MIN_TOUCH_SIZE = 44
export const PILL_BAR_HEIGHT = 56

/** The largest text scale inside bars of fixed height. */
export const MAX_BAR_FONT_SCALE = 1.15

/** Keeps lines readable on a tablet. */
export const CONTENT_COLUMN: ViewStyle = { width: '100%', maxWidth: 680, alignSelf: 'center' }
