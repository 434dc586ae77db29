import {
  BUCKET as bucket,
  buildError,
  buildListing,
  DROP,
  startAppWithFakeServer,
} from '../support/fakeS3Server'
import { writeTestFile } from '../support/testApp'

const ACCESS_DENIED = buildError(403, 'AccessDenied')

let app
let server

beforeEach(async () => {
  ;({ app, server } = await startAppWithFakeServer())
})

describe('names', () => {
  it.each([
    '',
    '/',
    '///',
    '.',
    '..',
    'a/../b',
    './a',
    'a/.',
    'é'.repeat(513),
    '\ud83d',
    undefined,
    7,
  ])('refuses the key %j without a request', async (key) => {
    expect(await app.runAction('deleteFile', { bucket, key })).toMatchObject({
      code: 'invalid_key',
    })
    expect(server.requests).toEqual([])
  })

  it.each(['', 'a/b', '..', 'a?acl', 'a b', 'a#', undefined])(
    'refuses the bucket %j without a request',
    async (name) => {
      expect(await app.runAction('deleteBucket', { bucket: name })).toMatchObject({
        code: 'invalid_bucket_name',
      })
      expect(server.requests).toEqual([])
    },
  )

  it('trims a bucket name but never a key', async () => {
    await app.requireAction('deleteFile', { bucket: ' Old_Bucket\r\n', key: ' a\n' })
    expect(server.requests[0].url).toBe('/Old_Bucket/%20a%0A')
  })

  it.each(['/a', 'a//b', 'a\\b'])(
    'refuses the unlisted key %j on a self-hosted server',
    async (key) => {
      server.overrides.ListObjects = () => buildListing(['a/b'])
      expect(await app.runAction('deleteFile', { bucket, key })).toMatchObject({
        code: 'invalid_key',
      })
      expect(server.listCallNames()).toEqual(['ListObjects'])
    },
  )

  it('accepts such a key when a listing returns it exactly', async () => {
    server.objects.set('a//b', Buffer.from('content'))
    expect(await app.downloadText(bucket, 'a//b')).toBe('content')
  })

  it('stops checking parent keys once the server is known to keep them apart', async () => {
    await Promise.all([app.uploadText(bucket, 'a/1', 'x'), app.uploadText(bucket, 'a/2', 'x')])
    server.requests.length = 0
    await app.uploadText(bucket, 'b/c/3', 'x')
    expect(server.listCallNames()).toEqual(['PutObject'])
  })
})

describe('a denied check', () => {
  it('does not stop Create Bucket', async () => {
    server.overrides.HeadBucket = () => ({ status: 403 })
    expect(await app.runAction('createBucket', { bucket })).toEqual({ ok: true, value: bucket })
  })

  it('stops Delete Bucket on a self-hosted server', async () => {
    server.overrides.ListObjects = () => ACCESS_DENIED
    expect(await app.runAction('deleteBucket', { bucket })).toMatchObject({ code: 'access_denied' })
    expect(server.listCallNames()).not.toContain('DeleteBucket')
  })

  it('does not fail an upload by a write-only key', async () => {
    server.overrides.GetAcl = () => ACCESS_DENIED
    server.overrides.HeadObject = () => ({ status: 403, headers: { server: 'nginx' } })
    const params = { bucket, key: 'd/a', file: writeTestFile(1), acl: 'public-read' }
    expect(await app.runAction('uploadFile', params)).toMatchObject({ ok: true })
  })

  it('does not stop Set File ACL on a top-level key', async () => {
    server.overrides.GetAcl = () => ACCESS_DENIED
    await app.requireAction('setFileAcl', { bucket, key: 'a', acl: ' Public Read ' })
    expect(server.listRequests('PutAcl')[0].headers['x-amz-acl']).toBe('public-read')
  })

  it('stops Set File ACL on a nested key whose top-level namesake cannot be checked', async () => {
    server.overrides.HeadObject = () => ({ status: 403 })
    expect(await app.runAction('setFileAcl', { bucket, key: 'd/n', acl: 'private' })).toMatchObject(
      { code: 'acl_unsupported' },
    )
    expect(server.listCallNames()).not.toContain('PutAcl')
  })
})

it('finds a file behind an empty first page before deleting a bucket', async () => {
  server.overrides.ListObjects = ({ query }) =>
    query.has('continuation-token') ? buildListing(['a']) : buildListing([], 'next')
  expect(await app.runAction('deleteBucket', { bucket })).toMatchObject({
    message: 'Bucket not empty',
  })
})

describe('ACLs', () => {
  it('sends no header for a private upload', async () => {
    await app.uploadText(bucket, 'a', 'x')
    expect(server.requests[0].headers).not.toHaveProperty('x-amz-acl')
  })

  it('uses the endpoint’s default for an upload, but not for a new bucket', async () => {
    ;({ app, server } = await startAppWithFakeServer({}, { defaultAcl: 'public-read' }))
    await app.createBucket()
    await app.runAction('uploadFile', { bucket, key: 'a', file: writeTestFile(1), acl: null })
    expect(server.listRequests('CreateBucket')[0].headers['x-amz-acl']).toBeUndefined()
    expect(server.listRequests('PutObject')[0].headers['x-amz-acl']).toBe('public-read')
  })

  it('says that a bucket was created although its ACL was ignored', async () => {
    expect(
      (await app.runAction('createBucket', { bucket: 'new-bucket', acl: 'public-read' })).message,
    ).toBe(
      'Provider does not support ACLs here. The bucket was created, but public-read was not applied.',
    )
  })

  it('says that a file was stored although its ACL could not be read back', async () => {
    server.overrides.GetAcl = () => DROP
    const reply = await app.runAction('uploadFile', {
      bucket,
      key: 'a',
      file: writeTestFile(1),
      acl: 'public-read',
    })
    expect(reply.message).toContain('The file was stored, but public-read could not be confirmed.')
  })

  it('restores private when a server does not report the ACL that it accepted', async () => {
    expect(await app.runAction('setBucketAcl', { bucket, acl: 'public-read' })).toMatchObject({
      code: 'acl_unsupported',
    })
    expect(server.listRequests('PutAcl').map(({ headers }) => headers['x-amz-acl'])).toEqual([
      'public-read',
      'private',
    ])
  })
})
