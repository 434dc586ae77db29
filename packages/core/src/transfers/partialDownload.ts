import type { ByteRange } from '../adapters/fileSystem'
import type { TransferLimits } from '../adapters/platform'
import { MIB } from '../lib/units'
import { splitRange } from './ranges'

const MIN_RANGE_BYTES = 1 * MIB
const MAX_RANGE_BYTES = 8 * MIB

/** Identifies one version of an object. */
export type ObjectVersion = { size: number; etag: string }

/** `path` is set once the range is fetched and its size checked. */
export type PlannedRange = ByteRange & { path?: string; isAppended?: boolean }

/** Each range is fetched to a file of its own, and then appended to the output file in order. */
export type PartialDownload = ObjectVersion & {
  directory: string
  contentType?: string
  ranges: PlannedRange[]
}

/** Holds the ranges of a failed download for a later attempt. Its owner deletes the directory. */
export type DownloadCheckpoint = { partial?: PartialDownload }

/** `firstRange` is a range that has already been requested. */
export function planDownload(
  directory: string,
  { size, etag }: ObjectVersion,
  limits: TransferLimits,
  firstRange?: ByteRange,
): PartialDownload {
  const start = firstRange?.end ?? 0
  const bytesPerRequest = Math.ceil(
    Math.min(size - start, limits.maxStagedBytes) / limits.maxRequests,
  )
  const rangeLength = Math.max(Math.min(bytesPerRequest, MAX_RANGE_BYTES), MIN_RANGE_BYTES)
  const ranges = splitRange({ start, end: size }, rangeLength)
  return { directory, size, etag, ranges: firstRange ? [{ ...firstRange }, ...ranges] : ranges }
}
