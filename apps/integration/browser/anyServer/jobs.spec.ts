import { expect, test } from '../support/fixtures'

test('a newcomer chooses a provider, pastes three values and has a tested endpoint', async ({
  app,
  server,
}) => {
  await app.tap('Add endpoint')
  await app.chooseProvider('MinIO')
  await app.getField('Endpoint URL').fill(` ${server.url.replace('https://', '')}/ `)
  await app.getField('Access key ID').fill(`\u200b${server.accessKeyId} `)
  await app.getField('Secret key').fill(`${server.secretKey}\n`)
  await app.tap('Test Connection')
  await expect(app.getText('ok')).toBeVisible()
  await app.tap('Save')
  await expect(app.getButton('MinIO')).toContainText(/ok.*Today/)
})

test('an open list shows a file that a shortcut uploads', async ({ app, endpointId, bucket }) => {
  await app.openBucket(bucket)
  await expect(app.getText('No files here')).toBeVisible()
  await app.seedFile(endpointId, bucket, "it's (1)!* R&D 5%.txt")
  await expect(app.getButton("it's (1)!* R&D 5%.txt")).toBeVisible()
})

for (const [choice, expectedText, expectedCount] of [
  ['Replace', 'new', '1 item'],
  ['Keep both', 'old', '2 items'],
]) {
  test(`"${choice}" leaves the ${expectedText} content under a taken name`, async ({
    app,
    endpointId,
    bucket,
  }) => {
    await app.seedFile(endpointId, bucket, 'a.txt', 'old')
    await app.openBucket(bucket)
    await app.uploadFiles({ 'a.txt': 'new' })
    await app.tapInSheet(choice)
    await expect(app.getText('Uploaded 1 file')).toBeVisible()
    await expect(app.getText(expectedCount)).toBeVisible()
    expect(String((await app.downloadFile('a.txt')).bytes)).toBe(expectedText)
  })
}

test('file details preview a text file and copy its full key', async ({
  app,
  endpointId,
  bucket,
}) => {
  await app.seedFile(endpointId, bucket, 'notes/today.txt', 'Water the plants')
  await app.openBucket(bucket)
  await app.tap('notes')
  await app.tap('today.txt')
  await expect(app.getText('Water the plants')).toBeVisible()
  await expect(app.getButton('Copy ACL')).toContainText('private')
  await app.tap('Copy Key')
  await expect.poll(() => app.readClipboard()).toBe('notes/today.txt')
})
