// Renders the app icon and the splash images from the wheel drawing.
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { Resvg } from '@resvg/resvg-js'
import { DRAWINGS } from '../src/components/drawings/paths'
import { DARK_COLORS, LIGHT_COLORS } from '../src/styles/colors'

const ICON_BACKGROUND = `
  <linearGradient id="water" x2="0" y2="1">
    <stop stop-color="#0b5650"/><stop offset="1" stop-color="#04211e"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#water)"/>`

type IconSpec = { scale: number; lineColor: string; bucketColor: string; background?: string }

const BRIGHT_WHEEL = { lineColor: DARK_COLORS.accent, bucketColor: DARK_COLORS.text }

const ICONS: Record<string, IconSpec> = {
  'icon.png': { ...BRIGHT_WHEEL, scale: 1.14, background: ICON_BACKGROUND },
  // Android crops an adaptive icon to the middle 61%.
  'adaptive-icon.png': { ...BRIGHT_WHEEL, scale: 0.78 },
  'splash-dark.png': { ...BRIGHT_WHEEL, scale: 1.3 },
  'splash-light.png': {
    lineColor: LIGHT_COLORS.accent,
    bucketColor: LIGHT_COLORS.accent,
    scale: 1.3,
  },
}

function buildSvg({ scale, lineColor, bucketColor, background = '' }: IconSpec): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">
    ${background}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round">
      <path d="${DRAWINGS.wheel.faintLines}" opacity="0.6" fill="none" stroke="${lineColor}"/>
      <path d="${DRAWINGS.wheel.solid}" fill="${bucketColor}" stroke="${bucketColor}"/>
    </g>
  </svg>`
}

for (const [fileName, spec] of Object.entries(ICONS)) {
  writeFileSync(join(__dirname, '../assets', fileName), new Resvg(buildSvg(spec)).render().asPng())
}
