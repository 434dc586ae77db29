export type Progress = { transferredBytes: number; totalBytes: number }

export type ProgressListener = (progress: Progress) => void

export type ProgressAggregator = {
  setTotalBytes(totalBytes: number): void
  /** Sets the byte count of the part or range that starts at `offset`. A retry may lower it. */
  setTransferredBytes(offset: number, byteCount: number): void
}

/** Sums the progress of parallel requests. */
export function createProgressAggregator(
  listener: ProgressListener | undefined,
): ProgressAggregator {
  const byteCountByOffset = new Map<number, number>()
  const progress: Progress = { transferredBytes: 0, totalBytes: 0 }
  return {
    setTotalBytes(totalBytes) {
      progress.totalBytes = totalBytes
      listener?.({ ...progress })
    },
    setTransferredBytes(offset, byteCount) {
      progress.transferredBytes += byteCount - (byteCountByOffset.get(offset) ?? 0)
      byteCountByOffset.set(offset, byteCount)
      listener?.({ ...progress })
    },
  }
}
