import { getCurrentAcl, setBucketAcl, setFileAcl } from './aclOperations'
import { createBucket, deleteBucket, listBuckets } from './bucketOperations'
import type { Operation } from './definition'
import {
  abortOpenUpload,
  deleteFile,
  downloadFile,
  getFileHead,
  listFiles,
  uploadFile,
} from './fileOperations'
import { getFileLink } from './linkOperations'
import { getFilePreview } from './previewOperations'

const operations = {
  listBuckets,
  createBucket,
  deleteBucket,
  listFiles,
  uploadFile,
  downloadFile,
  deleteFile,
  setBucketAcl,
  setFileAcl,
  // The rest write no Activity entry and send no telemetry.
  getFileLink,
  getFileHead,
  getCurrentAcl,
  getFilePreview,
  abortOpenUpload,
}

export type OperationName = keyof typeof operations

export type OperationInput<Name extends OperationName> = Parameters<(typeof operations)[Name]>[0]

export type OperationResult<Name extends OperationName> =
  (typeof operations)[Name] extends Operation<never, infer Result> ? Result : never

export const OPERATIONS: {
  [Name in OperationName]: Operation<OperationInput<Name>, OperationResult<Name>>
} = operations
