import type { ByteRange, FileSystemAdapter } from '../adapters/fileSystem'
import { rejectOnAbort, runWithChildController } from '../lib/abort'
import { hasErrorCode, NoriaError } from '../lib/error'
import { generateId } from '../lib/id'
import { mapConcurrently } from '../lib/mapConcurrently'
import type { ObjectContent } from '../s3/objectStore'
import type { TransferContext } from './context'
import { assertFreeSpace } from './diskSpace'
import type { PartialDownload, PlannedRange } from './partialDownload'
import type { ProgressAggregator } from './progress'
import { getRangeLength } from './ranges'

export type DownloadJob = TransferContext & {
  bucket: string
  key: string
  progress: ProgressAggregator
}

/** A response, and the file that holds its body. */
export type FetchedBody = ObjectContent & { path: string }

export type BodyRequest = {
  range?: ByteRange
  ifMatch?: string
  onHeaders?: (content: ObjectContent) => void
}

export async function assertFileSize(
  fileSystem: FileSystemAdapter,
  path: string,
  expectedSize: number | undefined,
): Promise<void> {
  const size = await fileSystem.getFileSize(path)
  if (size !== expectedSize) throw new NoriaError('incomplete_response')
}

export async function fetchBody(
  job: DownloadJob,
  directory: string,
  request: BodyRequest,
): Promise<FetchedBody> {
  const { store, bucket, key, signal, progress } = job
  // A cancelled native request may go on writing, so no name is used twice.
  const path = `${directory}/${generateId(job.crypto)}`
  const onProgress = (byteCount: number): void =>
    progress.setTransferredBytes(request.range?.start ?? 0, byteCount)
  try {
    return {
      ...(await store.getObject({ ...request, bucket, key, path, signal, onProgress })),
      path,
    }
  } catch (error) {
    await job.temporaryFiles.deletePath(path)
    throw error
  }
}

/** Some servers ignore If-Match or Range, so the response itself is compared with the plan. */
function isExpectedContent(
  content: ObjectContent,
  partial: PartialDownload,
  range: ByteRange,
): boolean {
  const isSameVersion = content.etag === partial.etag && content.size === partial.size
  return isSameVersion && content.range?.start === range.start && content.range.end === range.end
}

function fetchRange(
  job: DownloadJob,
  partial: PartialDownload,
  range: ByteRange,
): Promise<FetchedBody> {
  return runWithChildController(job.signal, async (controller) => {
    function onHeaders(content: ObjectContent): void {
      if (!isExpectedContent(content, partial, range)) controller.abort()
    }
    try {
      const request = { range, ifMatch: partial.etag, onHeaders }
      return await fetchBody({ ...job, signal: controller.signal }, partial.directory, request)
    } catch (error) {
      const hasUnexpectedHeaders = controller.signal.aborted && !job.signal?.aborted
      const hasChanged = hasUnexpectedHeaders || hasErrorCode(error, 'range_not_satisfiable')
      throw hasChanged ? new NoriaError('file_changed') : error
    }
  })
}

async function acceptRange(
  job: DownloadJob,
  partial: PartialDownload,
  range: ByteRange,
  body: FetchedBody,
): Promise<string> {
  if (!isExpectedContent(body, partial, range)) throw new NoriaError('file_changed')
  await assertFileSize(job.fileSystem, body.path, getRangeLength(range))
  job.progress.setTransferredBytes(range.start, getRangeLength(range))
  partial.contentType = body.contentType
  return body.path
}

function getOutputPath(partial: PartialDownload): string {
  return `${partial.directory}/output`
}

async function appendRange(
  { fileSystem, temporaryFiles }: DownloadJob,
  partial: PartialDownload,
  range: ByteRange,
  rangePath: string,
): Promise<void> {
  const outputPath = getOutputPath(partial)
  if (range.start === 0) return fileSystem.moveFile(rangePath, outputPath)
  await fileSystem.appendFile(rangePath, outputPath)
  await assertFileSize(fileSystem, outputPath, range.end)
  await temporaryFiles.deletePath(rangePath)
}

/** Whether the files of `partial` are as it recorded them. An append may have failed halfway. */
export async function isResumable(
  fileSystem: FileSystemAdapter,
  partial: PartialDownload,
): Promise<boolean> {
  const appendedBytes = partial.ranges.filter((range) => range.isAppended).pop()?.end
  const sizeChecks = partial.ranges.flatMap((range) =>
    range.path && !range.isAppended
      ? assertFileSize(fileSystem, range.path, getRangeLength(range))
      : [],
  )
  if (appendedBytes)
    sizeChecks.push(assertFileSize(fileSystem, getOutputPath(partial), appendedBytes))
  const results = await Promise.allSettled(sizeChecks)
  return results.length > 0 && results.every(({ status }) => status === 'fulfilled')
}

/** Fetches and joins the ranges that `partial` lacks. `firstBody` is a running request for the first. */
export async function completeDownload(
  job: DownloadJob,
  partial: PartialDownload,
  firstBody?: Promise<FetchedBody>,
): Promise<FetchedBody> {
  const { budget, progress } = job
  let missingBytes = 0
  progress.setTotalBytes(partial.size)
  for (const range of partial.ranges) {
    if (range.path) progress.setTransferredBytes(range.start, getRangeLength(range))
    else missingBytes += getRangeLength(range)
  }
  await assertFreeSpace(job.fileSystem, missingBytes)

  function transferRange(
    range: PlannedRange,
    previousRange: Promise<void>,
    signal: AbortSignal,
  ): Promise<void> {
    const claim = { signal, byteCount: getRangeLength(range), transferSize: partial.size }
    const requestBody = (): Promise<FetchedBody> =>
      firstBody && range.start === 0
        ? rejectOnAbort(firstBody, signal)
        : budget.reserveRequest(claim, () => fetchRange({ ...job, signal }, partial, range))

    return budget.reserveDiskSpace(claim, async () => {
      range.path ??= await acceptRange(job, partial, range, await requestBody())
      await previousRange
      await appendRange(job, partial, range, range.path)
      range.isAppended = true
    })
  }

  // Twice the request limit, so that requests keep running while fetched ranges wait their turn.
  const options = { concurrency: 2 * budget.limits.maxRequests, signal: job.signal }
  const remainingRanges = partial.ranges.filter((range) => !range.isAppended)
  let latestRange = Promise.resolve()
  await mapConcurrently(remainingRanges, options, (range, _index, signal) => {
    latestRange = transferRange(range, latestRange, signal)
    return latestRange
  })
  return { path: getOutputPath(partial), contentType: partial.contentType }
}
