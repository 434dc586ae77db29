import { DEMO_ENDPOINT, expect, test } from '../support/fixtures'

test.beforeEach(({ app }) => app.seedEndpoint(DEMO_ENDPOINT))

async function selectTwoFiles(app) {
  await app.openBucket('family-photos')
  await app.getButton('captions.txt').click({ delay: 900 })
  await app.page.getByRole('checkbox', { name: 'Print order.pdf' }).click()
}

test('the Browser remembers its endpoint', async ({ app, page }) => {
  await app.seedEndpoint({ ...DEMO_ENDPOINT, name: 'Second' })
  await app.openTab('Browser')
  await app.tap('Choose an endpoint')
  await page.getByRole('radio', { name: 'Second' }).click()
  await expect(app.getButton('Choose an endpoint')).toContainText('Second')
  await page.reload()
  await app.openTab('Browser')
  await expect(app.getButton('Choose an endpoint')).toContainText('Second')
})

test('the path bar returns to an enclosing level', async ({ app }) => {
  await app.openBucket('family-photos')
  await app.tap('Norway')
  await expect(app.getButton('IMG_3310.jpg')).toBeVisible()
  await app.tap('Go to Home server')
  await expect(app.getButton('sensor-logs')).toBeVisible()
})

test('scrolling loads pages of 200 while few rows are mounted', async ({ app, page }) => {
  await app.openBucket('sensor-logs')
  await app.tap('greenhouse')
  await expect(app.getText('200 items so far')).toBeVisible()
  await expect(async () => {
    await page.mouse.wheel(0, 6000)
    await expect(app.getText('450 items')).toBeVisible({ timeout: 200 })
  }).toPass({ intervals: [100] })
  expect(await page.getByText(/^reading-/).count()).toBeLessThan(80)
})

test('search finds a file beyond the loaded page', async ({ app }) => {
  await app.openBucket('sensor-logs')
  await app.tap('greenhouse')
  await app.tap('Search')
  await app.getField('Search this folder').fill('reading-045')
  await expect(app.getButton('reading-0450.json')).toBeVisible()
})

test('several selected files are deleted together', async ({ app }) => {
  await selectTwoFiles(app)
  await app.tap('Delete selected')
  await app.tapInSheet('Delete 2 files')
  await expect(app.getText('5 items')).toBeVisible()
})

test('several selected files are downloaded together', async ({ app, page }) => {
  const names = []
  page.on('download', (download) => names.push(download.suggestedFilename()))
  await selectTwoFiles(app)
  await app.tap('Download selected')
  await expect.poll(() => names.toSorted()).toEqual(['Print order.pdf', 'captions.txt'])
})

test('a double tap on Download runs it once', async ({ app }) => {
  await app.openBucket('family-photos')
  await app.tap('Print order.pdf')
  await app.getButton('Download').dblclick()
  await app.openTab('Activity')
  await expect(app.getButton('Download File')).toHaveCount(1)
})

test('a transfer carries on, with the screen awake, on another tab until it is cancelled', async ({
  app,
  page,
}) => {
  await app.setDemoFault({ method: 'putObject', delayMs: 120_000 })
  await app.openBucket('receipts')
  await app.uploadFiles({ 'a.txt': 'content' })
  await app.openTab('Settings')
  await expect(app.getText('Uploading a.txt')).toBeVisible()
  await expect(page.locator('body')).toHaveAttribute('data-keep-awake', 'true')
  await app.tap('Cancel transfers')
  await expect(app.getText('Cancelled')).toBeVisible()
  await expect(page.locator('body')).toHaveAttribute('data-keep-awake', 'false')
})

test('declining to make a bucket public sends nothing', async ({ app }) => {
  await app.openTab('Browser')
  await app.chooseRowAction('receipts', 'Change ACL')
  await app.confirmChoice('public-read-write')
  await expect(app.sheet).toContainText('Make this bucket public?')
  await app.tapInSheet('Cancel')
  await expect(app.getButton('Confirm', app.sheet)).toBeEnabled()
  expect(await app.listActivity('setBucketAcl')).toEqual([])
})

test('a failed refresh keeps the list and offers Retry', async ({ app }) => {
  await app.openBucket('family-photos')
  await app.tap('More')
  await app.setDemoFault({ errorCode: 'server_error' })
  await app.tapInSheet('Refresh')
  await expect(app.getText('Server had a problem')).toBeVisible()
  await expect(app.getButton('Birthday.mov')).toBeVisible()
  await app.setDemoFault(undefined)
  await app.tap('Retry')
  await expect(app.getText('Server had a problem')).toBeHidden()
})

test('the Browser opened offline offers Retry once the connection is back', async ({
  app,
  context,
}) => {
  await context.setOffline(true)
  await app.openTab('Browser')
  await expect(app.getText('You are offline')).toBeVisible()
  await context.setOffline(false)
  await app.tap('Retry')
  await expect(app.getButton('receipts')).toBeVisible()
})

test('Clear All empties Activity after asking', async ({ app }) => {
  await app.openBucket('receipts')
  await app.openTab('Activity')
  await app.tap('Clear All')
  await app.tapInSheet('Clear All')
  await expect(app.getText('No activity yet')).toBeVisible()
})
