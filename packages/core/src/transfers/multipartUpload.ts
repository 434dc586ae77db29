import { hex } from '@scure/base'
import type { CryptoAdapter } from '../adapters/crypto'
import type { ByteRange } from '../adapters/fileSystem'
import { hasErrorCode } from '../lib/error'
import { mapConcurrently } from '../lib/mapConcurrently'
import { MIB } from '../lib/units'
import type { TransferContext } from './context'
import { annotateLostResponse } from './lostResponse'
import { splitRange } from './ranges'
import { assertSourceUnchanged, runWithStagedBody, type UploadJob } from './staging'

const PART_BYTES = 8 * MIB
const PART_RETRY_COUNT = 2

type MultipartUpload = { bucket: string; key: string; uploadId: string }
type UploadedPart = { etag: string; md5: string }

function uploadPart(
  context: TransferContext & { signal: AbortSignal },
  job: UploadJob,
  upload: MultipartUpload,
  range: ByteRange,
): Promise<UploadedPart> {
  const { store, budget, signal } = context
  const partNumber = range.start / PART_BYTES + 1
  const onProgress = (byteCount: number): void =>
    job.progress.setTransferredBytes(range.start, byteCount)

  return runWithStagedBody(context, job, range, async (body, claim) => {
    for (let retryCount = 0; ; retryCount++) {
      try {
        const etag = await budget.reserveUpload(claim, () =>
          store.uploadPart({ ...upload, partNumber, body, signal, onProgress }),
        )
        onProgress(body.size)
        return { etag, md5: body.md5 }
      } catch (error) {
        if (signal.aborted || retryCount === PART_RETRY_COUNT) throw error
        onProgress(0)
        await context.waitBeforeRetry(signal)
      }
    }
  })
}

function computeMultipartEtag(crypto: CryptoAdapter, parts: UploadedPart[]): string {
  const partDigests = hex.decode(parts.map(({ md5 }) => md5).join(''))
  return `${hex.encode(crypto.computeHash('md5', partDigests))}-${parts.length}`
}

async function completeUpload(
  { store, crypto, signal }: TransferContext,
  job: UploadJob,
  upload: MultipartUpload,
  parts: UploadedPart[],
): Promise<void> {
  const partEtags = parts.map(({ etag }) => etag)
  try {
    await store.completeMultipartUpload({ ...upload, partEtags, signal })
  } catch (error) {
    if (!hasErrorCode(error, 'upload_not_found')) throw error
    // Android silently resends a request whose response was lost, and the copy finds no upload.
    const head = await store.headObject({ bucket: job.bucket, key: job.key, signal })
    if (head.size !== job.size || head.etag !== computeMultipartEtag(crypto, parts)) throw error
  }
}

async function sendParts(
  context: TransferContext,
  job: UploadJob,
  upload: MultipartUpload,
): Promise<void> {
  const concurrency = Math.floor(context.budget.limits.maxStagedBytes / PART_BYTES)
  const parts = await mapConcurrently(
    splitRange({ start: 0, end: job.size }, PART_BYTES),
    { concurrency, signal: context.signal },
    (range, _index, signal) => uploadPart({ ...context, signal }, job, upload, range),
  )
  await assertSourceUnchanged(context.fileSystem, job)
  await completeUpload(context, job, upload, parts).catch((error: unknown) => {
    throw annotateLostResponse(error)
  })
}

/** Sent without a signal, so that it also runs after a cancellation. */
export async function abortUpload(
  { store, openUploads }: Pick<TransferContext, 'store' | 'openUploads'>,
  { bucket, key, uploadId }: MultipartUpload,
): Promise<void> {
  await store.abortMultipartUpload({ bucket, key, uploadId })
  await openUploads.removeUpload(uploadId)
}

export async function uploadMultipart(context: TransferContext, job: UploadJob): Promise<void> {
  const { store, openUploads, endpointId, signal } = context
  const { bucket, key, contentType, acl } = job
  const uploadId = await store.createMultipartUpload({ bucket, key, contentType, acl, signal })
  const upload = { bucket, key, uploadId }

  // The record and the abort serve only cleanup, so their failures never change the result.
  await Promise.allSettled([openUploads.addUpload({ endpointId, ...upload })])
  try {
    await sendParts(context, job, upload)
    await Promise.allSettled([openUploads.removeUpload(uploadId)])
  } catch (error) {
    await Promise.allSettled([abortUpload(context, upload)])
    throw error
  } finally {
    openUploads.releaseUpload(uploadId)
  }
}
