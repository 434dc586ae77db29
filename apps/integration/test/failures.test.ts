import { generateCertificates } from '@noria/dev/s3-servers/certificates'
import { buildActionSamples } from '../support/actionSamples'
import {
  BUCKET as bucket,
  STALL,
  startAppWithFakeServer,
  startFakeS3Server,
} from '../support/fakeS3Server'
import { startTestApp, writeTestFile } from '../support/testApp'

it('reports a server that never answers', async () => {
  const { app, server } = await startAppWithFakeServer({ timeoutSec: 0.5 })
  server.overrides.Any = () => STALL
  expect((await app.runAction('listBuckets')).message).toBe('Endpoint did not respond')
})

it('tries the request even when the phone reports no network', async () => {
  const { app } = await startAppWithFakeServer()
  app.platform.network.setOffline(true)
  expect(await app.requireAction('listBuckets')).toEqual([bucket])
})

it('reports no connection when a request fails offline', async () => {
  const { app, server } = await startAppWithFakeServer()
  server.stop()
  app.platform.network.setOffline(true)
  expect(
    (await app.runAction('uploadFile', { bucket, key: 'a', file: writeTestFile(1) })).message,
  ).toBe('No connection')
})

it('sends nothing to a server with an untrusted certificate', async () => {
  const { cert, key } = await generateCertificates()
  const server = await startFakeS3Server({ cert, key })
  const app = await startTestApp(server.endpoint)
  expect((await app.runAction('listBuckets')).message).toMatch(/^Certificate not trusted\. Install/)
  expect(server.requests).toEqual([])
})

it.each([
  [413, 'request_too_large'],
  [502, 'gateway_error'],
])('names the cause of a proxy’s %d, however long its page is', async (status, code) => {
  const { app, server } = await startAppWithFakeServer()
  server.overrides.Any = () => ({ status, body: `<html>${'<p>Sorry</p>'.repeat(10_000)}</html>` })
  expect(
    await app.runAction('uploadFile', { bucket, key: 'a', file: writeTestFile(1) }),
  ).toMatchObject({ code })
})

it('never follows a redirect', async () => {
  const { app, server } = await startAppWithFakeServer()
  server.overrides.Any = () => ({
    status: 301,
    headers: { location: `${server.endpoint.url}/elsewhere` },
  })
  expect(await app.runAction('deleteFile', { bucket, key: 'a' })).toMatchObject({
    code: 'redirected',
  })
  expect(server.requests).toHaveLength(1)
})

it.each([
  [
    'a web page',
    {
      headers: { 'content-type': 'text/html', etag: '"65a1-1f4"' },
      body: '<!doctype html><html>Sign in</html>',
    },
  ],
  [
    'JSON',
    { headers: { 'content-type': 'application/json', etag: 'W/"b-Ai2R"' }, body: '{"ok":true}' },
  ],
  ['nothing', {}],
])('fails every action when the server answers 200 with %s', async (_, reply) => {
  const { app, server } = await startAppWithFakeServer()
  server.overrides.Any = () => reply
  for (const [action, params] of buildActionSamples(bucket)) {
    expect({ action, ...(await app.runAction(action, params)) }).toMatchObject({
      action,
      code: 'not_s3',
    })
  }
})
