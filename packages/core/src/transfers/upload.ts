import type { FileSystemAdapter } from '../adapters/fileSystem'
import { hasErrorCode, NoriaError } from '../lib/error'
import { GIB, MIB } from '../lib/units'
import type { TransferContext } from './context'
import { annotateLostResponse } from './lostResponse'
import { uploadMultipart } from './multipartUpload'
import { createProgressAggregator } from './progress'
import { assertSourceUnchanged, getSourceSize, runWithStagedBody, type UploadJob } from './staging'

const MAX_SINGLE_PUT_BYTES = 5 * MIB
const MAX_UPLOAD_BYTES = 5 * GIB

type UploadRequest = Omit<UploadJob, 'stagingDirectory' | 'progress'>

/**
 * A server that refuses a PUT may reset the connection while the body is still being sent, which
 * loses its error response. A request without a body is refused for the same reason, readably.
 */
async function throwHiddenRefusal(
  { store, signal }: TransferContext,
  bucket: string,
): Promise<void> {
  await store.listObjects({ bucket, maxKeys: 1, signal }).catch((error: unknown) => {
    if (
      hasErrorCode(error, 'credentials_rejected', 'bucket_not_found', 'wrong_region', 'clock_skew')
    )
      throw error
  })
}

async function uploadSinglePut(context: TransferContext, job: UploadJob): Promise<void> {
  const { store, budget, fileSystem, signal } = context
  const { bucket, key, contentType, acl } = job
  let hasStartedSending = false

  function onProgress(byteCount: number): void {
    hasStartedSending = true
    job.progress.setTransferredBytes(0, byteCount)
  }

  try {
    await runWithStagedBody(context, job, { start: 0, end: job.size }, async (body, claim) => {
      await assertSourceUnchanged(fileSystem, job)
      await budget.reserveUpload(claim, () => {
        // An empty body produces no progress event.
        hasStartedSending = job.size === 0
        return store.putObject({ bucket, key, contentType, acl, body, signal, onProgress })
      })
    })
  } catch (error) {
    if (hasErrorCode(error, 'connection_failed')) await throwHiddenRefusal(context, bucket)
    throw hasStartedSending ? annotateLostResponse(error) : error
  }
  job.progress.setTransferredBytes(0, job.size)
}

/** Throws unless `sourcePath` is a readable file within the size limit. */
export async function getUploadSize(
  fileSystem: FileSystemAdapter,
  sourcePath: string,
): Promise<number> {
  const size = await getSourceSize(fileSystem, sourcePath)
  if (size > MAX_UPLOAD_BYTES) throw new NoriaError('file_too_large')
  return size
}

export async function uploadObject(
  context: TransferContext,
  request: UploadRequest,
): Promise<void> {
  const { size } = request
  const progress = createProgressAggregator(context.onProgress)
  progress.setTotalBytes(size)

  const upload = size <= MAX_SINGLE_PUT_BYTES ? uploadSinglePut : uploadMultipart
  await context.temporaryFiles.runInDirectory((stagingDirectory) =>
    upload(context, { ...request, stagingDirectory, progress }),
  )
}
