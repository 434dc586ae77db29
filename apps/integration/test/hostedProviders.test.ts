// These check the requests that would be sent. The HTTP adapter is a stub, so no provider is contacted.
import { createS3StoreFactory } from '@noria/core/s3/client'
import { createMemoryNetwork } from '@noria/dev/memory/deviceAdapters'
import { nodeCrypto } from '@noria/dev/node/crypto'
import { OWNER_LOGIN } from '@noria/dev/testLogins'
import { buildError } from '../support/fakeS3Server'
import { startTestApp, writeTestFile } from '../support/testApp'

const AWS_URL = 'https://s3.eu-west-1.amazonaws.com'
const R2_URL = 'https://account.r2.cloudflarestorage.com'
const bucket = 'photos'

async function createStubbedApp(url, getReply = () => undefined) {
  const requests = []
  async function sendRequest(request) {
    requests.push(request)
    const status = { HEAD: 404, DELETE: 204 }[request.method] ?? 200
    return { status, headers: { etag: '"1"' }, body: '', ...getReply(request) }
  }
  const http = { sendBufferBytes: 0, sendText: sendRequest, uploadFile: sendRequest }
  const openStore = createS3StoreFactory({
    http,
    crypto: nodeCrypto,
    network: createMemoryNetwork(),
  })
  return { app: await startTestApp({ url, ...OWNER_LOGIN }, { openStore }), requests }
}

it.each([
  [AWS_URL, 'eu-west-1'],
  ['https://s3.fr-par.scw.cloud', 'fr-par'],
  ['https://s3.us-east-1.amazonaws.com', undefined],
  ['https://s3.eu-central-1.wasabisys.com', undefined],
  [R2_URL, undefined],
])('creates a bucket on %s with the LocationConstraint %s', async (url, expected) => {
  const { app, requests } = await createStubbedApp(url)
  await app.requireAction('createBucket', { bucket })
  expect(requests.at(-1).body?.match(/<LocationConstraint>(.*?)</)[1]).toBe(expected)
})

it('follows the pages of the bucket list on AWS', async () => {
  const buildPage = (name, paging) =>
    `<ListAllMyBucketsResult><Buckets><Bucket><Name>${name}</Name></Bucket></Buckets>${paging}</ListAllMyBucketsResult>`
  const { app } = await createStubbedApp(AWS_URL, ({ url }) => ({
    body: url.endsWith('?max-buckets=1000')
      ? buildPage('first', '<ContinuationToken>t</ContinuationToken>')
      : buildPage('second', ''),
  }))
  expect(await app.requireAction('listBuckets')).toEqual(['first', 'second'])
})

it('lets a hosted provider judge whether an unlistable bucket is empty', async () => {
  const { app } = await createStubbedApp(
    AWS_URL,
    ({ method }) => method === 'GET' && buildError(403, 'AccessDenied'),
  )
  expect(await app.runAction('deleteBucket', { bucket })).toEqual({ ok: true, value: null })
})

it('sends a key with a double slash to a hosted provider as it is', async () => {
  const { app, requests } = await createStubbedApp(AWS_URL)
  await app.uploadText(bucket, 'a//b', 'x')
  expect(requests.map(({ url }) => url)).toEqual(['https://photos.s3.eu-west-1.amazonaws.com/a//b'])
})

it('refuses a private upload into a public B2 bucket', async () => {
  const refusal = buildError(
    400,
    'InvalidArgument',
    "<Message>Unsupported value for canned acl 'private'</Message>",
  )
  const { app } = await createStubbedApp(
    'https://s3.us-west-004.backblazeb2.com',
    ({ headers }) => headers['x-amz-acl'] === 'private' && refusal,
  )
  const reply = await app.runAction('uploadFile', { bucket, key: 'a', file: writeTestFile(1) })
  expect(reply.message).toMatch(
    /^Provider does not support ACLs here\. Files take this bucket's access/,
  )
})

it.each([R2_URL, 'https://ref.storage.supabase.co/storage/v1/s3'])(
  'never sends an ACL request to %s',
  async (url) => {
    const { app, requests } = await createStubbedApp(url)
    expect(await app.runAction('setFileAcl', { bucket, key: 'a', acl: 'private' })).toMatchObject({
      code: 'acl_unsupported',
    })
    expect(requests).toEqual([])
  },
)

it('stores a public upload on a provider without ACLs, and says that it is not public', async () => {
  const { app, requests } = await createStubbedApp(R2_URL)
  const reply = await app.runAction('uploadFile', {
    bucket,
    key: 'a',
    file: writeTestFile(1),
    acl: 'public-read',
  })
  expect(reply.message).toContain('The file was stored, but public-read was not applied.')
  expect(requests.map(({ method }) => method)).toEqual(['PUT'])
})
