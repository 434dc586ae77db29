import type { CryptoPrimitives } from '../adapters/crypto'
import type { NetworkAdapter } from '../adapters/deviceState'
import type { DownloadRequest, HttpAdapter, HttpRequest, HttpResponse } from '../adapters/http'
import { NoriaError } from '../lib/error'
import { MIB } from '../lib/units'
import { mapErrorResponse } from './errorMapping'
import { createIdleMonitor, type IdleMonitor } from './idleMonitor'
import type { Connection, ProgressOption, UploadBody } from './objectStore'
import { type S3Request, signRequest } from './request'
import { getRootName } from './xml'

/** Fits 1000 keys of 1024 percent-encoded bytes twice over. */
const MAX_RESPONSE_BYTES = 8 * MIB

// Only on reads: S3 would store this header with an uploaded object.
const NO_CACHE_HEADERS = { 'cache-control': 'no-cache, no-store' }

export type TransportAdapters = {
  http: HttpAdapter
  crypto: CryptoPrimitives
  network: NetworkAdapter
}

type TextCall = S3Request & { body?: string; maxResponseBytes?: number }
type UploadCall = S3Request & ProgressOption & { body: UploadBody }
type DownloadCall = S3Request & ProgressOption & Pick<DownloadRequest, 'path' | 'onHeaders'>

/** Signs and sends requests. All but `sendUnchecked` reject on an error response. */
export type Transport = {
  sendUnchecked(call: TextCall): Promise<HttpResponse>
  mapError(call: S3Request, response: HttpResponse): NoriaError
  sendText(call: TextCall): Promise<HttpResponse>
  uploadFile(call: UploadCall): Promise<HttpResponse>
  downloadFile(call: DownloadCall): Promise<HttpResponse>
}

export function createTransport(
  connection: Connection,
  { http, crypto, network }: TransportAdapters,
  transferMonitor: IdleMonitor,
): Transport {
  function estimateSendBufferBytes({ body, query }: S3Request): number {
    if (typeof body !== 'object') return 0
    // A single PUT can fit in the buffers whole, and gets no retry after a false timeout.
    return query?.partNumber ? http.sendBufferBytes : body.size
  }

  async function sendRequest(
    call: S3Request & ProgressOption,
    monitor: IdleMonitor,
    send: (request: HttpRequest) => Promise<HttpResponse>,
  ): Promise<HttpResponse> {
    const isRead = call.method === 'GET' || call.method === 'HEAD'
    const headers = isRead ? { ...NO_CACHE_HEADERS, ...call.headers } : call.headers
    const signedRequest = signRequest({ ...call, headers }, connection, crypto)
    const options = {
      timeoutMs: connection.timeoutSec * 1000,
      signal: call.signal,
      sendBufferBytes: estimateSendBufferBytes(call),
    }
    try {
      return await monitor.runRequest(options, (signal, resetIdleTime) =>
        send({
          ...signedRequest,
          signal,
          onProgress(byteCount) {
            resetIdleTime(byteCount)
            call.onProgress?.(byteCount)
          },
        }),
      )
    } catch (cause) {
      if (cause instanceof NoriaError) throw cause
      const isOffline = await network.isOffline()
      throw new NoriaError(isOffline ? 'no_connection' : 'connection_failed', { cause })
    }
  }

  function mapError(call: S3Request, response: HttpResponse): NoriaError {
    const hasAcl = call.acl !== undefined || call.query?.acl !== undefined
    return mapErrorResponse(response, { region: connection.region, hasAcl })
  }

  function requireSuccess(call: S3Request, response: HttpResponse): HttpResponse {
    // A server that has already sent 200 reports a late failure as an Error document.
    const hasSuccessStatus = response.status >= 200 && response.status < 300
    if (hasSuccessStatus && getRootName(response.body) !== 'Error') return response
    throw mapError(call, response)
  }

  function sendUnchecked(call: TextCall): Promise<HttpResponse> {
    const { body, maxResponseBytes = MAX_RESPONSE_BYTES } = call
    return sendRequest(call, createIdleMonitor(), (request) =>
      http.sendText({ ...request, body, maxResponseBytes }),
    )
  }

  return {
    sendUnchecked,
    mapError,
    sendText: async (call) => requireSuccess(call, await sendUnchecked(call)),
    async uploadFile(call) {
      const response = await sendRequest(call, transferMonitor, (request) =>
        http.uploadFile({ ...request, path: call.body.path, size: call.body.size }),
      )
      return requireSuccess(call, response)
    },
    async downloadFile(call) {
      const response = await sendRequest(call, transferMonitor, (request) =>
        http.downloadFile({ ...request, path: call.path, onHeaders: call.onHeaders }),
      )
      return requireSuccess(call, response)
    },
  }
}
