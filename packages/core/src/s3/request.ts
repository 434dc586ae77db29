import { base64, hex } from '@scure/base'
import type { CryptoPrimitives } from '../adapters/crypto'
import type { HttpHeaders, HttpMethod } from '../adapters/http'
import type { Acl } from './acl'
import { type Address, resolveAddress } from './addressing'
import { encodeQuery, type Query } from './encoding'
import type { Connection, UploadBody } from './objectStore'
import {
  buildAuthorization,
  buildPresignedQuery,
  formatBasicTimestamp,
  type SigningContext,
  UNSIGNED_PAYLOAD,
} from './signer'

export type S3Request = {
  method: HttpMethod
  bucket?: string
  key?: string
  query?: Query
  acl?: Acl
  /** Sent unsigned, because HTTP stacks and proxies may rewrite them. */
  headers?: HttpHeaders
  body?: string | UploadBody
  signal?: AbortSignal
}

export type SignedRequest = { method: HttpMethod; url: string; headers: HttpHeaders }

function createSigningContext(connection: Connection, crypto: CryptoPrimitives): SigningContext {
  const { accessKeyId, secretKey, region } = connection
  const timestamp = formatBasicTimestamp(new Date())
  return { crypto, accessKeyId, secretKey, region, service: 's3', timestamp }
}

function formatUrl({ host, path }: Address, query: string): string {
  return query ? `https://${host}${path}?${query}` : `https://${host}${path}`
}

function computeBodyMd5(body: string | UploadBody, crypto: CryptoPrimitives): Uint8Array {
  return typeof body === 'string' ? crypto.computeHash('md5', body) : hex.decode(body.md5)
}

export function signRequest(
  request: S3Request,
  connection: Connection,
  crypto: CryptoPrimitives,
): SignedRequest {
  const { method, acl, body = '' } = request
  const context = createSigningContext(connection, crypto)
  const address = resolveAddress(connection, request)
  const query = encodeQuery(request.query ?? {})
  const payloadHash =
    typeof body === 'string' ? hex.encode(crypto.computeHash('sha256', body)) : UNSIGNED_PAYLOAD

  const headers: HttpHeaders = {
    'x-amz-content-sha256': payloadHash,
    'x-amz-date': context.timestamp,
  }
  if (acl) headers['x-amz-acl'] = acl
  if (body) headers['content-md5'] = base64.encode(computeBodyMd5(body, crypto))

  // The HTTP stack sets Host from the URL, so it is signed here but not passed on.
  const authorization = buildAuthorization(
    { method, path: address.path, query, headers: { ...headers, host: address.host }, payloadHash },
    context,
  )
  return {
    method,
    url: formatUrl(address, query),
    headers: { ...request.headers, ...headers, authorization },
  }
}

export function buildObjectUrl(
  { bucket, key, expiresSec }: { bucket: string; key: string; expiresSec?: number },
  connection: Connection,
  crypto: CryptoPrimitives,
): string {
  const address = resolveAddress(connection, { bucket, key })
  if (expiresSec === undefined) return formatUrl(address, '')
  const context = createSigningContext(connection, crypto)
  return formatUrl(address, buildPresignedQuery({ ...address, expiresSec }, context))
}
