// Saves a picture of every screen to .cache/screenshots, and refreshes those that the README shows.
import { copyFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from './support/fixtures'
import { tourScreens } from './support/screenTour'

const ROOT_DIRECTORY = join(__dirname, '../../..')
const README_PICTURES = ['light/files', 'dark/file-details', 'light/editor', 'dark/activity']

const APP_IDENTITIES = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  'narrow-large-text': { viewport: { width: 320, height: 640 } },
  tablet: { viewport: { width: 820, height: 1180 } },
}

/** A browser has no font scale setting, so the style rules are enlarged. Tab labels keep their size. */
function enlargeText() {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])
  for (const { style } of rules) {
    if (parseFloat(style?.fontSize) > 12) style.fontSize = `${parseFloat(style.fontSize) * 1.3}px`
    if (parseFloat(style?.lineHeight) > 15)
      style.lineHeight = `${parseFloat(style.lineHeight) * 1.3}px`
  }
}

for (const [variant, options] of Object.entries(APP_IDENTITIES)) {
  test.describe(variant, () => {
    test.use(options)
    test('saves a picture of every screen', async ({ app, page }) => {
      await page.addStyleTag({ content: '.panel-toggle { display: none }' })
      if (variant.endsWith('large-text')) await page.evaluate(enlargeText)
      await tourScreens(app, async (name) => {
        const path = join(ROOT_DIRECTORY, `.cache/screenshots/${variant}/${name}.png`)
        await page.screenshot({ path })
        if (README_PICTURES.includes(`${variant}/${name}`))
          await copyFile(path, join(ROOT_DIRECTORY, `docs/images/${name}.png`))
      })
    })
  })
}
