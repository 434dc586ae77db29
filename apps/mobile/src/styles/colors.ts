const LIGHT_PALETTE = {
  canvas: '#f2f5f6',
  panel: '#ffffff',
  sheet: '#ffffff',
  text: '#10181c',
  muted: '#55646d',
  accent: '#08746c',
  onAccent: '#ffffff',
  ok: '#17753a',
  warning: '#8a5a00',
  danger: '#c22f2b',
}

type Palette = typeof LIGHT_PALETTE

const DARK_PALETTE: Palette = {
  canvas: '#0a0e11',
  panel: '#141a1f',
  sheet: '#1d252b',
  text: '#eef3f5',
  muted: '#9baab3',
  accent: '#3ecfc0',
  onAccent: '#04211e',
  ok: '#56d383',
  warning: '#f2c14e',
  danger: '#ff7b72',
}

export type Colors = Palette & { isDark: boolean; hairline: string; fill: string; shadow: string }

/** The colors that text and icons may take. */
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'ok' | 'warning' | 'danger'

/** A background on which text of `color` still has a contrast of 4.5. */
export function getTint(color: string): string {
  return `${color}14`
}

function deriveColors(palette: Palette, isDark: boolean): Colors {
  return {
    ...palette,
    isDark,
    hairline: `${palette.text}1f`,
    fill: `${palette.text}10`,
    shadow: `0 6px 24px ${isDark ? '#00000099' : '#10181c24'}`,
  }
}

export const LIGHT_COLORS = deriveColors(LIGHT_PALETTE, false)
export const DARK_COLORS = deriveColors(DARK_PALETTE, true)
