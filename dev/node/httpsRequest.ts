import dns from 'node:dns'
import { existsSync, readFileSync } from 'node:fs'
import type { ClientRequest, IncomingMessage } from 'node:http'
import https from 'node:https'
import type { LookupFunction } from 'node:net'
import tls from 'node:tls'
import type { HttpHeaders, HttpResponseHead } from '@noria/core/adapters/http'
import { CERTIFICATE_PATHS } from '../s3-servers/certificatePaths'

export type RequestHead = { method: string; url: string; headers: HttpHeaders }

/** RFC 6761 reserves *.localhost for loopback, but not every system resolver follows it. */
const lookup: LookupFunction = (hostname, options, callback) =>
  dns.lookup(hostname.endsWith('.localhost') ? '127.0.0.1' : hostname, options, callback)

/** Trusts what Node trusts, and the CA of the local test servers. */
export function createSecureContext(): tls.SecureContext {
  if (!existsSync(CERTIFICATE_PATHS.ca)) return tls.createSecureContext()
  // Passing `ca` replaces Node's list, including NODE_EXTRA_CA_CERTS.
  const extraPaths = [CERTIFICATE_PATHS.ca, process.env.NODE_EXTRA_CA_CERTS ?? ''].filter(
    existsSync,
  )
  const extraCertificates = extraPaths.map((path) => readFileSync(path, 'utf8'))
  return tls.createSecureContext({ ca: [...tls.rootCertificates, ...extraCertificates] })
}

export function createAgent(options: https.AgentOptions): https.Agent {
  return new https.Agent({
    ...options,
    lookup,
    secureContext: options.secureContext ?? createSecureContext(),
  })
}

export function openRequest(
  { method, url, headers }: RequestHead,
  agent: https.Agent,
  signal?: AbortSignal,
): ClientRequest {
  // The path is cut from the string, because parsing it as a URL could change what was signed.
  const path = url.replace(/^https:\/\/[^/]+/, '')
  return https.request(new URL(url).origin, { method, path, headers, agent, signal })
}

export function waitForResponse(request: ClientRequest): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => request.on('response', resolve).on('error', reject))
}

export function getResponseHead(response: IncomingMessage): HttpResponseHead {
  const headers = Object.entries(response.headers).map(([name, value]) => [name, String(value)])
  return { status: response.statusCode ?? 0, headers: Object.fromEntries(headers) }
}
