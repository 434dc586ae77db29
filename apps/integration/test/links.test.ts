import { BUCKET as bucket, buildError, startAppWithFakeServer } from '../support/fakeS3Server'

const key = 'shots/a b+c.png'

async function getLink(params, endpointFields) {
  const { app, server } = await startAppWithFakeServer({}, endpointFields)
  server.objects.set(key, Buffer.from('pixels'))
  return app.runAction('getFileLink', { bucket, key, ...params })
}

it('signs a link for one hour by default', async () => {
  expect(new URL((await getLink()).value).searchParams.get('X-Amz-Expires')).toBe('3600')
})

it.each([0, -1, 604_801])('refuses a lifetime of %d seconds', async (expiresSec) => {
  expect((await getLink({ expiresSec })).message).toContain('7 days')
})

it('gives a public link no query', async () => {
  expect((await getLink({ kind: 'Public' })).value).toMatch(/:\d+\/photos\/shots\/a%20b%2Bc\.png$/)
})

it('builds a public link on the bucket’s own domain', async () => {
  const reply = await getLink(
    { kind: 'public' },
    { buckets: [{ name: bucket, publicUrl: 'CDN.example.test/media/' }] },
  )
  expect(reply.value).toBe('https://cdn.example.test/media/shots/a%20b%2Bc.png')
})

it('gives no link that a rejected key would have signed', async () => {
  const { app, server } = await startAppWithFakeServer()
  server.overrides.Any = () => buildError(403, 'SignatureDoesNotMatch')
  expect(await app.runAction('getFileLink', { bucket, key })).toMatchObject({
    code: 'credentials_rejected',
  })
})
