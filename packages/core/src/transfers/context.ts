import type { CryptoPrimitives } from '../adapters/crypto'
import type { FileSystemAdapter } from '../adapters/fileSystem'
import type { OpenUploadStore } from '../records/openUploads'
import type { ObjectStore } from '../s3/objectStore'
import type { TransferBudget } from './budget'
import type { ProgressListener } from './progress'
import type { TemporaryFiles } from './temporaryFiles'

/** What all the transfers of one service share. */
export type TransferResources = {
  budget: TransferBudget
  crypto: CryptoPrimitives
  fileSystem: FileSystemAdapter
  openUploads: OpenUploadStore
  temporaryFiles: TemporaryFiles
}

export type TransferContext = TransferResources & {
  store: ObjectStore
  endpointId: string
  signal: AbortSignal | undefined
  onProgress: ProgressListener | undefined
  waitBeforeRetry: (signal: AbortSignal) => Promise<void>
}
