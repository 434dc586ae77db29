import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
]

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter)
  const candidates = PROGRAM_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  )
  const path = process.env.CHROMIUM_PATH ?? [...candidates, ...MACOS_PATHS].find(existsSync)
  if (!path) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.')
  return path
}
