import { type NoriaError, prependHint, toNoriaError } from '../lib/error'
import type { ErrorCode } from '../lib/errorMessages'

const UNKNOWN_OUTCOME_CODES: ErrorCode[] = [
  'timeout',
  'no_connection',
  'connection_failed',
  'gateway_error',
  'incomplete_response',
  'cancelled',
]

/** For the request that commits an upload: if `cause` leaves the outcome unknown, the hint says so. */
export function annotateLostResponse(cause: unknown): NoriaError {
  const error = toNoriaError(cause)
  if (!UNKNOWN_OUTCOME_CODES.includes(error.code)) return error
  return prependHint(error, 'The upload may have completed.')
}
