import type { ErrorCode } from '../lib/errorMessages'
import type { ActivityAction } from '../records/activity'

export type TelemetryEvent = {
  installId: string
  action: ActivityAction
  result: 'success' | 'error'
  errorCode: ErrorCode | null
}

export interface Telemetry {
  /** Returns immediately and never throws. */
  sendEvent(event: TelemetryEvent): void
}
