import { createWriteStream } from 'node:fs'
import type { ClientRequest, IncomingMessage } from 'node:http'
import { pipeline } from 'node:stream/promises'
import { promisify } from 'node:util'
import {
  type HttpAdapter,
  type HttpResponse,
  MAX_ERROR_BODY_BYTES,
  type UploadRequest,
} from '@noria/core/adapters/http'
import { NoriaError } from '@noria/core/lib/error'
import { KIB } from '@noria/core/lib/units'
import { translateSystemError } from './errors'
import { readChunks } from './fileSystem'
import {
  createAgent,
  createSecureContext,
  getResponseHead,
  openRequest,
  waitForResponse,
} from './httpsRequest'
import { watchSendQueue } from './sendQueue'

async function readTextResponse(
  response: IncomingMessage,
  maxBytes: number,
  onProgress?: (byteCount: number) => void,
): Promise<HttpResponse> {
  const head = getResponseHead(response)
  const chunks: Buffer[] = []
  let byteCount = 0
  for await (const chunk of response) {
    byteCount += chunk.length
    // The status of an error still names its cause.
    if (byteCount > maxBytes && head.status >= 300) break
    if (byteCount > maxBytes) throw new NoriaError('response_too_large')
    chunks.push(chunk)
    onProgress?.(byteCount)
  }
  return { ...head, body: Buffer.concat(chunks).toString() }
}

async function writeBody(
  request: ClientRequest,
  { path, onProgress }: UploadRequest,
): Promise<void> {
  const writeChunk = promisify<Buffer, void>(request.write.bind(request))
  let byteCount = 0
  watchSendQueue(request, () => onProgress(byteCount))
  request.on('socket', (socket) => socket.once('secureConnect', () => onProgress(0)))
  await readChunks(path, async (chunk) => {
    await writeChunk(chunk)
    byteCount += chunk.length
    onProgress(byteCount)
  })
  request.end()
}

async function receiveResponse(
  request: ClientRequest,
  read: (response: IncomingMessage) => Promise<HttpResponse>,
): Promise<HttpResponse> {
  try {
    return await read(await waitForResponse(request))
  } catch (error) {
    throw translateSystemError(error)
  }
}

/** As on iOS, text requests reuse connections and each file body gets a new one. */
export function createNodeHttp(): HttpAdapter {
  const secureContext = createSecureContext()
  const textAgent = createAgent({ secureContext, keepAlive: true })
  const bodyAgent = createAgent({ secureContext, keepAlive: false })

  return {
    // watchSendQueue covers the kernel's buffer. This is for queues further along the link.
    sendBufferBytes: 512 * KIB,

    sendText(call) {
      const request = openRequest(call, textAgent, call.signal).end(call.body)
      return receiveResponse(request, (response) => {
        call.onProgress(0)
        return readTextResponse(response, call.maxResponseBytes, call.onProgress)
      })
    },

    uploadFile(call) {
      const headers = { ...call.headers, 'content-length': String(call.size) }
      const request = openRequest({ ...call, headers }, bodyAgent, call.signal)
      writeBody(request, call).catch((error: Error) => request.destroy(error))
      // A server may answer before it has read the body, so the request is always closed here.
      return receiveResponse(request, (response) =>
        readTextResponse(response, MAX_ERROR_BODY_BYTES),
      ).finally(() => request.destroy())
    },

    downloadFile(call) {
      return receiveResponse(openRequest(call, bodyAgent, call.signal).end(), async (response) => {
        const head = getResponseHead(response)
        if (head.status >= 300) return readTextResponse(response, MAX_ERROR_BODY_BYTES)
        call.onProgress(0)
        call.onHeaders(head)
        let byteCount = 0
        response.on('data', (chunk: Buffer) => call.onProgress((byteCount += chunk.length)))
        await pipeline(response, createWriteStream(call.path, { highWaterMark: 256 * KIB }))
        return { ...head, body: '' }
      })
    },
  }
}
