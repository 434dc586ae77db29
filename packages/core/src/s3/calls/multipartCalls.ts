import { hasErrorCode, NoriaError } from '../../lib/error'
import type { ObjectStore } from '../objectStore'
import { assertDeleted, requireUploadEtag } from '../responseChecks'
import type { Transport } from '../transport'
import {
  escapeXmlText,
  getChildText,
  parseRoot,
  requireRoot,
  XML_HEADERS,
  XML_NAMESPACE,
} from '../xml'

type MultipartCalls = Pick<
  ObjectStore,
  'createMultipartUpload' | 'uploadPart' | 'completeMultipartUpload' | 'abortMultipartUpload'
>

function buildPartList(partEtags: string[]): string {
  const parts = partEtags.map(
    (etag, index) =>
      `<Part><PartNumber>${index + 1}</PartNumber><ETag>"${escapeXmlText(etag)}"</ETag></Part>`,
  )
  return `<CompleteMultipartUpload xmlns="${XML_NAMESPACE}">${parts.join('')}</CompleteMultipartUpload>`
}

export function createMultipartCalls(transport: Transport): MultipartCalls {
  return {
    async createMultipartUpload({ contentType, ...call }) {
      const response = await transport.sendText({
        ...call,
        method: 'POST',
        query: { uploads: '' },
        headers: { 'content-type': contentType },
      })
      // rclone names the root element differently.
      const root =
        parseRoot(response.body, 'InitiateMultipartUpload') ??
        requireRoot(response.body, 'InitiateMultipartUploadResult')
      const uploadId = getChildText(root, 'UploadId')
      if (!uploadId) throw new NoriaError('incomplete_response')
      return uploadId
    },

    async uploadPart({ uploadId, partNumber, ...call }) {
      const response = await transport.uploadFile({
        ...call,
        method: 'PUT',
        query: { partNumber: String(partNumber), uploadId },
        headers: { 'content-type': 'application/octet-stream' },
      })
      return requireUploadEtag(response)
    },

    async completeMultipartUpload({ uploadId, partEtags, ...call }) {
      const response = await transport.sendText({
        ...call,
        method: 'POST',
        query: { uploadId },
        headers: XML_HEADERS,
        body: buildPartList(partEtags),
      })
      // A server sends white space while it assembles the parts, so a blank body was cut off.
      if (response.body.trim() === '') throw new NoriaError('incomplete_response')
      requireRoot(response.body, 'CompleteMultipartUploadResult')
    },

    async abortMultipartUpload({ uploadId, ...call }) {
      try {
        assertDeleted(await transport.sendText({ ...call, method: 'DELETE', query: { uploadId } }))
      } catch (error) {
        if (!hasErrorCode(error, 'upload_not_found', 'bucket_not_found')) throw error
      }
    },
  }
}
