import { randomBytes } from 'node:crypto'
import { json } from 'node:stream/consumers'
import { startHttpsServer } from '../../support/httpsServer'
import { expect, test } from '../support/fixtures'

test('1. Empty start', async ({ app }) => {
  await expect(app.getText('No endpoints yet')).toBeVisible()
})

test('2. Add and test an endpoint', async ({ app, server }) => {
  await app.tap('Add endpoint')
  await app.fillEndpoint({ ...server, url: server.url.replace('https', 'http') })
  await app.tap('Save')
  await expect(app.getText('TLS required')).toBeVisible()
  await app.getField('Endpoint URL').fill(server.url)
  await app.tap('Test Connection')
  await expect(app.getText('ok')).toBeVisible()
  await expect(app.getText(/^Found \d+ buckets?$/)).toBeVisible()
})

test('3. Wrong secret', async ({ app, server }) => {
  await app.seedEndpoint({ ...server, secretKey: 'wrong' })
  await app.tap('Home server')
  await app.tap('Test Connection')
  await expect(app.getText('Credentials rejected')).toBeVisible()
  await app.tap('Back')
  await expect(app.getButton('Home server')).toContainText('failed')
})

test('4. Create a bucket', async ({ app, server }) => {
  await app.seedEndpoint(server)
  await app.openTab('Browser')
  await app.tap('New bucket')
  await app.getField('Bucket name').fill('Bad_Name')
  await app.tapInSheet('Create')
  await expect(app.getText(/^Use only lowercase letters/)).toBeVisible()
  await app.getField('Bucket name').fill('trip-photos-2024')
  await app.tapInSheet('Create')
  await expect(app.getButton('trip-photos-2024')).toBeVisible()
  await app.openTab('Activity')
  await expect(app.getButton('Create Bucket')).toHaveAccessibleName(/trip-photos-2024.*success$/)
})

test('5. Upload and change ACL', async ({ app, bucket }, { project }) => {
  await app.openBucket(bucket)
  await app.uploadFiles({ 'video.mov': randomBytes(12_000_000) })
  await expect(app.getButton('video.mov')).toContainText('12 MB')
  await app.chooseRowAction('video.mov', 'Change ACL')
  await app.confirmChoice('public-read')
  await app.tapInSheet('Make public')
  const expectedText =
    project.name === 'demo' ? 'ACL set to public-read' : 'Provider does not support ACLs here'
  await expect(app.getText(expectedText)).toBeVisible()
})

test('6. Download and delete', async ({ app, endpointId, bucket }) => {
  await app.seedFile(endpointId, bucket, 'notes.txt', 'Buy milk')
  await app.openBucket(bucket)
  expect(await app.downloadFile('notes.txt')).toEqual({
    name: 'notes.txt',
    bytes: Buffer.from('Buy milk'),
  })
  await app.deleteRow('notes.txt', 'Delete file')
  await expect(app.getText('No files here')).toBeVisible()
})

test('7. Delete a bucket', async ({ app, endpointId, bucket }) => {
  await app.seedFile(endpointId, bucket, 'notes.txt')
  await app.openTab('Browser')
  await app.deleteRow(bucket, 'Delete bucket')
  await expect(app.getText('Bucket not empty')).toBeVisible()
  await app.tapInSheet('Close')
  await app.tap(bucket)
  await app.deleteRow('notes.txt', 'Delete file')
  await app.tap('Back')
  await app.deleteRow(bucket, 'Delete bucket')
  await expect(app.getButton(bucket)).toBeHidden()
})

test('8. Shortcut run', async ({ app, endpointId, bucket }) => {
  await app.seedFile(endpointId, bucket, 'a/b.txt')
  expect(await app.runShortcut(endpointId, 'listFiles', { bucket })).toEqual({
    ok: true,
    value: ['a/b.txt'],
  })
  await app.openTab('Activity')
  await expect(app.getButton('List Files')).toContainText('Shortcut')
})

test('9. Deleted endpoint', async ({ app, endpointId }) => {
  await app.swipeLeft(app.getButton('Home server'))
  await app.tap('Delete Home server')
  await expect(app.sheet).toContainText('Shortcuts that use this endpoint will fail.')
  await app.tapInSheet('Delete endpoint')
  await expect(app.getText('No endpoints yet')).toBeVisible()
  expect((await app.runShortcut(endpointId, 'listBuckets')).message).toBe(
    'Endpoint no longer exists',
  )
})

test('10. Offline', async ({ app, bucket, context }) => {
  await app.openTab('Browser')
  await expect(app.getButton(bucket)).toBeEnabled()
  await context.setOffline(true)
  await expect(app.getText('No connection')).toBeVisible()
  for (const name of ['New bucket', bucket, `Actions for ${bucket}`])
    await expect(app.getButton(name)).toBeDisabled()
})

test('11. Telemetry off', async ({ app, page, endpointId }) => {
  const events = []
  const collector = await startHttpsServer(async (request, response) => {
    events.push(await json(request))
    response.end()
  })
  await page.evaluate(
    (url) => localStorage.setItem('dev.telemetryUrl', url),
    `${collector.url}/events`,
  )
  await page.reload()
  await app.openTab('Settings')
  const bucket = '0-telemetry'
  await app.runShortcut(endpointId, 'createBucket', { bucket })
  await expect.poll(() => events.length).toBe(1)

  async function toggleTelemetryAndUpload(name) {
    await app.openTab('Settings')
    await page.getByRole('switch', { name: 'Anonymous telemetry' }).click()
    await app.openBucket(bucket)
    await app.uploadFiles({ [name]: 'content' })
    await expect(app.getButton(name)).toBeVisible()
    await app.tap('Back')
  }

  await toggleTelemetryAndUpload('while-off.txt')
  expect(events).toHaveLength(1)
  await toggleTelemetryAndUpload('while-on.txt')
  await expect
    .poll(() => events.filter(({ action }) => action === 'uploadFile'))
    .toEqual([
      { installId: expect.any(String), action: 'uploadFile', result: 'success', errorCode: null },
    ])
  collector.stop()
})

test('12. Dark appearance', async ({ app, page }) => {
  await app.openTab('Settings')
  await app.tap('Appearance')
  await app.confirmChoice('dark')
  for (const name of ['Endpoints', 'Browser', 'Activity', 'Settings']) {
    await app.openTab(name)
    const title = page.getByRole('heading', { name, exact: true })
    await expect(title).toHaveCSS('color', 'rgb(238, 243, 245)')
    await expect(title.locator('../../../..')).toHaveCSS('background-color', 'rgb(10, 14, 17)')
  }
})
