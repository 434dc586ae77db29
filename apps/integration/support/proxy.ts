import { pipeline } from 'node:stream/promises'
import { createAgent, openRequest, waitForResponse } from '@noria/dev/node/httpsRequest'
import { startHttpsServer } from './httpsServer'

/**
 * A TLS-terminating reverse proxy. `responseHeaders` replace the server's. `createFilters` returns
 * the streams, if any, that one exchange's request and response bodies pass through.
 */
export function startProxy(upstreamUrl, { responseHeaders, createFilters }) {
  const agent = createAgent({})

  async function forwardExchange(incoming, outgoing) {
    const { request: requestFilters = [], response: responseFilters = [] } =
      createFilters?.(incoming) ?? {}
    const request = openRequest(
      { method: incoming.method, url: upstreamUrl + incoming.url, headers: incoming.headers },
      agent,
    )
    outgoing.on('close', () => request.destroy())
    pipeline(incoming, ...requestFilters, request).catch(() => outgoing.destroy())
    const response = await waitForResponse(request)
    outgoing.writeHead(response.statusCode, { ...response.headers, ...responseHeaders })
    await pipeline(response, ...responseFilters, outgoing)
  }

  return startHttpsServer((incoming, outgoing) =>
    forwardExchange(incoming, outgoing).catch(() => outgoing.destroy()),
  )
}
