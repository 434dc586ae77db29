import { MIB } from '@noria/core/lib/units'
import { BUCKET as bucket, buildListing, startAppWithFakeServer } from '../support/fakeS3Server'

async function listFiles(getReply, params) {
  const { app, server } = await startAppWithFakeServer()
  server.overrides.ListObjects = ({ query }) => getReply(query.get('continuation-token'))
  return app.runAction('listFiles', { bucket, ...params })
}

it('follows an empty page that is marked truncated', async () => {
  const reply = await listFiles((token) =>
    token === 'a+%41' ? buildListing(['late']) : buildListing([], 'a+%41'),
  )
  expect(reply).toEqual({ ok: true, value: ['late'] })
})

it('fails on a token that comes round again', async () => {
  const reply = await listFiles((token) =>
    buildListing(['key'], token === 'first' ? 'second' : 'first'),
  )
  expect(reply).toMatchObject({ code: 'server_error' })
})

it('fails on a listing that is cut off between two keys', async () => {
  const body = buildListing(['a', 'b']).body.replace('</ListBucketResult>', '')
  expect(await listFiles(() => ({ body }))).toMatchObject({ code: 'incomplete_response' })
})

it('stops at 1000 keys when the server ignores max-keys', async () => {
  const keys = Array.from({ length: 1050 }, (_, index) => `key-${index}`)
  expect((await listFiles(() => buildListing(keys, 'more'))).value).toEqual(keys.slice(0, 1000))
})

it('accepts a limit typed as text', async () => {
  expect((await listFiles(() => buildListing(['a', 'b', 'c']), { max: ' 2\n' })).value).toEqual([
    'a',
    'b',
  ])
})

it.each([0, 1001, 1.5, 'many'])('refuses the limit %j', async (max) => {
  expect((await listFiles(() => buildListing([]), { max })).message).toContain('from 1 to 1000')
})

it('refuses a reply over 8 MB without waiting for its end', async () => {
  const reply = await listFiles(() => (response) => response.write(Buffer.alloc(9 * MIB, ' ')))
  expect(reply).toMatchObject({ code: 'response_too_large' })
})
