import { randomBytes } from 'node:crypto'
import { gzipSync } from 'node:zlib'
import { MIB } from '@noria/core/lib/units'
import { BUCKET as bucket, DROP, startAppWithFakeServer } from '../support/fakeS3Server'
import { hashBytes, hashFile, waitUntil } from '../support/testApp'

const LARGE_CONTENT = randomBytes(12 * MIB)
const LARGE_VERSION = { size: LARGE_CONTENT.length, etag: hashBytes(LARGE_CONTENT) }

let app
let server

beforeEach(async () => {
  ;({ app, server } = await startAppWithFakeServer())
  server.objects.set('data', LARGE_CONTENT)
})

const downloadFile = (input) =>
  app.service.runOperation('downloadFile', { bucket, key: 'data', ...input }, app)
const hashDownload = async (input) => hashFile((await downloadFile(input)).path)

it('fetches a small file with one request', async () => {
  server.objects.set('data', randomBytes(3 * MIB))
  expect(await hashDownload()).toBe(hashBytes(server.objects.get('data')))
  expect(server.listCallNames()).toEqual(['GetObject'])
})

it('pins every later range to the ETag of the first', async () => {
  await downloadFile()
  const conditions = server.requests.slice(1).map(({ headers }) => headers['if-match'])
  expect(conditions).toEqual(Array(8).fill(`"${LARGE_VERSION.etag}"`))
})

it.each([undefined, LARGE_VERSION])(
  'copes with a server that ignores Range, given the listed version %j',
  async (listedVersion) => {
    server.overrides.GetObject = (_, getDefaultReply) => getDefaultReply({ headers: {} })
    expect(await hashDownload({ listedVersion })).toBe(LARGE_VERSION.etag)
  },
)

it.each([
  ['with', {}],
  ['without', { 'content-range': [] }],
])('fetches all of a file whose ranges come as 200 %s Content-Range', async (_, headers) => {
  server.overrides.GetObject = (_request, getDefaultReply) => {
    const reply = getDefaultReply()
    return { ...reply, status: 200, headers: { ...reply.headers, ...headers } }
  }
  expect(await hashDownload()).toBe(LARGE_VERSION.etag)
})

it('fetches the current file when the listing is out of date', async () => {
  expect(await hashDownload({ listedVersion: { size: 20 * MIB, etag: 'older' } })).toBe(
    LARGE_VERSION.etag,
  )
})

it.each([
  ['enforces', (headers) => headers],
  ['ignores', ({ range }) => ({ range })],
])('never mixes two versions on a server that %s If-Match', async (_, filterHeaders) => {
  const replacement = randomBytes(12 * MIB)
  server.overrides.GetObject = ({ headers }, getDefaultReply) => {
    const reply = getDefaultReply({ headers: filterHeaders(headers) })
    server.objects.set('data', replacement)
    return reply
  }
  await expect(downloadFile()).rejects.toMatchObject({ code: 'file_changed' })
  expect(app.listTemporaryFiles()).toEqual([])
})

it('fails when a range is shorter than its Content-Range', async () => {
  server.overrides.GetObject = (_, getDefaultReply) => {
    const reply = getDefaultReply()
    return { ...reply, body: reply.body.subarray(1) }
  }
  await expect(downloadFile()).rejects.toMatchObject({ code: 'incomplete_response' })
})

it('delivers the stored bytes of a gzip-encoded object', async () => {
  server.objects.set('data', gzipSync('text '.repeat(1000)))
  server.overrides.GetObject = (_, getDefaultReply) => {
    const reply = getDefaultReply()
    return { ...reply, headers: { ...reply.headers, 'content-encoding': 'gzip' } }
  }
  expect(await hashDownload()).toBe(hashBytes(server.objects.get('data')))
})

it('refuses a file that does not fit on the disk', async () => {
  app.platform.fileSystem.getFreeBytes = async () => MIB
  await expect(downloadFile()).rejects.toMatchObject({ message: 'Not enough space on this device' })
})

it('keeps no more ranges on disk than the budget allows', async () => {
  const transferLimits = { maxRequests: 8, maxBodyBytes: 8 * MIB, maxStagedBytes: 8 * MIB }
  ;({ app, server } = await startAppWithFakeServer({ transferLimits }))
  server.objects.set('data', LARGE_CONTENT)
  let requestCountWhileBlocked
  server.overrides.GetObject = async ({ headers }, getDefaultReply) => {
    if (headers.range.startsWith('bytes=0-')) {
      await waitUntil(() => app.listTemporaryFiles().length >= 7)
      await app.requireAction('listBuckets')
      requestCountWhileBlocked = server.listRequests('GetObject').length
    }
    return getDefaultReply()
  }
  await downloadFile({ listedVersion: LARGE_VERSION })
  expect(requestCountWhileBlocked).toBe(8)
})

describe('Retry in the app', () => {
  let failedTransfer

  beforeEach(async () => {
    const appendFile = jest.spyOn(app.platform.fileSystem, 'appendFile')
    server.overrides.GetObject = async ({ headers }, getDefaultReply) => {
      if (!headers.range.startsWith(`bytes=${11 * MIB}-`)) return getDefaultReply()
      await waitUntil(() => appendFile.mock.calls.length === 10)
      return DROP
    }
    failedTransfer = await app.service.transfers.addTransfer({
      direction: 'download',
      endpointId: app.endpointId,
      bucket,
      key: 'data',
      listedVersion: LARGE_VERSION,
    })
    delete server.overrides.GetObject
    server.requests.length = 0
  })

  it('fetches only the range that failed', async () => {
    const { downloadedFile } = await app.service.transfers.retryTransfer(failedTransfer.id)
    expect(hashFile(downloadedFile.path)).toBe(LARGE_VERSION.etag)
    expect(server.requests).toHaveLength(1)
  })

  it('starts again if the file was replaced in between', async () => {
    server.objects.set('data', randomBytes(12 * MIB))
    const { downloadedFile } = await app.service.transfers.retryTransfer(failedTransfer.id)
    expect(hashFile(downloadedFile.path)).toBe(hashBytes(server.objects.get('data')))
  })

  it('deletes the kept ranges when the transfer is cleared instead', async () => {
    await app.service.transfers.removeTransfers(() => true)
    expect(app.listTemporaryFiles()).toEqual([])
  })
})
