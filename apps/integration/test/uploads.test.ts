import { appendFileSync, truncateSync } from 'node:fs'
import { setTimeout } from 'node:timers/promises'
import { GIB, MIB } from '@noria/core/lib/units'
import { createService } from '@noria/core/service'
import { BUCKET as bucket, buildError, DROP, startAppWithFakeServer } from '../support/fakeS3Server'
import {
  createTestDirectory,
  writeTestFile,
  hashBytes,
  hashFile,
  waitUntil,
} from '../support/testApp'

let app
let server

beforeEach(async () => {
  ;({ app, server } = await startAppWithFakeServer({ timeoutSec: 2 }))
})

const uploadFile = (file, key = 'data') => app.runAction('uploadFile', { bucket, key, file })
const startLargeUpload = () =>
  app.startAction('uploadFile', { bucket, key: 'data', file: writeTestFile(9 * MIB) })

function failSecondPart(failureCount, reply) {
  let attemptCount = 0
  server.overrides.UploadPart = ({ query }, getDefaultReply) =>
    query.get('partNumber') === '2' && ++attemptCount <= failureCount ? reply : getDefaultReply()
}

describe('a single PUT', () => {
  it('carries a file of exactly 5 MB', async () => {
    await uploadFile(writeTestFile(5 * MIB))
    expect(server.listCallNames()).toEqual(['PutObject'])
  })

  it('has a signed MD5, a type and an unsigned payload', async () => {
    await uploadFile(writeTestFile('hello', 'note.txt'))
    expect(server.requests[0].headers).toMatchObject({
      'content-md5': 'XUFAKrxLKna5cZ2REBfFkg==',
      'content-type': 'text/plain',
      'x-amz-content-sha256': 'UNSIGNED-PAYLOAD',
      authorization: expect.stringContaining('SignedHeaders=content-md5;host;'),
    })
  })

  it('waits past the timeout for a buffered body to cross a slow link', async () => {
    server.overrides.PutObject = (_, getDefaultReply) => setTimeout(6000, getDefaultReply())
    expect(await uploadFile(writeTestFile(4 * MIB))).toMatchObject({ ok: true })
  })

  it('is not retried', async () => {
    server.overrides.PutObject = () => buildError(500, 'InternalError')
    expect(await uploadFile(writeTestFile(10))).toMatchObject({ code: 'server_error' })
    expect(server.listCallNames()).toEqual(['PutObject'])
  })

  it('may have completed if its reply is lost', async () => {
    server.overrides.PutObject = () => DROP
    expect((await uploadFile(writeTestFile(10))).message).toContain(
      'The upload may have completed.',
    )
  })

  it('gets a unique name under a key that ends in a slash', async () => {
    const file = writeTestFile('pixels', 'IMG 1.jpeg')
    const replies = await Promise.all([uploadFile(file, 'shots/'), uploadFile(file, 'shots/')])
    expect(replies[0].value).toMatch(/^shots\/IMG 1-\d{8}T\d{6}Z-[a-z0-9]{6}\.jpeg$/)
    expect([...server.objects.keys()].sort()).toEqual(replies.map(({ value }) => value).sort())
  })
})

