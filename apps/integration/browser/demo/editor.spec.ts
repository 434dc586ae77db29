import { DEMO_ENDPOINT, expect, test } from '../support/fixtures'

test.beforeEach(({ app }) => app.seedEndpoint(DEMO_ENDPOINT, { lastTest: 'ok' }))

test('leaving with unsaved edits asks first, and Discard drops them', async ({ app }) => {
  await app.tap('Home server')
  await app.getField('Name').fill('Renamed')
  await app.tap('Back')
  await app.tapInSheet('Discard')
  await expect(app.getButton('Home server')).toBeVisible()
})

test('a changed connection is untested again', async ({ app }) => {
  await app.tap('Home server')
  await app.getField('Region').fill('EU-WEST-1')
  await app.tap('Save')
  await expect(app.getButton('Home server')).toHaveAccessibleName(/eu-west-1, untested/)
})

test('a failed test of unsaved values leaves the saved status alone', async ({ app }) => {
  await app.tap('Home server')
  await app.getField('Secret key').fill('wrong')
  await app.tap('Test Connection')
  await expect(app.getText('failed')).toBeVisible()
  await app.tap('Back')
  await app.tapInSheet('Discard')
  await expect(app.getButton('Home server')).toHaveAccessibleName(/ok$/)
})

test('a name that differs only in case is refused beside its field', async ({ app }) => {
  await app.tap('New endpoint')
  await app.fillEndpoint({ ...DEMO_ENDPOINT, name: 'HOME SERVER' })
  await app.tap('Save')
  await expect(app.getText('Another endpoint has this name.')).toBeVisible()
})

test('the secret is masked until revealed, and survives a reload outside browser storage', async ({
  app,
  page,
}) => {
  await page.reload()
  await app.tap('Home server')
  await expect(app.getField('Secret key')).toHaveAttribute('type', 'password')
  await app.tap('Reveal secret')
  await expect(page.getByRole('textbox', { name: 'Secret key' })).toHaveValue(
    DEMO_ENDPOINT.secretKey,
  )
  await expect(app.getField('Secret key')).not.toHaveAttribute('type', 'password')
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    DEMO_ENDPOINT.secretKey,
  )
})

test('technical fields take no capitals or corrections', async ({ app }) => {
  await app.tap('New endpoint')
  for (const label of ['Endpoint URL', 'Region', 'Access key ID', 'Secret key']) {
    await expect(app.getField(label)).toHaveAttribute('autocapitalize', 'none')
    await expect(app.getField(label)).toHaveAttribute('autocorrect', 'off')
  }
})

test('a provider without ACLs says so instead of offering them', async ({ app }) => {
  await app.tap('New endpoint')
  await app.chooseProvider('Garage')
  await expect(app.getText('Garage has no ACLs')).toBeVisible()
})

test('a public default ACL and the addressing style are saved', async ({ app }) => {
  await app.tap('Home server')
  await app.tap('Addressing style')
  await app.confirmChoice('virtual')
  await app.tap('Default ACL')
  await app.confirmChoice('public-read')
  await app.tapInSheet('Make public')
  await app.tap('Save')
  await app.tap('Home server')
  await expect(app.getButton('Addressing style')).toContainText('Virtual-hosted')
  await expect(app.getButton('Default ACL')).toContainText('public-read')
})

test('deleting the endpoint closes its open bucket in the Browser', async ({ app }) => {
  await app.seedEndpoint({ ...DEMO_ENDPOINT, name: 'Second' })
  await app.openBucket('receipts')
  await app.openTab('Endpoints')
  await app.tap('Home server')
  await app.tap('Delete')
  await app.tapInSheet('Delete endpoint')
  await app.openTab('Browser')
  await expect(app.getButton('Choose an endpoint')).toContainText('Second')
})

test('unreadable endpoints are reported, not shown as none', async ({ app, page }) => {
  await page.evaluate(() => localStorage.setItem('noria.endpoints', 'damaged'))
  await page.reload()
  await expect(app.getText('Saved data could not be read')).toBeVisible()
  expect(await page.evaluate(() => localStorage.getItem('noria.endpoints'))).toBe('damaged')
})
