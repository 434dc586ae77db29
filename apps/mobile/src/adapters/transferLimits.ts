import type { TransferLimits } from '@noria/core/adapters/platform'
import { MIB } from '@noria/core/lib/units'

// Each byte limit is a whole number of 8 MiB parts plus 5 MiB, so that a small upload can start
// while a large one holds all its parts.

/** iOS holds each upload body in memory: 16 parts are in flight, and 4 more are staged. */
export const IOS_TRANSFER_LIMITS: TransferLimits = {
  maxRequests: 32,
  maxBodyBytes: 133 * MIB,
  maxStagedBytes: 165 * MIB,
}

/** OkHttp runs 5 requests per host and queues the rest, so one is left free for browsing. */
export const ANDROID_TRANSFER_LIMITS: TransferLimits = {
  maxRequests: 4,
  maxBodyBytes: 37 * MIB,
  maxStagedBytes: 53 * MIB,
}