describe('a multipart upload', () => {
  it('uses 8 MB parts', async () => {
    await uploadFile(writeTestFile(17 * MIB))
    const partSizes = server.listRequests('UploadPart').map(({ body }) => body.length / MIB)
    expect(partSizes.sort()).toEqual([1, 8, 8])
  })

  it.each([
    ['an error', buildError(500, 'InternalError')],
    ['a dropped connection', DROP],
    ['a reply without an ETag', {}],
  ])('survives a part that twice gets %s', async (_, reply) => {
    failSecondPart(2, reply)
    const file = writeTestFile(9 * MIB)
    expect(await uploadFile(file)).toEqual({ ok: true, value: 'data' })
    expect(hashBytes(server.objects.get('data'))).toBe(hashFile(file))
  })

  it('is aborted when a part fails three times', async () => {
    failSecondPart(3, buildError(503, 'SlowDown'))
    expect(await startLargeUpload().reply).toMatchObject({ code: 'rate_limited' })
    expect(server.uploads.size).toBe(0)
    expect(server.objects.size).toBe(0)
  })

  it('leaves no temporary file after a failure', async () => {
    failSecondPart(3, DROP)
    await startLargeUpload().reply
    expect(app.listTemporaryFiles()).toEqual([])
  })

  it('fails and is aborted when Complete answers 200 with an Error', async () => {
    server.overrides.Complete = () => buildError(200, 'InternalError')
    expect(await startLargeUpload().reply).toMatchObject({ code: 'server_error' })
    expect(server.uploads.size).toBe(0)
  })

  it('waits past the timeout while Complete sends white space', async () => {
    server.overrides.Complete = (_, getDefaultReply) => async (response) => {
      for (let count = 0; count < 15; count++) response.write(await setTimeout(200, ' '))
      response.end(getDefaultReply().body)
    }
    expect(await startLargeUpload().reply).toMatchObject({ ok: true })
  })

  it.each([
    ['is lost', DROP],
    ['is only white space', { body: ' \n ' }],
  ])('may have completed if the last reply %s', async (_, reply) => {
    server.overrides.Complete = () => reply
    expect((await startLargeUpload().reply).message).toContain('The upload may have completed.')
  })

  it('succeeds when a duplicate of Complete finds the upload already finished', async () => {
    server.overrides.Complete = (_, getDefaultReply) => {
      getDefaultReply()
      return getDefaultReply()
    }
    expect(await startLargeUpload().reply).toMatchObject({ ok: true })
  })

  it('does not mistake an older file of the same size for its own', async () => {
    server.objects.set('data', Buffer.alloc(9 * MIB))
    server.overrides.Complete = () => buildError(404, 'NoSuchUpload')
    expect(await startLargeUpload().reply).toMatchObject({ code: 'upload_not_found' })
  })

  it.each([
    ['shrinks', (file) => truncateSync(file, MIB)],
    ['grows', (file) => appendFileSync(file, 'more')],
  ])('stores nothing if the source %s', async (_, changeFile) => {
    const file = writeTestFile(9 * MIB)
    server.overrides.Initiate = (_request, getDefaultReply) => {
      changeFile(file)
      return getDefaultReply()
    }
    expect(await uploadFile(file)).toMatchObject({ code: 'file_changed' })
    expect(server.objects.size).toBe(0)
  })

  it('in the app, holds its retry until the app is in the foreground', async () => {
    failSecondPart(1, DROP)
    app.platform.appState.setForeground(false)
    const file = { path: writeTestFile(9 * MIB), name: 'data' }
    const upload = app.service.runOperation('uploadFile', { bucket, key: 'data', file }, app)
    await waitUntil(() => server.listRequests('UploadPart').length === 2)
    await setTimeout(300)
    expect(server.listRequests('UploadPart')).toHaveLength(2)
    app.platform.appState.setForeground(true)
    expect(await upload).toBe('data')
  })
})

describe('the cleanup on start', () => {
  it('aborts the uploads that this install left open, and no others', async () => {
    server.uploads.set('another-client', [])
    server.overrides.UploadPart = () => DROP
    server.overrides.Abort = () => DROP
    await startLargeUpload().reply
    expect(server.uploads.size).toBe(2)

    delete server.overrides.Abort
    await createService(app.platform).runStartupCleanup()
    expect([...server.uploads.keys()]).toEqual(['another-client'])
  })

  it('leaves a running upload alone', async () => {
    server.overrides.UploadPart = async (_, getDefaultReply) => {
      await app.service.runStartupCleanup()
      return getDefaultReply()
    }
    expect(await startLargeUpload().reply).toMatchObject({ ok: true })
  })
})

describe('refused before any request', () => {
  function createOversizedFile() {
    const path = writeTestFile('')
    truncateSync(path, 5 * GIB + 1)
    return path
  }

  it.each([
    ['a file over 5 GB', createOversizedFile, 'file_too_large'],
    ['a directory', createTestDirectory, 'file_unreadable'],
    ['a missing file', () => `${createTestDirectory()}/missing`, 'file_unreadable'],
  ])('%s', async (_, createPath, code) => {
    expect(await uploadFile(createPath(), 'backups/data')).toMatchObject({ code })
    expect(server.listCallNames()).toEqual([])
  })
})
