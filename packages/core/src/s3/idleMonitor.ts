import { rejectOnAbort, runWithChildController, throwIfAborted } from '../lib/abort'
import { NoriaError } from '../lib/error'

const TICK_MS = 250
/** 2 Mbit/s, less protocol overhead: the slowest uplink that must never time out. */
const MIN_UPLINK_BYTES_PER_MS = 220

/** How much of an upload may still be queued along the link when its last byte leaves the device. */
const QUEUED_UPLOAD_FRACTION = 0.25

type RequestState = {
  elapsedMs: number
  idleMs: number
  bufferedBytes: number
  /** The value of `elapsedMs` at the last upload progress. */
  uploadingMs: number
}

type MonitorOptions = {
  timeoutMs: number
  signal: AbortSignal | undefined
  /** How many reported bytes may still be waiting in the send buffer. 0 unless uploading. */
  sendBufferBytes: number
}

type MonitoredTask<T> = (signal: AbortSignal, onProgress: (byteCount: number) => void) => Promise<T>

export type IdleMonitor = {
  runRequest<T>(options: MonitorOptions, task: MonitoredTask<T>): Promise<T>
}

/**
 * Rejects a request with `timeout` once no request of the same monitor has moved a byte for
 * `timeoutMs`. Parallel transfers share a monitor, because on a slow link they starve each other.
 */
export function createIdleMonitor(): IdleMonitor {
  const requests = new Set<RequestState>()

  /** Send buffers and the link's queues drain without progress events, which is not idle time. */
  function estimateDrainMs({ uploadingMs }: RequestState): number {
    let bufferedBytes = 0
    for (const request of requests) bufferedBytes += request.bufferedBytes
    return bufferedBytes / MIN_UPLINK_BYTES_PER_MS + uploadingMs * QUEUED_UPLOAD_FRACTION
  }

  function runRequest<T>(options: MonitorOptions, task: MonitoredTask<T>): Promise<T> {
    return runWithChildController(options.signal, async (controller) => {
      throwIfAborted(controller.signal)
      const request: RequestState = { elapsedMs: 0, idleMs: 0, bufferedBytes: 0, uploadingMs: 0 }
      let hasTimedOut = false

      function handleProgress(byteCount: number): void {
        request.bufferedBytes = Math.min(byteCount, options.sendBufferBytes)
        if (request.bufferedBytes > 0) request.uploadingMs = request.elapsedMs
        for (const sibling of requests) sibling.idleMs = 0
      }

      // Counting ticks, not clock time, leaves out the time that the app spent suspended.
      const timer = setInterval(() => {
        request.elapsedMs += TICK_MS
        request.idleMs += TICK_MS
        if (request.idleMs <= options.timeoutMs + estimateDrainMs(request)) return
        hasTimedOut = true
        controller.abort()
      }, TICK_MS)

      requests.add(request)
      try {
        return await rejectOnAbort(task(controller.signal, handleProgress), controller.signal)
      } catch (error) {
        throw hasTimedOut ? new NoriaError('timeout') : error
      } finally {
        clearInterval(timer)
        requests.delete(request)
      }
    })
  }

  return { runRequest }
}
