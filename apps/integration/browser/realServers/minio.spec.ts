import { randomBytes } from 'node:crypto'
import { createAwsClient } from '@noria/dev/node/awsClient'
import { sendPlainRequest } from '../../support/plainRequest'
import { startProxy } from '../../support/proxy'
import { expect, test } from '../support/fixtures'

test('from the Editor to a deleted bucket, the AWS SDK sees what the screens show', async ({
  app,
  server,
}) => {
  const aws = createAwsClient(server)
  const bytes = randomBytes(12 * 1024 * 1024)
  await app.tap('Add endpoint')
  await app.fillEndpoint(server)
  await app.tap('Test Connection')
  await expect(app.getText('ok')).toBeVisible()
  await app.tap('Save')
  await app.openTab('Browser')
  await app.tap('New bucket')
  await app.getField('Bucket name').fill('0-journey')
  await app.tapInSheet('Create')
  await app.tap('0-journey')
  await app.uploadFiles({ 'video.mov': bytes })
  await expect(app.getButton('video.mov')).toBeVisible()

  const stored = await aws.getObject({ Bucket: '0-journey', Key: 'video.mov' })
  expect(stored.ETag).toMatch(/-2"$/)
  expect(bytes.equals(await stored.Body.transformToByteArray())).toBe(true)
  expect(bytes.equals((await app.downloadFile('video.mov')).bytes)).toBe(true)

  await app.deleteRow('video.mov', 'Delete file')
  await app.tap('Back')
  await app.deleteRow('0-journey', 'Delete bucket')
  await expect(app.getButton('0-journey')).toBeHidden()
  await expect(aws.headBucket({ Bucket: '0-journey' })).rejects.toMatchObject({ name: 'NotFound' })
})

test('the link to a photo in shots/ opens as image/png without credentials', async ({
  app,
  page,
  bucket,
}) => {
  await app.openBucket(bucket)
  await app.pickFiles({ 'screen.png': await page.screenshot() }, 'Photos')
  await app.getField('Key prefix').fill('shots')
  await app.tapInSheet('Upload')
  await app.tap('shots')
  await app.chooseRowAction('screen.png', 'Get link')
  await page.getByRole('radio', { name: 'Signed for 7 days' }).click()
  await app.tapInSheet('Copy link')
  await expect(app.getText('Link copied')).toBeVisible()
  expect(await sendPlainRequest(await app.readClipboard())).toMatchObject({
    status: 200,
    headers: { 'content-type': 'image/png' },
  })
})

test('when one of 30 uploads fails, 29 are listed and that one offers Retry', async ({
  app,
  server,
}) => {
  let isDamaging = true
  const flipBits = (chunks) => chunks.map((chunk) => chunk.map((byte) => byte ^ 1))
  const proxy = await startProxy(server.url, {
    createFilters: ({ url }) =>
      isDamaging && url.endsWith('scan-17.txt') ? { request: [flipBits] } : {},
  })
  const endpointId = await app.seedEndpoint({ ...server, url: proxy.url })
  await app.runShortcut(endpointId, 'createBucket', { bucket: '0-scans' })
  await app.openBucket('0-scans')
  await app.uploadFiles(
    Object.fromEntries(
      Array.from({ length: 30 }, (_, index) => [`scan-${index}.txt`, `page ${index}`]),
    ),
  )
  await expect(app.getText('29 items')).toBeVisible()
  await expect(app.getText('29 of 30 done · 1 failed')).toBeVisible()

  isDamaging = false
  await app.tap('Transfers')
  await app.tap('Retry scan-17.txt')
  await app.tap('Back')
  await expect(app.getText('30 items')).toBeVisible()
  await expect(app.getButton('Transfers')).toBeHidden()
  proxy.stop()
})
