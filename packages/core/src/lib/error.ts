import { ERROR_MESSAGES, type ErrorCode, type ErrorText } from './errorMessages'

type ErrorDetails = { hint?: string; region?: string; cause?: unknown }

/** The one error type that reaches screens and shortcuts. `message` and `hint` are shown to users. */
export class NoriaError extends Error {
  readonly code: ErrorCode
  readonly hint: string | undefined
  /** The region that the server expects, if `code` is `wrong_region` and the server named it. */
  readonly region: string | undefined

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    const text: ErrorText = ERROR_MESSAGES[code]
    super(text.message, { cause: details.cause })
    this.name = 'NoriaError'
    this.code = code
    this.hint = details.hint ?? text.hint
    this.region = details.region
  }
}

/** Wraps a foreign error as `fallbackCode`. Its text may name a host or path, so it is not shown. */
export function toNoriaError(error: unknown, fallbackCode: ErrorCode = 'unexpected'): NoriaError {
  return error instanceof NoriaError ? error : new NoriaError(fallbackCode, { cause: error })
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof NoriaError && codes.includes(error.code)
}

export function replaceHint(error: unknown, hint: string): NoriaError {
  const { code, region } = toNoriaError(error)
  return new NoriaError(code, { hint, region, cause: error })
}

export function prependHint(error: unknown, sentence: string): NoriaError {
  const { hint } = toNoriaError(error)
  return replaceHint(error, hint ? `${sentence} ${hint}` : sentence)
}

/** Joins the message and the hint into one line. */
export function formatError({ message, hint }: ErrorText): string {
  return hint ? `${message}. ${hint}` : message
}
