import { hex } from '@scure/base'
import type { CryptoPrimitives } from '../adapters/crypto'
import type { ByteRange } from '../adapters/fileSystem'
import { waitWithGracePeriod } from '../lib/abort'
import { hasErrorCode } from '../lib/error'
import { mapConcurrently } from '../lib/mapConcurrently'
import { MIB } from '../lib/units'
import type { TransferContext } from './context'
import { annotateLostResponse } from './lostResponse'
import { splitRange } from './ranges'
import { assertSourceUnchanged, runWithStagedBody, type UploadJob } from './staging'

const PART_BYTES = 8 * MIB
const PART_RETRY_COUNT = 2
/** Swift waits 3 s for the reply to a cancelled shortcut. */
const ABORT_GRACE_PERIOD_MS = 2000

type MultipartUpload = { bucket: string; key: string; uploadId: string }
type UploadedPart = { etag: string; md5: string }

function uploadPart(
  context: TransferContext & { signal: AbortSignal },
  job: UploadJob,
  initiation: Promise<MultipartUpload>,
  range: ByteRange,
): Promise<UploadedPart> {
  const { store, budget, signal } = context
  const partNumber = range.start / PART_BYTES + 1
  const onProgress = (byteCount: number): void =>
    job.progress.setTransferredBytes(range.start, byteCount)

  return runWithStagedBody(context, job, range, async (body, claim) => {
    const upload = await initiation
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

function computeMultipartEtag(crypto: CryptoPrimitives, parts: UploadedPart[]): string {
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
  initiation: Promise<MultipartUpload>,
): Promise<void> {
  const concurrency = Math.floor(context.budget.limits.maxStagedBytes / PART_BYTES)
  const parts = await mapConcurrently(
    splitRange({ start: 0, end: job.size }, PART_BYTES),
    { concurrency, signal: context.signal },
    (range, _index, signal) => uploadPart({ ...context, signal }, job, initiation, range),
  )
  await assertSourceUnchanged(context.fileSystem, job)
  await completeUpload(context, job, await initiation, parts).catch((error: unknown) => {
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

async function initiateUpload(
  { store, openUploads, endpointId, signal }: TransferContext,
  { bucket, key, contentType, acl }: UploadJob,
): Promise<MultipartUpload> {
  const uploadId = await store.createMultipartUpload({ bucket, key, contentType, acl, signal })
  // The record serves only cleanup, so an upload goes on without it.
  await Promise.allSettled([openUploads.addUpload({ endpointId, bucket, key, uploadId })])
  return { bucket, key, uploadId }
}

export async function uploadMultipart(context: TransferContext, job: UploadJob): Promise<void> {
  const { openUploads } = context
  // The first parts are sliced and hashed while the upload is being initiated.
  const initiation = initiateUpload(context, job)
  const [sending] = await Promise.allSettled([sendParts(context, job, initiation), initiation])
  const upload = await initiation

  // What this cleanup misses, the next start does.
  const hasFailed = sending.status === 'rejected'
  const cleanup = hasFailed
    ? abortUpload(context, upload)
    : openUploads.removeUpload(upload.uploadId)
  await waitWithGracePeriod(cleanup, context.signal, ABORT_GRACE_PERIOD_MS)
  openUploads.releaseUpload(upload.uploadId)
  if (hasFailed) throw sending.reason
}
