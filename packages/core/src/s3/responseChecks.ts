// A web console or captive portal answers 200 to anything, so a status alone never proves success.
import type { HttpHeaders, HttpResponse, HttpResponseHead } from '../adapters/http'
import { NoriaError } from '../lib/error'
import { unquoteEtag } from './encoding'
import type { ObjectContent } from './objectStore'

function hasS3Header(headers: HttpHeaders): boolean {
  return Object.keys(headers).some((name) => name.startsWith('x-amz-'))
}

function isHtml(headers: HttpHeaders): boolean {
  return /^text\/html/i.test(headers['content-type'] ?? '')
}

/** Whether a successful GET or HEAD returned an object. Garage and R2 send no x-amz-* header. */
export function isObjectResponse({ status, headers }: HttpResponseHead): boolean {
  if (hasS3Header(headers)) return true
  const etag = unquoteEtag(headers.etag)
  if (etag === undefined) return false
  const hasS3StyleEtag = /^[0-9a-f]{32}(-\d+)?$/i.test(etag)
  if (hasS3StyleEtag) return true
  const isWeakEtag = headers.etag?.startsWith('W/')
  return !isHtml(headers) && (status === 206 || !isWeakEtag)
}

export function assertEmptyResponse(response: HttpResponse): void {
  const hasForeignBody = response.body.trim() !== '' && !hasS3Header(response.headers)
  if (hasForeignBody) throw new NoriaError('not_s3')
}

export function assertDeleted(response: HttpResponse): void {
  const isEmptyS3Response = hasS3Header(response.headers) && response.body.trim() === ''
  if (response.status !== 204 && !isEmptyS3Response) throw new NoriaError('not_s3')
}

export function requireUploadEtag(response: HttpResponse): string {
  assertEmptyResponse(response)
  const etag = unquoteEtag(response.headers.etag)
  if (etag !== undefined) return etag
  // A phone can lose all the headers of a response.
  const wereHeadersLost = Object.keys(response.headers).length === 0
  throw new NoriaError(
    wereHeadersLost || hasS3Header(response.headers) ? 'incomplete_response' : 'not_s3',
  )
}

/** Returns undefined for a partial response without a usable Content-Range. */
export function parseObjectHeaders({
  status,
  headers,
}: HttpResponseHead): ObjectContent | undefined {
  const content = { etag: unquoteEtag(headers.etag), contentType: headers['content-type'] }
  // rclone answers a range with 200, so Content-Range decides, not the status alone.
  if (status !== 206 && headers['content-range'] === undefined) {
    const contentLength = headers['content-length']
    return { ...content, size: contentLength === undefined ? undefined : Number(contentLength) }
  }
  const match = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(headers['content-range'] ?? '')
  if (!match) return undefined
  const range = { start: Number(match[1]), end: Number(match[2]) + 1 }
  return { ...content, range, size: Number(match[3]) }
}
