// Writes assets/licenses.json from the app's dependencies and the packages in its exported bundles.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { dependencies } from '../package.json'

const APP_DIRECTORY = join(__dirname, '..')
const ROOT_DIRECTORY = join(APP_DIRECTORY, '../..')
const FONT_NAMES = ['Inter', 'JetBrainsMono']

type License = { name: string; license: string; text: string }

function listPackageDirectories(): string[] {
  const exportDirectory = join(APP_DIRECTORY, 'dist')
  const bundledDirectories = readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.map'))
    .flatMap(
      (path): string[] => JSON.parse(readFileSync(join(exportDirectory, path), 'utf8')).sources,
    )
    .flatMap((source) => /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [])
  const declaredDirectories = Object.keys(dependencies)
    .filter((name) => !name.startsWith('@noria/'))
    .map((name) => `node_modules/${name}`)
  return [...new Set([...bundledDirectories, ...declaredDirectories])].map((path) =>
    join(ROOT_DIRECTORY, path),
  )
}

function readPackageLicense(directory: string): License {
  const { name, license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'))
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry))
  const text = fileName
    ? readFileSync(join(directory, fileName), 'utf8')
    : `Published under the ${license} licence.`
  return { name, license, text }
}

function readFontLicense(name: string): License {
  return {
    name,
    license: 'OFL-1.1',
    text: readFileSync(join(APP_DIRECTORY, `assets/fonts/${name}-LICENSE.txt`), 'utf8'),
  }
}

// Most licenses differ only in their copyright line, so each paragraph is stored once.
const paragraphs: string[] = []

function internParagraph(text: string): number {
  const paragraph = text.replace(/\s+/g, ' ').trim()
  if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph)
  return paragraphs.indexOf(paragraph)
}

const licenses = [
  ...FONT_NAMES.map(readFontLicense),
  ...listPackageDirectories().map(readPackageLicense),
]
const packages = [...new Map(licenses.map((entry) => [entry.name, entry])).values()]
  .sort((left, right) => left.name.localeCompare(right.name, 'en'))
  .map(({ name, license, text }) => ({
    name,
    license,
    paragraphIndexes: text
      .trim()
      .split(/\n\s*\n/)
      .map(internParagraph),
  }))

writeFileSync(
  join(APP_DIRECTORY, 'assets/licenses.json'),
  `${JSON.stringify({ packages, paragraphs })}\n`,
)
