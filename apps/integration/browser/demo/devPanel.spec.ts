import { expect, test } from '../support/fixtures'

test.use({ viewport: { width: 1280, height: 920 } })

test('the panel adds the demo endpoint and runs an action on it', async ({ app, page }) => {
  await app.tap('Add demo endpoint')
  await expect(app.getButton('Demo storage')).toBeVisible()
  await page.getByRole('combobox', { name: 'Action' }).selectOption('Get File Link')
  await page.getByRole('textbox', { name: 'Bucket' }).fill('family-photos')
  await page.getByRole('textbox', { name: 'Key' }).fill('captions.txt')
  await app.tap('Run action')
  await expect(page.locator('output')).toContainText('/family-photos/captions.txt?X-Amz-Algorithm')
})

test('a sheet fits the app’s frame, not the window', async ({ app }) => {
  await app.tap('Add endpoint')
  await app.tap('Provider')
  const firstChoice = app.sheet.getByRole('radio', { name: 'AWS' })
  await expect(firstChoice).toBeInViewport()
  expect((await firstChoice.boundingBox()).width).toBe(358)
})
