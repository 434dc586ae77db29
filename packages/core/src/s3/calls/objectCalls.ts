import type { HttpHeaders, HttpResponseHead } from '../../adapters/http'
import { NoriaError } from '../../lib/error'
import type { GetObjectCall, ObjectStore } from '../objectStore'
import {
  assertDeleted,
  isObjectResponse,
  parseObjectHeaders,
  requireUploadEtag,
} from '../responseChecks'
import type { Transport } from '../transport'

type ObjectCalls = Pick<ObjectStore, 'headObject' | 'getObject' | 'putObject' | 'deleteObject'>

// iOS decodes any gzip-encoded response and caches by URL, so both stored headers are overridden.
const GET_OBJECT_QUERY = {
  'response-cache-control': 'no-store',
  'response-content-encoding': 'identity',
}

function buildGetObjectHeaders({ range, ifMatch }: GetObjectCall): HttpHeaders {
  const headers: HttpHeaders = { 'accept-encoding': 'identity' }
  if (range) headers.range = `bytes=${range.start}-${range.end - 1}`
  if (ifMatch) headers['if-match'] = `"${ifMatch}"`
  return headers
}

function hasObjectBody(head: HttpResponseHead): boolean {
  return (head.status === 200 || head.status === 206) && isObjectResponse(head)
}

export function createObjectCalls(transport: Transport): ObjectCalls {
  return {
    async headObject({ bucket, key, signal }) {
      const headers = { 'accept-encoding': 'identity' }
      const response = await transport.sendUnchecked({
        method: 'HEAD',
        bucket,
        key,
        headers,
        signal,
      })
      const { server: serverName, 'last-modified': lastModified } = response.headers
      if (hasObjectBody(response))
        return { existence: 'present', serverName, lastModified, ...parseObjectHeaders(response) }
      return { existence: response.status === 404 ? 'absent' : 'unknown', serverName }
    },

    async getObject(call) {
      const response = await transport.downloadFile({
        ...call,
        method: 'GET',
        query: GET_OBJECT_QUERY,
        headers: buildGetObjectHeaders(call),
        onHeaders(head) {
          const content = hasObjectBody(head) ? parseObjectHeaders(head) : undefined
          if (content) call.onHeaders?.(content)
        },
      })
      if (!hasObjectBody(response)) throw new NoriaError('not_s3')
      const content = parseObjectHeaders(response)
      if (!content) throw new NoriaError('incomplete_response')
      return content
    },

    async putObject({ contentType, ...call }) {
      const headers = { 'content-type': contentType }
      requireUploadEtag(await transport.uploadFile({ ...call, method: 'PUT', headers }))
    },

    async deleteObject({ bucket, key, signal }) {
      assertDeleted(await transport.sendText({ method: 'DELETE', bucket, key, signal }))
    },
  }
}
