import { listenOnLoopback } from '@noria/dev/node/lifecycle'
import { generateCertificates } from '@noria/dev/s3-servers/certificates'
import { createRelayServer } from '@noria/dev/server/relay'
import {
  decodeHeader,
  encodeHeader,
  REQUEST_HEADER,
  RESULT_HEADER,
} from '@noria/dev/server/relayProtocol'
import { startFakeS3Server } from '../support/fakeS3Server'
import { addCleanup } from '../support/testApp'

const PAGE_ORIGIN = 'http://localhost:8081'

async function sendThroughRelay(server, origin) {
  const relay = createRelayServer(PAGE_ORIGIN)
  const port = await listenOnLoopback(relay)
  addCleanup(() => relay.close().closeAllConnections())
  const request = encodeHeader({ method: 'GET', url: `${server.endpoint.url}/`, headers: {} })
  return fetch(`http://127.0.0.1:${port}/send`, {
    method: 'POST',
    headers: { origin, [REQUEST_HEADER]: request },
  })
}

it('forwards a request from the dev page', async () => {
  const response = await sendThroughRelay(await startFakeS3Server(), PAGE_ORIGIN)
  expect(await response.text()).toContain('ListAllMyBucketsResult')
})

it('refuses a request from any other origin', async () => {
  const server = await startFakeS3Server()
  expect((await sendThroughRelay(server, 'http://localhost:3000')).status).toBe(403)
  expect(server.requests).toEqual([])
})

it('verifies certificates', async () => {
  const { cert, key } = await generateCertificates()
  const response = await sendThroughRelay(await startFakeS3Server({ cert, key }), PAGE_ORIGIN)
  expect(decodeHeader(response.headers.get(RESULT_HEADER))).toEqual({ isCertificateError: true })
})
