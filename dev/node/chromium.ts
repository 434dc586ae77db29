import { existsSync } from 'node:fs'
import { findProgram } from './findProgram'

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
]

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    PROGRAM_NAMES.map(findProgram).find(Boolean) ??
    MACOS_PATHS.find(existsSync)
  if (!path) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.')
  return path
}
