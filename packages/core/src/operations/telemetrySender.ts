import type { HttpAdapter } from '../adapters/http'
import type { Telemetry } from '../adapters/telemetry'
import { KIB } from '../lib/units'

const TIMEOUT_MS = 5000

/** Posts each event to `url` once, and drops it on any failure. Without a `url` nothing is sent. */
export function createTelemetrySender(http: HttpAdapter, url: string | undefined): Telemetry {
  return {
    sendEvent({ installId, action, result, errorCode }) {
      if (!url) return
      const controller = new AbortController()
      const timer = setTimeout(() => controller.abort(), TIMEOUT_MS)
      const response = http.sendText({
        method: 'POST',
        url,
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ installId, action, result, errorCode }),
        maxResponseBytes: 4 * KIB,
        signal: controller.signal,
        onProgress: () => {},
      })
      void Promise.allSettled([response]).then(() => clearTimeout(timer))
    },
  }
}
