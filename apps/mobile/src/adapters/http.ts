import type { HttpAdapter, HttpResponse, TextRequest } from '@noria/core/adapters/http'
import { NoriaError } from '@noria/core/lib/error'
import { MIB } from '@noria/core/lib/units'
import { fetch } from 'expo/fetch'
import { Buffer } from 'react-native-quick-crypto'
import { downloadFile, uploadFile } from './fileTransfer'

// Native errors have no code. Android's text is English. iOS localizes it, so in a language that
// these miss the user sees "Connection failed", whose hint also mentions the certificate.
const CERTIFICATE_ERROR_PATTERN = /CertPath|trust anchor|not verified|[cz]ertifi[ck]a/i
const DISK_FULL_PATTERN = /ENOSPC|No space left/i

function throwTranslatedError(cause: unknown): never {
  const message = cause instanceof Error ? cause.message : ''
  if (CERTIFICATE_ERROR_PATTERN.test(message))
    throw new NoriaError('untrusted_certificate', { cause })
  if (DISK_FULL_PATTERN.test(message)) throw new NoriaError('disk_full', { cause })
  throw cause
}

async function readText(stream: ReadableStream<Uint8Array>, request: TextRequest): Promise<string> {
  const reader = stream.getReader()
  const chunks: Buffer[] = []
  let byteCount = 0
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    byteCount += result.value.length
    if (byteCount > request.maxResponseBytes) {
      await reader.cancel()
      throw new NoriaError('response_too_large')
    }
    chunks.push(Buffer.from(result.value))
    request.onProgress(byteCount)
  }
  return Buffer.concat(chunks).toString('utf8')
}

async function sendText(request: TextRequest): Promise<HttpResponse> {
  const { url, method, headers, body, signal } = request
  const response = await fetch(url, {
    method,
    headers,
    body,
    signal,
    redirect: 'manual',
    credentials: 'omit',
  })
  request.onProgress(0)
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers.entries()),
    body: response.body ? await readText(response.body, request) : '',
  }
}

export const http: HttpAdapter = {
  sendBufferBytes: 1 * MIB,
  sendText: (request) => sendText(request).catch(throwTranslatedError),
  uploadFile: (request) => uploadFile(request).catch(throwTranslatedError),
  downloadFile: (request) => downloadFile(request).catch(throwTranslatedError),
}
