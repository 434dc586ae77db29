import type { ByteRange } from '../adapters/fileSystem'
import type { Acl, ReportedAcl } from './acl'

export type Addressing = 'path' | 'virtual'

/** What is needed to reach and authenticate with one endpoint. */
export type Connection = {
  url: string
  region: string
  addressing: Addressing
  accessKeyId: string
  secretKey: string
  timeoutSec: number
}

export type Bucket = { name: string; creationDate?: string }

export type ObjectItem = { key: string; size: number; lastModified: string; etag: string }

/** `continuationToken` is present if the listing is truncated. Such a page may be empty. */
export type ObjectPage = { objects: ObjectItem[]; prefixes: string[]; continuationToken?: string }

/** A HEAD response has no error body, so any status but 200 and 404 is `unknown`. */
export type Existence = 'present' | 'absent' | 'unknown'

export type ObjectHead = {
  existence: Existence
  /** The response's Server header. */
  serverName?: string
  lastModified?: string
  size?: number
  etag?: string
  contentType?: string
}

/** Describes the response to `getObject`. */
export type ObjectContent = {
  /** The range in the body. Absent if the body is the whole object. */
  range?: ByteRange
  /** The size of the whole object. Absent if the server sent no length. */
  size?: number
  etag?: string
  contentType?: string
}

export type AclState = {
  /** Absent if the key may not read ACLs. */
  acl?: ReportedAcl
  /** The response's Server header. */
  serverName?: string
}

/** A staged file. `md5` is lowercase hex. */
export type UploadBody = { path: string; size: number; md5: string }

export type StoreCall = { signal?: AbortSignal }
type BucketCall = StoreCall & { bucket: string }
export type ObjectCall = BucketCall & { key: string }
/** Addresses an object if `key` is present, and otherwise the bucket. */
export type AclCall = BucketCall & { key?: string }
type MultipartCall = ObjectCall & { uploadId: string }
export type ProgressOption = { onProgress?: (byteCount: number) => void }
/** No ACL header is sent if `acl` is absent. */
export type ObjectMetadata = { contentType: string; acl?: Acl }

export type ListObjectsCall = BucketCall & {
  prefix?: string
  delimiter?: '/'
  maxKeys: number
  continuationToken?: string
}

export type GetObjectCall = ObjectCall &
  ProgressOption & {
    path: string
    /** Rejects with `range_not_satisfiable` if it starts past the end, as in any empty object. */
    range?: ByteRange
    /** Rejects with `file_changed` if the object has another ETag. */
    ifMatch?: string
    /** Called before the body arrives, where the platform allows. */
    onHeaders?: (content: ObjectContent) => void
  }

/**
 * One method per S3 call, with no retries and no safety checks: those belong to the operations.
 * Every rejection is a `NoriaError`. ETags are passed without their quotes.
 */
export interface ObjectStore {
  listBuckets(call: StoreCall): Promise<Bucket[]>
  headBucket(call: BucketCall): Promise<Existence>
  createBucket(call: BucketCall & { acl?: Acl }): Promise<void>
  deleteBucket(call: BucketCall): Promise<void>
  listObjects(call: ListObjectsCall): Promise<ObjectPage>
  headObject(call: ObjectCall): Promise<ObjectHead>
  getObject(call: GetObjectCall): Promise<ObjectContent>
  putObject(
    call: ObjectCall & ObjectMetadata & ProgressOption & { body: UploadBody },
  ): Promise<void>
  deleteObject(call: ObjectCall): Promise<void>
  /** Returns the upload id. */
  createMultipartUpload(call: ObjectCall & ObjectMetadata): Promise<string>
  /** Returns the part's ETag. `partNumber` starts at 1. */
  uploadPart(
    call: MultipartCall & ProgressOption & { partNumber: number; body: UploadBody },
  ): Promise<string>
  completeMultipartUpload(call: MultipartCall & { partEtags: string[] }): Promise<void>
  /** Succeeds if the upload no longer exists. */
  abortMultipartUpload(call: MultipartCall): Promise<void>
  /** Rejects with `acl_unsupported` if the response is not an ACL document. */
  getAcl(call: AclCall): Promise<AclState>
  putAcl(call: AclCall & { acl: Acl }): Promise<void>
  /** Makes no request. The URL is presigned if `expiresSec` is present. */
  getObjectUrl(call: { bucket: string; key: string; expiresSec?: number }): string
}

export type StoreFactory = (connection: Connection) => ObjectStore
