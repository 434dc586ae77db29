import { hex } from '@scure/base'
import type { CryptoPrimitives } from '../adapters/crypto'
import type { HttpHeaders } from '../adapters/http'
import { encodeQuery } from './encoding'

const ALGORITHM = 'AWS4-HMAC-SHA256'

export const UNSIGNED_PAYLOAD = 'UNSIGNED-PAYLOAD'

/** `path` and `query` are already encoded. Every header in `headers` is signed. */
export type SignableRequest = {
  method: string
  path: string
  query: string
  headers: HttpHeaders
  payloadHash: string
}

export type SigningContext = {
  crypto: CryptoPrimitives
  accessKeyId: string
  secretKey: string
  region: string
  service: string
  /** From `formatBasicTimestamp`. */
  timestamp: string
}

/** Formats `date` as ISO 8601 basic, such as 20130524T000000Z. */
export function formatBasicTimestamp(date: Date): string {
  return date.toISOString().replace(/[-:]|\.\d{3}/g, '')
}

function getScopeParts({ timestamp, region, service }: SigningContext): string[] {
  return [timestamp.slice(0, 8), region, service, 'aws4_request']
}

function formatCredential(context: SigningContext): string {
  return [context.accessKeyId, ...getScopeParts(context)].join('/')
}

function formatSignedHeaders(headers: HttpHeaders): string {
  return Object.keys(headers).sort().join(';')
}

export function buildCanonicalRequest(request: SignableRequest): string {
  const { method, path, query, headers, payloadHash } = request
  const canonicalHeaders = Object.entries(headers)
    .sort(([left], [right]) => (left < right ? -1 : 1))
    .map(([name, value]) => `${name}:${value.trim().replace(/\s+/g, ' ')}\n`)
    .join('')
  return [method, path, query, canonicalHeaders, formatSignedHeaders(headers), payloadHash].join(
    '\n',
  )
}

export function buildStringToSign(request: SignableRequest, context: SigningContext): string {
  const requestHash = context.crypto.computeHash('sha256', buildCanonicalRequest(request))
  const scope = getScopeParts(context).join('/')
  return [ALGORITHM, context.timestamp, scope, hex.encode(requestHash)].join('\n')
}

export function computeSignature(request: SignableRequest, context: SigningContext): string {
  const { crypto } = context
  let signingKey: string | Uint8Array = `AWS4${context.secretKey}`
  for (const part of getScopeParts(context)) signingKey = crypto.computeHmacSha256(signingKey, part)
  return hex.encode(crypto.computeHmacSha256(signingKey, buildStringToSign(request, context)))
}

export function buildAuthorization(request: SignableRequest, context: SigningContext): string {
  return [
    `${ALGORITHM} Credential=${formatCredential(context)}`,
    `SignedHeaders=${formatSignedHeaders(request.headers)}`,
    `Signature=${computeSignature(request, context)}`,
  ].join(', ')
}

/** Returns the query string that authorizes a GET of `path` for `expiresSec` seconds. */
export function buildPresignedQuery(
  { host, path, expiresSec }: { host: string; path: string; expiresSec: number },
  context: SigningContext,
): string {
  const query = encodeQuery({
    'X-Amz-Algorithm': ALGORITHM,
    'X-Amz-Credential': formatCredential(context),
    'X-Amz-Date': context.timestamp,
    'X-Amz-Expires': String(expiresSec),
    'X-Amz-SignedHeaders': 'host',
  })
  const request = { method: 'GET', path, query, headers: { host }, payloadHash: UNSIGNED_PAYLOAD }
  return `${query}&X-Amz-Signature=${computeSignature(request, context)}`
}
