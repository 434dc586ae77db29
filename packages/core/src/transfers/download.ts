import type { DownloadedFile } from '../adapters/fileSystem'
import { runWithChildController } from '../lib/abort'
import { hasErrorCode, NoriaError } from '../lib/error'
import { getBaseName, getObjectMimeType, sanitizeFileName } from '../lib/fileNames'
import { MIB } from '../lib/units'
import type { OperationSource } from '../records/activity'
import type { ObjectContent } from '../s3/objectStore'
import type { TransferContext } from './context'
import { diagnoseWriteFailure } from './diskSpace'
import { type DownloadCheckpoint, type ObjectVersion, planDownload } from './partialDownload'
import { createProgressAggregator } from './progress'
import {
  assertFileSize,
  type BodyRequest,
  completeDownload,
  type DownloadJob,
  fetchBody,
  type FetchedBody,
  isResumable,
} from './rangedDownload'

/** A file of up to this size costs one request. */
const FIRST_RANGE_BYTES = 4 * MIB

export type DownloadRequest = {
  bucket: string
  key: string
  /** Decides how long the downloaded file is kept. */
  owner: OperationSource
  /** From a listing. With it, all the ranges start at once. */
  listedVersion?: ObjectVersion
  checkpoint?: DownloadCheckpoint
}

type Attempt = DownloadJob & { directory: string; checkpoint: DownloadCheckpoint }

function fetchUnplannedBody(attempt: Attempt, request: BodyRequest): Promise<FetchedBody> {
  const claim = {
    signal: attempt.signal,
    byteCount: FIRST_RANGE_BYTES,
    transferSize: FIRST_RANGE_BYTES,
  }
  return attempt.budget.reserveRequest(claim, () => fetchBody(attempt, attempt.directory, request))
}

async function acceptWholeBody(
  { store, fileSystem, bucket, key, signal }: Attempt,
  body: FetchedBody,
): Promise<FetchedBody> {
  // A chunked response states no length.
  const size = body.size ?? (await store.headObject({ bucket, key, signal })).size
  await assertFileSize(fileSystem, body.path, size)
  return body
}

/**
 * Requests the first range, and the others as soon as its headers give the size. Returns undefined
 * if the object cannot be fetched in ranges: it is empty, or they have no ETag or Content-Range.
 */
function downloadFromFirstRange(attempt: Attempt): Promise<FetchedBody | undefined> {
  return runWithChildController(attempt.signal, async (controller) => {
    let onHeaders: ((content: ObjectContent) => void) | undefined
    const headers = new Promise<ObjectContent>((resolve) => {
      onHeaders = resolve
    })
    const request = { range: { start: 0, end: FIRST_RANGE_BYTES }, onHeaders }
    const firstBody = fetchUnplannedBody({ ...attempt, signal: controller.signal }, request)
    try {
      const { range, size, etag } = await Promise.race([headers, firstBody])
      attempt.progress.setTotalBytes(size ?? 0)
      // A body of exactly the requested length may be that range, mislabeled as the whole object.
      if (!range && size === FIRST_RANGE_BYTES) return undefined
      if (!range || !size || range.end === size)
        return await acceptWholeBody(attempt, await firstBody)
      if (range.start !== 0 || range.end > FIRST_RANGE_BYTES)
        throw new NoriaError('incomplete_response')
      if (etag === undefined) return undefined
      const partial = planDownload(attempt.directory, { size, etag }, attempt.budget.limits, range)
      attempt.checkpoint.partial = partial
      return await completeDownload(attempt, partial, firstBody)
    } catch (error) {
      if (hasErrorCode(error, 'range_not_satisfiable')) return undefined
      throw error
    } finally {
      controller.abort()
      await Promise.allSettled([firstBody])
    }
  })
}

/** Returns undefined if the plan is out of date, or the server ignores Range. */
async function downloadPlannedRanges(attempt: Attempt): Promise<FetchedBody | undefined> {
  const { checkpoint, directory, fileSystem } = attempt
  if (!checkpoint.partial) return undefined
  try {
    return await completeDownload(attempt, checkpoint.partial)
  } catch (error) {
    if (!hasErrorCode(error, 'file_changed')) throw error
    checkpoint.partial = undefined
    await fileSystem.deletePath(directory)
    await fileSystem.createDirectory(directory)
    return undefined
  }
}

async function downloadWhole(attempt: Attempt): Promise<FetchedBody> {
  const onHeaders = ({ size }: ObjectContent): void => attempt.progress.setTotalBytes(size ?? 0)
  return acceptWholeBody(attempt, await fetchUnplannedBody(attempt, { onHeaders }))
}

async function deliverFile(
  context: TransferContext,
  { key, owner }: DownloadRequest,
  body: FetchedBody,
): Promise<DownloadedFile> {
  const name = sanitizeFileName(getBaseName(key))
  const path = `${await context.temporaryFiles.createDirectory(owner)}/${name}`
  await context.fileSystem.moveFile(body.path, path)
  return { path, name, mimeType: getObjectMimeType(key, body.contentType) }
}

export async function clearCheckpoint(
  { temporaryFiles }: Pick<TransferContext, 'temporaryFiles'>,
  checkpoint: DownloadCheckpoint,
): Promise<void> {
  const { partial } = checkpoint
  checkpoint.partial = undefined
  if (partial) await temporaryFiles.deletePath(partial.directory)
}

export async function downloadObject(
  context: TransferContext,
  request: DownloadRequest,
): Promise<DownloadedFile> {
  const { fileSystem, temporaryFiles, budget } = context
  const { bucket, key, listedVersion, checkpoint = {} } = request
  if (checkpoint.partial && !(await isResumable(fileSystem, checkpoint.partial))) {
    await clearCheckpoint(context, checkpoint)
  }
  const directory = checkpoint.partial?.directory ?? (await temporaryFiles.createDirectory('app'))
  if (listedVersion?.etag && listedVersion.size > FIRST_RANGE_BYTES) {
    checkpoint.partial ??= planDownload(directory, listedVersion, budget.limits)
  }

  function createAttempt(): Attempt {
    const progress = createProgressAggregator(context.onProgress)
    return { ...context, bucket, key, directory, checkpoint, progress }
  }

  try {
    const body =
      (await downloadPlannedRanges(createAttempt())) ??
      (await downloadFromFirstRange(createAttempt())) ??
      (await downloadWhole(createAttempt()))
    checkpoint.partial = undefined
    return await deliverFile(context, request, body)
  } catch (error) {
    throw await diagnoseWriteFailure(fileSystem, error)
  } finally {
    if (!request.checkpoint?.partial) await temporaryFiles.deletePath(directory)
  }
}
