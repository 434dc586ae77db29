import { NoriaError } from '@noria/core/lib/error'

/** Converts the system errors that have a message of their own, and returns others unchanged. */
export function translateSystemError(cause: unknown): unknown {
  const code = (cause as NodeJS.ErrnoException | undefined)?.code ?? ''
  if (code === 'ENOSPC' || code === 'EDQUOT') return new NoriaError('disk_full', { cause })
  if (/CERT|UNABLE_TO_VERIFY/.test(code)) return new NoriaError('untrusted_certificate', { cause })
  return cause
}
