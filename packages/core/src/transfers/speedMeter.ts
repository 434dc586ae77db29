const SAMPLE_INTERVAL_MS = 500
const MAX_SAMPLE_COUNT = 8
/** Resumed ranges and send buffers are reported in a burst at the start, which is not link speed. */
const WARM_UP_MS = 100

/** Returns a function that takes a cumulative byte count and gives the recent bytes per second. */
export function createSpeedMeter(): (transferredBytes: number) => number | undefined {
  const samples: { time: number; transferredBytes: number }[] = []
  let nextSampleTime: number | undefined
  let bytesPerSecond: number | undefined

  return (transferredBytes) => {
    const time = Date.now()
    nextSampleTime ??= time + WARM_UP_MS
    if (time < nextSampleTime) return bytesPerSecond
    nextSampleTime = time + SAMPLE_INTERVAL_MS

    const oldest = samples.length < MAX_SAMPLE_COUNT ? samples[0] : samples.shift()
    samples.push({ time, transferredBytes })
    if (oldest) {
      const byteCount = Math.max(transferredBytes - oldest.transferredBytes, 0)
      bytesPerSecond = (byteCount * 1000) / (time - oldest.time)
    }
    return bytesPerSecond
  }
}
