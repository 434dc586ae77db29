import { concatBytes } from '@noble/hashes/utils.js'
import { NoriaError } from '@noria/core/lib/error'
import type { ErrorCode } from '@noria/core/lib/errorMessages'
import type {
  AclCall,
  ObjectCall,
  ObjectMetadata,
  ObjectStore,
  ProgressOption,
  UploadBody,
} from '@noria/core/s3/objectStore'
import {
  createStoredBucket,
  createStoredObject,
  listStoredObjects,
  type StoreData,
  type StoredBucket,
  type StoredObject,
} from './storeData'

/** How the store reads upload bodies from, and writes downloads to, the platform's files. */
export type FileBytes = {
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>
  writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>
}

export type StoreCalls = Omit<ObjectStore, 'getObjectUrl'>

function requireValue<T>(value: T | undefined, code: ErrorCode): T {
  if (value === undefined) throw new NoriaError(code)
  return value
}

export function createMemoryCalls({ buckets, uploads }: StoreData, files: FileBytes): StoreCalls {
  function getBucket(name: string): StoredBucket {
    return requireValue(buckets.get(name), 'bucket_not_found')
  }

  function getObject({ bucket, key }: ObjectCall): StoredObject {
    return requireValue(getBucket(bucket).objects.get(key), 'file_not_found')
  }

  function getAclTarget({ bucket, key }: AclCall): StoredBucket | StoredObject {
    return key === undefined ? getBucket(bucket) : getObject({ bucket, key })
  }

  async function receiveBody(
    { body, onProgress }: ProgressOption & { body: UploadBody },
    metadata: ObjectMetadata,
  ): Promise<StoredObject> {
    const object = createStoredObject(await files.readBytes(body.path), metadata)
    if (object.etag !== body.md5) throw new NoriaError('upload_corrupted')
    onProgress?.(body.size)
    return object
  }

  return {
    listBuckets: async () =>
      [...buckets.keys()]
        .sort()
        .map((name) => ({ name, creationDate: getBucket(name).creationDate })),
    headBucket: async ({ bucket }) => (buckets.has(bucket) ? 'present' : 'absent'),
    async createBucket({ bucket, acl }) {
      if (buckets.has(bucket)) throw new NoriaError('name_taken')
      buckets.set(bucket, createStoredBucket(acl))
    },
    async deleteBucket({ bucket }) {
      if (getBucket(bucket).objects.size > 0) throw new NoriaError('bucket_not_empty')
      buckets.delete(bucket)
    },
    listObjects: async (call) => listStoredObjects(getBucket(call.bucket), call),
    async headObject({ bucket, key }) {
      const object = buckets.get(bucket)?.objects.get(key)
      if (!object) return { existence: 'absent' }
      return {
        existence: 'present',
        size: object.bytes.length,
        etag: object.etag,
        contentType: object.contentType,
      }
    },
    async getObject(call) {
      const { bytes, etag, contentType } = getObject(call)
      if (call.ifMatch && call.ifMatch !== etag) throw new NoriaError('file_changed')
      if (call.range && call.range.start >= bytes.length)
        throw new NoriaError('range_not_satisfiable')
      const range = call.range && { ...call.range, end: Math.min(call.range.end, bytes.length) }
      const body = bytes.subarray(range?.start, range?.end)
      await files.writeBytes(call.path, body)
      call.onProgress?.(body.length)
      return { range, size: bytes.length, etag, contentType }
    },
    async putObject(call) {
      getBucket(call.bucket).objects.set(call.key, await receiveBody(call, call))
    },
    deleteObject: async ({ bucket, key }) => void getBucket(bucket).objects.delete(key),
    async createMultipartUpload({ bucket, contentType, acl }) {
      getBucket(bucket)
      const uploadId = crypto.randomUUID()
      uploads.set(uploadId, { contentType, acl, parts: new Map() })
      return uploadId
    },
    async uploadPart(call) {
      const upload = requireValue(uploads.get(call.uploadId), 'upload_not_found')
      const part = await receiveBody(call, upload)
      upload.parts.set(call.partNumber, part)
      return part.etag
    },
    async completeMultipartUpload({ bucket, key, uploadId, partEtags }) {
      const upload = requireValue(uploads.get(uploadId), 'upload_not_found')
      const partBytes = partEtags.map((etag, index) => {
        const part = upload.parts.get(index + 1)
        return requireValue(part?.etag === etag ? part.bytes : undefined, 'upload_corrupted')
      })
      getBucket(bucket).objects.set(key, createStoredObject(concatBytes(...partBytes), upload))
      uploads.delete(uploadId)
    },
    abortMultipartUpload: async ({ uploadId }) => void uploads.delete(uploadId),
    getAcl: async (call) => ({ acl: getAclTarget(call).acl }),
    async putAcl(call) {
      getAclTarget(call).acl = call.acl
    },
  }
}
