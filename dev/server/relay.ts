import http, { type IncomingMessage, type ServerResponse } from 'node:http'
import type https from 'node:https'
import { text } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { hasErrorCode } from '@noria/core/lib/error'
import { KIB } from '@noria/core/lib/units'
import { translateSystemError } from '../node/errors'
import {
  createAgent,
  getResponseHead,
  openRequest,
  type RequestHead,
  waitForResponse,
} from '../node/httpsRequest'
import {
  decodeHeader,
  encodeHeader,
  type RelayResult,
  REQUEST_HEADER,
  RESULT_HEADER,
} from './relayProtocol'

async function forwardRequest(
  incoming: IncomingMessage,
  outgoing: ServerResponse,
  agent: https.Agent,
): Promise<void> {
  const head = decodeHeader<RequestHead>(String(incoming.headers[REQUEST_HEADER]))
  const hasBody = head.method === 'PUT' || head.method === 'POST'
  if (hasBody) head.headers['content-length'] = incoming.headers['content-length'] ?? '0'
  const request = incoming.pipe(openRequest(head, agent))
  outgoing.on('close', () => request.destroy())
  // The browser reads no response until it has sent its whole body.
  request.on('close', () => incoming.unpipe(request).resume())

  function sendResult(result: RelayResult): ServerResponse {
    return outgoing.writeHead(200, { [RESULT_HEADER]: encodeHeader(result) })
  }

  try {
    const response = await waitForResponse(request)
    await pipeline(response, sendResult({ head: getResponseHead(response) }))
  } catch (error) {
    if (outgoing.headersSent) throw error
    sendResult({
      isCertificateError: hasErrorCode(translateSystemError(error), 'untrusted_certificate'),
    }).end()
  }
}

/** Sends the dev page's signed requests, free of CORS, and holds its secrets in memory. */
export function createRelayServer(pageOrigin: string): http.Server {
  const agent = createAgent({ keepAlive: true })
  const secretByPath = new Map<string, string>()

  async function serveSecret(
    incoming: IncomingMessage,
    outgoing: ServerResponse,
    path: string,
  ): Promise<void> {
    if (incoming.method === 'PUT') secretByPath.set(path, await text(incoming))
    if (incoming.method === 'DELETE') secretByPath.delete(path)
    outgoing.end(incoming.method === 'GET' ? secretByPath.get(path) : undefined)
  }

  async function routeRequest(
    incoming: IncomingMessage,
    outgoing: ServerResponse,
  ): Promise<unknown> {
    if (incoming.headers.origin !== pageOrigin) return outgoing.writeHead(403).end()
    outgoing.setHeader('access-control-allow-origin', pageOrigin)
    outgoing.setHeader('access-control-allow-headers', '*')
    outgoing.setHeader('access-control-allow-methods', '*')
    outgoing.setHeader('access-control-expose-headers', RESULT_HEADER)
    outgoing.setHeader('cache-control', 'no-store')
    if (incoming.method === 'OPTIONS')
      return outgoing.writeHead(204, { 'access-control-max-age': '600' }).end()
    if (incoming.url === '/send') return forwardRequest(incoming, outgoing, agent)
    if (incoming.url?.startsWith('/secrets/')) return serveSecret(incoming, outgoing, incoming.url)
    return outgoing.writeHead(404).end()
  }

  return http.createServer({ maxHeaderSize: 64 * KIB, requestTimeout: 0 }, (incoming, outgoing) => {
    routeRequest(incoming, outgoing).catch(() => outgoing.destroy())
  })
}
