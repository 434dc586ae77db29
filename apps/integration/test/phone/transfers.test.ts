import { once } from 'node:events'
import { gzipSync } from 'node:zlib'
import { MIB } from '@noria/core/lib/units'
import { generateCertificates } from '@noria/dev/s3-servers/certificates'
import {
  BUCKET as bucket,
  buildError,
  buildListing,
  DROP,
  STALL,
  startFakeS3Server,
} from '../../support/fakeS3Server'
import { createPhoneApp } from '../../support/phone/phoneApp'
import { phone } from '../../support/phone/phoneState'
import { writeTestFile, hashBytes, hashFile, waitUntil } from '../../support/testApp'

let app
let server

async function startPhone(os, certificate) {
  server = await startFakeS3Server(certificate)
  server.objects.set('data', Buffer.from('original'))
  app = await createPhoneApp(os, server.endpoint, { timeoutSec: 2 })
}

const uploadData = (content, name) =>
  app.runAction('uploadFile', { bucket, key: 'data', file: writeTestFile(content, name) })
const downloadData = () => app.runAction('downloadFile', { bucket, key: 'data' })
const getStoredText = () => server.objects.get('data').toString()

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => startPhone(os))

  it('uploads a file whose name has URL syntax', async () => {
    await uploadData('QUJD', '50%25 off #1?.bin')
    expect(getStoredText()).toBe('QUJD')
  })

  it('lets the server refuse the empty body that a vanished file becomes', async () => {
    phone.faults.losesBodyFile = true
    server.overrides.PutObject = ({ headers, body }, getDefaultReply) =>
      Buffer.from(headers['content-md5'], 'base64').toString('hex') === hashBytes(body)
        ? getDefaultReply()
        : buildError(400, 'BadDigest')
    expect(await uploadData('new')).toMatchObject({ code: 'upload_corrupted' })
    expect(getStoredText()).toBe('original')
  })

  it('finds the refusal behind a reset that came before any progress event', async () => {
    server.overrides.PutObject = () => DROP
    server.overrides.ListObjects = () => buildError(403, 'SignatureDoesNotMatch')
    expect(await uploadData('new')).toMatchObject({ code: 'credentials_rejected' })
  })

  it('sends nothing after a short slice', async () => {
    phone.faults.slicesShort = true
    expect(await uploadData('new')).toMatchObject({ code: 'file_changed' })
    expect(server.requests).toEqual([])
  })

  it('names a full disk', async () => {
    phone.faults.isDiskFull = true
    expect([await uploadData('new'), await downloadData()]).toMatchObject([
      { code: 'disk_full' },
      { code: 'disk_full' },
    ])
  })

  it('follows no redirect', async () => {
    server.overrides.Any = ({ key }) =>
      key === 'moved'
        ? {}
        : { status: 301, headers: { location: `${server.endpoint.url}/${bucket}/moved` } }
    const replies = [
      await uploadData('new'),
      await downloadData(),
      await app.runAction('deleteFile', { bucket, key: 'data' }),
    ]
    expect(replies.map(({ code }) => code)).toEqual(['redirected', 'redirected', 'redirected'])
  })

  it('reads an error document as an error, not as the file', async () => {
    server.objects.clear()
    expect(await downloadData()).toMatchObject({ message: 'File not found' })
  })

  it('retries a part whose response headers were lost', async () => {
    phone.faults.lostHeaderCount = 1
    expect(await uploadData(6 * MIB)).toMatchObject({ ok: true })
    expect(server.listRequests('UploadPart')).toHaveLength(2)
  })

  it('delivers no download whose response headers were lost', async () => {
    phone.faults.lostHeaderCount = 1
    expect(await downloadData()).toMatchObject({
      code: os === 'ios' ? 'incomplete_response' : 'connection_failed',
    })
  })

  it('ends a download that stalls for ever', async () => {
    server.overrides.GetObject = () => STALL
    expect(await downloadData()).toMatchObject({ code: 'timeout' })
  })

  it('closes the connection even if the first cancel is lost', async () => {
    phone.faults.lostCancelCount = 1
    let closing
    server.overrides.GetObject = () => (response) => (closing = once(response, 'close'))
    const download = app.startAction('downloadFile', { bucket, key: 'data' })
    await waitUntil(() => closing !== undefined)
    download.cancel('user')
    await closing
    expect(await download.reply).toMatchObject({ code: 'cancelled' })
  })

  it('fails a listing that is cut off', async () => {
    server.overrides.ListObjects = () => (response) =>
      response.write(buildListing(['a']).body.replace('</ListBucketResult>', ''), () =>
        response.destroy(),
      )
    expect(await app.runAction('listFiles', { bucket })).toMatchObject({
      code: os === 'ios' ? 'timeout' : 'incomplete_response',
    })
  })

  it('never serves a listing from the cache', async () => {
    await app.requireAction('listFiles', { bucket })
    server.objects.clear()
    expect(await app.requireAction('listFiles', { bucket })).toEqual([])
  })

  it('refuses a reply over the size limit', async () => {
    server.overrides.ListObjects = () => (response) => response.write(Buffer.alloc(9 * MIB))
    expect(await app.runAction('listFiles', { bucket })).toMatchObject({
      code: 'response_too_large',
    })
  })

  it('asks for, and delivers, the stored bytes of a gzip-encoded object', async () => {
    server.objects.set('data', gzipSync('text '.repeat(100)))
    server.overrides.GetObject = ({ query }, getDefaultReply) => {
      const reply = getDefaultReply()
      reply.headers['content-encoding'] = query.get('response-content-encoding') ?? 'gzip'
      return reply
    }
    expect(hashFile((await downloadData()).value.path)).toBe(hashBytes(server.objects.get('data')))
  })

  it.each([
    [{ type: 'NONE', isConnected: false }, 'no_connection'],
    [{ type: 'UNKNOWN', isConnected: false }, 'connection_failed'],
    [{ type: 'WIFI', isConnected: true, isInternetReachable: false }, 'connection_failed'],
  ])('explains a native error by the network state %j', async (networkState, code) => {
    phone.networkState = networkState
    server.overrides.Any = () => DROP
    expect(await downloadData()).toMatchObject({ code })
  })

  it('names an untrusted certificate', async () => {
    const { cert, key } = await generateCertificates()
    await startPhone(os, { cert, key })
    expect(await app.runAction('listBuckets')).toMatchObject({ code: 'untrusted_certificate' })
  })
})

describe('on android only', () => {
  beforeEach(() => startPhone('android'))

  it('does not take a result without a status for success', async () => {
    phone.faults.hasNullException = true
    expect(await uploadData('new')).toMatchObject({ code: 'connection_failed' })
  })

  it('succeeds when Complete is silently sent twice', async () => {
    server.overrides.Complete = (_, getDefaultReply) => {
      delete server.overrides.Complete
      getDefaultReply()
      return DROP
    }
    expect(await uploadData(6 * MIB)).toMatchObject({ ok: true })
    expect(server.listRequests('Complete')).toHaveLength(2)
  })

  it('never lets a dot segment turn Delete File into Delete Bucket', async () => {
    await app.runAction('deleteFile', { bucket, key: 'a/..' })
    expect(server.requests).toEqual([])
  })
})
