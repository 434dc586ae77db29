import type { HttpResponseHead } from '@noria/core/adapters/http'

/** Carries the method, URL and headers to send. */
export const REQUEST_HEADER = 'x-relay-request'
/** Carries a `RelayResult`. The relay's own status is always 200, so the browser logs no error. */
export const RESULT_HEADER = 'x-relay-result'

export type RelayResult = { head: HttpResponseHead } | { isCertificateError: boolean }

export function encodeHeader(value: unknown): string {
  return encodeURIComponent(JSON.stringify(value))
}

export function decodeHeader<T>(text: string): T {
  return JSON.parse(decodeURIComponent(text))
}
