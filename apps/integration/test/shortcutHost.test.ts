import { MIB } from '@noria/core/lib/units'
import { createService } from '@noria/core/service'
import { startShortcutHost } from '@noria/core/shortcuts/host'
import { createMemoryMailbox } from '@noria/dev/memory/mailbox'
import { BUCKET as bucket, STALL, startAppWithFakeServer } from '../support/fakeS3Server'
import { writeTestFile, waitUntil } from '../support/testApp'

let app
let server

beforeEach(async () => {
  ;({ app, server } = await startAppWithFakeServer())
})

afterEach(() => jest.useRealTimers())

async function startStalledUpload() {
  server.overrides.UploadPart = () => STALL
  const upload = app.startAction('uploadFile', {
    bucket,
    key: 'data',
    file: writeTestFile(9 * MIB),
  })
  await waitUntil(() => server.listRequests('UploadPart').length === 2)
  return upload
}

it('serves a request that arrived before the host attached', async () => {
  const mailbox = createMemoryMailbox()
  const { reply } = mailbox.submitRequest({ action: 'listBuckets', endpointId: app.endpointId })
  await startShortcutHost(app.service, mailbox)
  expect(await reply).toEqual({ ok: true, value: [bucket] })
})

it('runs each of 50 concurrent requests once, and logs them all', async () => {
  const keys = Array.from({ length: 50 }, (_, index) => `key-${index}`).sort()
  await Promise.all(keys.map((key) => app.requireAction('deleteFile', { bucket, key })))
  const storedEntries = await createService(app.platform).activity.listEntries()
  expect(server.requests.map(({ key }) => key).sort()).toEqual(keys)
  expect(storedEntries.map(({ target }) => target).sort()).toEqual(
    keys.map((key) => `${bucket}/${key}`),
  )
})

it('stores the Activity entry before it replies', async () => {
  const { storage } = app.platform
  const { setItem } = storage
  storage.setItem = (key, value) =>
    new Promise((resolve) => setTimeout(() => resolve(setItem(key, value)), 50))
  await app.runAction('listBuckets')
  expect(JSON.parse(await storage.getItem('noria.activity')).data).toMatchObject([
    { source: 'shortcut', action: 'listBuckets', endpointName: 'Test', result: 'success' },
  ])
})

it('reports a finished upload as a success even if no record can be written', async () => {
  app.platform.storage.setItem = () => Promise.reject(new Error('disk error'))
  expect(
    await app.runAction('uploadFile', { bucket, key: 'data', file: writeTestFile(9 * MIB) }),
  ).toMatchObject({ ok: true })
})

it('fails for a deleted endpoint', async () => {
  await app.service.endpoints.deleteEndpoint(app.endpointId)
  expect(await app.runAction('listBuckets')).toEqual({
    ok: false,
    code: 'endpoint_not_found',
    message: 'Endpoint no longer exists',
  })
})

it('publishes only the id, name and host of each endpoint, after every change', async () => {
  await app.service.endpoints.saveEndpoint({ ...server.endpoint, name: 'Renamed' }, app)
  await waitUntil(() => app.mailbox.getEndpointChoices()[0].name === 'Renamed')
  expect(app.mailbox.getEndpointChoices()).toEqual([
    { id: app.endpointId, name: 'Renamed', host: new URL(server.endpoint.url).host },
  ])
})

it.each([
  ['user', 'Cancelled'],
  ['deadline', 'Too large to finish in a shortcut. Use the app.'],
])('aborts a multipart upload on a %s cancellation', async (reason, message) => {
  const upload = await startStalledUpload()
  upload.cancel(reason)
  expect(await upload.reply).toMatchObject({ ok: false, message })
  expect(server.uploads.size).toBe(0)
})

it('replies to a cancellation even if the server never answers the abort', async () => {
  await app.service.settings.updateSettings({ timeoutSec: 120 })
  server.overrides.Abort = () => STALL
  const upload = await startStalledUpload()
  upload.cancel('user')
  expect(await upload.reply).toMatchObject({ code: 'cancelled' })
})

it('blames the endpoint at the deadline if no bytes moved', async () => {
  server.overrides.Any = () => STALL
  const listing = app.startAction('listBuckets')
  await waitUntil(() => server.requests.length === 1)
  listing.cancel('deadline')
  expect((await listing.reply).message).toBe('Endpoint did not respond')
})

it('never runs a request again after a reload', async () => {
  server.overrides.DeleteObject = () => STALL
  const deletion = app.startAction('deleteFile', { bucket, key: 'a' })
  await waitUntil(() => server.requests.length === 1)
  await startShortcutHost(createService(app.platform), app.mailbox)
  await deletion.reply
  await app.requireAction('listBuckets')
  expect(server.listCallNames()).toEqual(['DeleteObject', 'ListBuckets'])
})

it('reports the size of a transfer as progress', async () => {
  const updates = []
  app.mailbox.events.on('progress', (progress) => updates.push(progress))
  await app.uploadText(bucket, 'a', 'hello')
  expect(updates[0]).toEqual({ transferredBytes: 0, totalBytes: 5 })
})

it('completes a multipart upload while timers are frozen', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })
  expect(
    await app.runAction('uploadFile', { bucket, key: 'data', file: writeTestFile(9 * MIB) }),
  ).toMatchObject({ ok: true })
})

it('lists files while transfers hold the whole budget', async () => {
  const transferLimits = { maxRequests: 2, maxBodyBytes: 16 * MIB, maxStagedBytes: 16 * MIB }
  ;({ app, server } = await startAppWithFakeServer({ transferLimits }))
  const upload = await startStalledUpload()
  expect(await app.requireAction('listFiles', { bucket })).toEqual([])
  upload.cancel('user')
  await upload.reply
})

it('names a parameter that the action does not have', async () => {
  expect((await app.runAction('listFiles', { bucket, prefx: 'a' })).message).toBe(
    'Invalid input. List Files has no parameter “prefx”.',
  )
})

it.each(['abortOpenUpload', 'constructor', undefined])('refuses the action %j', async (action) => {
  expect(await app.runAction(action)).toMatchObject({ code: 'invalid_input' })
})
