import type { ByteRange, FileSystemAdapter } from '../adapters/fileSystem'
import { NoriaError, toNoriaError } from '../lib/error'
import type { ObjectMetadata, UploadBody } from '../s3/objectStore'
import type { BudgetClaim } from './budget'
import type { TransferContext } from './context'
import { diagnoseWriteFailure } from './diskSpace'
import type { ProgressAggregator } from './progress'
import { getRangeLength } from './ranges'

export type UploadJob = ObjectMetadata & {
  bucket: string
  key: string
  sourcePath: string
  size: number
  stagingDirectory: string
  progress: ProgressAggregator
}

export function getSourceSize(fileSystem: FileSystemAdapter, sourcePath: string): Promise<number> {
  return fileSystem.getFileSize(sourcePath).catch((error: unknown) => {
    throw toNoriaError(error, 'file_unreadable')
  })
}

/** Throws `file_changed` if the source has grown or shrunk, which would store a partial file. */
export async function assertSourceUnchanged(
  fileSystem: FileSystemAdapter,
  job: UploadJob,
): Promise<void> {
  const size = await getSourceSize(fileSystem, job.sourcePath)
  if (size !== job.size) throw new NoriaError('file_changed')
}

async function stageBody(
  fileSystem: FileSystemAdapter,
  job: UploadJob,
  range: ByteRange,
): Promise<UploadBody> {
  const path = `${job.stagingDirectory}/part-${range.start}`
  const size = getRangeLength(range)
  try {
    await fileSystem.sliceFile(job.sourcePath, path, range)
    // The size is checked first: the MD5 of a short slice would make the server accept it.
    if ((await fileSystem.getFileSize(path)) !== size) throw new NoriaError('file_changed')
    return { path, size, md5: await fileSystem.computeMd5(path) }
  } catch (error) {
    throw await diagnoseWriteFailure(fileSystem, toNoriaError(error, 'file_unreadable'))
  }
}

/** Copies `range` of the source to a temporary file, hashes it, and keeps it while `send` runs. */
export function runWithStagedBody<T>(
  { budget, fileSystem, temporaryFiles, signal }: TransferContext,
  job: UploadJob,
  range: ByteRange,
  send: (body: UploadBody, claim: BudgetClaim) => Promise<T>,
): Promise<T> {
  const claim = { signal, byteCount: getRangeLength(range), transferSize: job.size }
  return budget.reserveDiskSpace(claim, async () => {
    const body = await budget.reserveStaging(claim, () => stageBody(fileSystem, job, range))
    try {
      return await send(body, claim)
    } finally {
      await temporaryFiles.deletePath(body.path)
    }
  })
}
