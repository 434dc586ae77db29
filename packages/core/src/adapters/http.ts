export type HttpMethod = 'GET' | 'HEAD' | 'PUT' | 'POST' | 'DELETE'

/** Header names are lowercase. */
export type HttpHeaders = Record<string, string>

export type HttpRequest = {
  method: HttpMethod
  /** Already percent-encoded and signed. The adapter sends it unchanged. */
  url: string
  headers: HttpHeaders
  signal: AbortSignal
  /**
   * Called whenever bytes move, which resets the caller's idle timeout. `byteCount` is the
   * cumulative count of request body bytes for `uploadFile`, and of response body bytes otherwise.
   */
  onProgress: (byteCount: number) => void
}

export type HttpResponseHead = { status: number; headers: HttpHeaders }

export type HttpResponse = HttpResponseHead & { body: string }

export type TextRequest = HttpRequest & {
  body?: string
  /** A longer response body rejects with `response_too_large` without being read to its end. */
  maxResponseBytes: number
}

export type UploadRequest = HttpRequest & {
  /** A staged file with a generated ASCII name, at most one part long. */
  path: string
  size: number
}

export type DownloadRequest = HttpRequest & {
  /** A generated ASCII name in an existing directory. The caller deletes it after a failure. */
  path: string
  /** Called before the body arrives, if the platform delivers the headers that early. */
  onHeaders: (head: HttpResponseHead) => void
}

/** The number of bytes of an error response that `uploadFile` and `downloadFile` return as text. */
export const MAX_ERROR_BODY_BYTES = 64 * 1024

/**
 * Every method resolves for any HTTP status. None follows redirects, uses a cache, or applies a
 * timeout of its own. A failure that the platform can identify rejects with a `NoriaError`
 * (`untrusted_certificate`, `disk_full`); any other rejection counts as a connection failure.
 */
export interface HttpAdapter {
  /** How many bytes of one upload `onProgress` may report before they have left the device. */
  readonly sendBufferBytes: number
  sendText(request: TextRequest): Promise<HttpResponse>
  uploadFile(request: UploadRequest): Promise<HttpResponse>
  /** Writes a 2xx body to `path` undecoded. `body` holds the text of any other response. */
  downloadFile(request: DownloadRequest): Promise<HttpResponse>
}
