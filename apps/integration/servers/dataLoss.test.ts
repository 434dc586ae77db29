import { gzipSync } from 'node:zlib'
import { MIB } from '@noria/core/lib/units'
import { createAwsClient } from '@noria/dev/node/awsClient'
import { sendPlainRequest } from '../support/plainRequest'
import { startProxy } from '../support/proxy'
import { createAppWithBucket, SERVER_ENDPOINTS } from '../support/realServers'
import { addCleanup, startTestApp, writeTestFile, hashBytes, hashFile } from '../support/testApp'

const ACL_MESSAGE = /^Provider does not support ACLs here/

async function hideServerName(serverName) {
  const { url, stop } = await startProxy(SERVER_ENDPOINTS[serverName].url, {
    responseHeaders: { server: 'nginx' },
  })
  addCleanup(stop)
  return { url }
}

describe.each([
  ['directly', () => ({})],
  ['behind a proxy that hides its name', hideServerName],
])('SeaweedFS, reached %s,', (_, getEndpointFields) => {
  let app
  let bucket

  beforeEach(async () => {
    ;({ app, bucket } = await createAppWithBucket(
      'seaweedfs',
      await getEndpointFields('seaweedfs'),
    ))
  })

  it('keeps n.txt when the ACL of d/n.txt is set', async () => {
    await app.uploadText(bucket, 'n.txt', 'top')
    await app.uploadText(bucket, 'd/n.txt', 'nested')
    expect(
      (await app.runAction('setFileAcl', { bucket, key: 'd/n.txt', acl: 'public-read' })).message,
    ).toMatch(ACL_MESSAGE)
    expect([
      await app.downloadText(bucket, 'n.txt'),
      await app.downloadText(bucket, 'd/n.txt'),
    ]).toEqual(['top', 'nested'])
  })

  it('keeps the file a/b when a/b/c is uploaded', async () => {
    await app.uploadText(bucket, 'a/b', 'precious')
    expect(
      await app.runAction('uploadFile', { bucket, key: 'a/b/c', file: writeTestFile('other') }),
    ).toMatchObject({ code: 'invalid_key' })
    expect(await app.downloadText(bucket, 'a/b')).toBe('precious')
  })

  it('stores nothing under the prefix that its listings hide', async () => {
    expect(
      await app.runAction('uploadFile', { bucket, key: '.uploads/a', file: writeTestFile(1) }),
    ).toMatchObject({ code: 'invalid_key' })
  })

  it.each(['public-read', 'public-read-write'])(
    'leaves a bucket open to all only if setting %s reports success',
    async (acl) => {
      const reply = await app.runAction('setBucketAcl', { bucket, acl })
      const { status } = await sendPlainRequest(`${SERVER_ENDPOINTS.seaweedfs.url}/${bucket}`)
      expect(status).toBe(reply.ok ? 200 : 403)
    },
  )
})

describe('rclone serve s3', () => {
  it.each([
    ['text', 'precious'],
    ['more than an ACL can be', 'x'.repeat(MIB)],
    ['an ACL document', '<AccessControlPolicy><AccessControlList/></AccessControlPolicy>'],
    ['a denial', '<Error><Code>AccessDenied</Code></Error>'],
  ])('keeps a file that holds %s when its ACL is set', async (_, content) => {
    const { app, bucket } = await createAppWithBucket('rclone')
    await app.uploadText(bucket, 'a.xml', content)
    expect(
      (await app.runAction('setFileAcl', { bucket, key: 'a.xml', acl: 'private' })).message,
    ).toMatch(ACL_MESSAGE)
    expect(await app.downloadText(bucket, 'a.xml')).toBe(content)
  })

  it('returns a large file whole, although it answers a range with 200', async () => {
    const { app, bucket } = await createAppWithBucket('rclone')
    const file = writeTestFile(12 * MIB)
    await app.requireAction('uploadFile', { bucket, key: 'data', file })
    expect(hashFile((await app.requireAction('downloadFile', { bucket, key: 'data' })).path)).toBe(
      hashFile(file),
    )
  })
})

it.each(['minio', 'seaweedfs', 'garage'])(
  '%s: a public upload is reported as stored but not public',
  async (serverName) => {
    const { app, bucket } = await createAppWithBucket(serverName)
    const reply = await app.runAction('uploadFile', {
      bucket,
      key: 'a',
      file: writeTestFile('content'),
      acl: 'public-read',
    })
    expect(reply.message).toBe(
      'Provider does not support ACLs here. The file was stored, but public-read was not applied.',
    )
    expect(await app.downloadText(bucket, 'a')).toBe('content')
  },
)

it.each(['minio', 'garage'])(
  '%s: making a bucket or file public gives the ACL message',
  async (serverName) => {
    const { app, bucket } = await createAppWithBucket(serverName)
    await app.uploadText(bucket, 'a', 'content')
    expect((await app.runAction('setBucketAcl', { bucket, acl: 'public-read' })).message).toMatch(
      ACL_MESSAGE,
    )
    expect(
      (await app.runAction('setFileAcl', { bucket, key: 'a', acl: 'public-read' })).message,
    ).toMatch(ACL_MESSAGE)
  },
)

describe.each(['minio', 'ceph', 'seaweedfs', 'garage'])('%s', (serverName) => {
  it('delivers the stored bytes of a gzip-encoded object', async () => {
    const { app, bucket } = await createAppWithBucket(serverName)
    const bytes = gzipSync('text '.repeat(1000))
    await createAwsClient(SERVER_ENDPOINTS[serverName]).putObject({
      Bucket: bucket,
      Key: 'a',
      Body: bytes,
      ContentEncoding: 'gzip',
    })
    expect(hashFile((await app.requireAction('downloadFile', { bucket, key: 'a' })).path)).toBe(
      hashBytes(bytes),
    )
  })

  it.each([
    ['page.html', '<html>Sign in</html>'],
    ['error.xml', '<Error><Code>NoSuchKey</Code></Error>'],
  ])('does not mistake the file %s for a failure', async (key, content) => {
    const { app, bucket } = await createAppWithBucket(serverName)
    await app.uploadText(bucket, key, content)
    expect(await app.downloadText(bucket, key)).toBe(content)
  })

  it('opens the link to an image in shots/ as image/png, without credentials', async () => {
    const { app, bucket } = await createAppWithBucket(serverName)
    const key = await app.requireAction('uploadFile', {
      bucket,
      key: 'shots/',
      file: writeTestFile('pixels', 'Screen (1)+é.png'),
    })
    const response = await sendPlainRequest(await app.requireAction('getFileLink', { bucket, key }))
    expect([response.status, response.headers['content-type'], String(response.body)]).toEqual([
      200,
      'image/png',
      'pixels',
    ])
  })
})

it('garage: a wrong region gives a message that names the right one', async () => {
  const app = await startTestApp({ ...SERVER_ENDPOINTS.garage, region: 'eu-west-3' })
  expect((await app.runAction('listBuckets')).message).toBe(
    'Wrong region. The server expects region garage.',
  )
})
