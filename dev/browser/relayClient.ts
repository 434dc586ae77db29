import type {
  HttpAdapter,
  HttpRequest,
  HttpResponse,
  HttpResponseHead,
} from '@noria/core/adapters/http'
import type { SecretsAdapter } from '@noria/core/adapters/storage'
import { addAbortListener } from '@noria/core/lib/abort'
import { NoriaError } from '@noria/core/lib/error'
import { MIB } from '@noria/core/lib/units'
import {
  decodeHeader,
  encodeHeader,
  type RelayResult,
  REQUEST_HEADER,
  RESULT_HEADER,
} from '../server/relayProtocol'
import type { BlobFileSystem } from './fileSystem'

type RelayRequest = HttpRequest & { body?: string | Blob; maxResponseBytes?: number }
type RelayResponse = { head: HttpResponseHead; blob: Blob }

// XMLHttpRequest, because fetch reports no upload progress.
function sendThroughRelay(relayUrl: string, request: RelayRequest): Promise<RelayResponse> {
  const { method, url, headers, body, maxResponseBytes = Infinity } = request
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest()
    xhr.open('POST', `${relayUrl}/send`)
    xhr.responseType = 'blob'
    xhr.setRequestHeader(REQUEST_HEADER, encodeHeader({ method, url, headers }))

    const progressSource = body instanceof Blob ? xhr.upload : xhr
    progressSource.addEventListener('progress', (event) => request.onProgress(event.loaded))
    xhr.addEventListener('progress', (event) => {
      if (event.loaded <= maxResponseBytes) return
      reject(new NoriaError('response_too_large'))
      xhr.abort()
    })
    xhr.addEventListener('load', () => {
      const result = decodeHeader<RelayResult>(xhr.getResponseHeader(RESULT_HEADER) ?? '{}')
      if ('head' in result) resolve({ head: result.head, blob: xhr.response })
      else if (result.isCertificateError) reject(new NoriaError('untrusted_certificate'))
    })
    xhr.addEventListener('loadend', () => reject(new Error('the relay returned no response')))
    xhr.send(body)
    addAbortListener(request.signal, () => xhr.abort())
  })
}

async function toTextResponse({ head, blob }: RelayResponse): Promise<HttpResponse> {
  return { ...head, body: await blob.text() }
}

export function createRelayHttp(relayUrl: string, fileSystem: BlobFileSystem): HttpAdapter {
  return {
    sendBufferBytes: 4 * MIB,
    sendText: (request) => sendThroughRelay(relayUrl, request).then(toTextResponse),
    uploadFile: (request) =>
      sendThroughRelay(relayUrl, { ...request, body: fileSystem.getBlob(request.path) }).then(
        toTextResponse,
      ),
    async downloadFile(request) {
      const response = await sendThroughRelay(relayUrl, request)
      if (response.head.status >= 300) return toTextResponse(response)
      fileSystem.setBlob(request.path, response.blob)
      return { ...response.head, body: '' }
    },
  }
}

export function createRelaySecrets(relayUrl: string): SecretsAdapter {
  async function requestSecret(method: string, secretRef: string, body?: string): Promise<string> {
    const response = await fetch(`${relayUrl}/secrets/${secretRef}`, { method, body })
    return response.text()
  }

  // A phone's secure store works offline, and the relay does not.
  const cachedSecrets = new Map<string, string>()

  return {
    getSecret: async (secretRef) =>
      cachedSecrets.get(secretRef) ?? ((await requestSecret('GET', secretRef)) || null),
    async setSecret(secretRef, secret) {
      await requestSecret('PUT', secretRef, secret)
      cachedSecrets.set(secretRef, secret)
    },
    async deleteSecret(secretRef) {
      cachedSecrets.delete(secretRef)
      await requestSecret('DELETE', secretRef)
    },
  }
}
