import {
  type DownloadRequest,
  type HttpResponse,
  type HttpResponseHead,
  MAX_ERROR_BODY_BYTES,
  type UploadRequest,
} from '@noria/core/adapters/http'
import { addAbortListener, throwIfAborted } from '@noria/core/lib/abort'
import { NoriaError } from '@noria/core/lib/error'
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util'
import { fileSystem } from './fileSystem'

// The idle monitor ends a stalled request. The native timeout only backs it up, for when JavaScript
// timers are paused, and must be set because iOS would otherwise give up after 60 s.
const TASK_OPTIONS = { followRedirect: false, timeout: 300_000 }
const SECOND_CANCEL_DELAY_MS = 500

/** Either field is missing if the native event that carries it was lost. */
type ResponseInfo = { status?: number; headers?: Record<string, string> }

/** The library's typings omit these members. */
type Task = StatefulPromise<FetchBlobResponse> & {
  taskId: string
  stateChange(listener: (info: ResponseInfo & { taskId: string }) => void): void
}

function toResponseHead({ status, headers = {} }: ResponseInfo): HttpResponseHead {
  // Android resolves without a status after an exception that has no message.
  if (!status) throw new Error('response has no status')
  const entries = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value])
  return { status, headers: Object.fromEntries(entries) }
}

async function waitForTask(
  task: StatefulPromise<FetchBlobResponse>,
  signal: AbortSignal,
): Promise<FetchBlobResponse> {
  const removeListener = addAbortListener(signal, () => {
    task.cancel()
    // iOS loses a cancel that arrives while it is still loading the body.
    setTimeout(() => task.cancel(), SECOND_CANCEL_DELAY_MS)
  })
  try {
    return await task
  } finally {
    removeListener()
  }
}

export async function uploadFile(request: UploadRequest): Promise<HttpResponse> {
  const { url, headers, path, signal } = request
  // The library would send a missing file as an empty body.
  const size = await fileSystem.getFileSize(path).catch(() => undefined)
  if (size !== request.size) throw new NoriaError('file_changed')
  throwIfAborted(signal)

  const task = BlobUtil.config(TASK_OPTIONS).fetch('PUT', url, headers, BlobUtil.wrap(path))
  task.uploadProgress((sentBytes) => request.onProgress(sentBytes))
  const response = await waitForTask(task, signal)
  return { ...toResponseHead(response.info()), body: response.data ? await response.text() : '' }
}

export async function downloadFile(request: DownloadRequest): Promise<HttpResponse> {
  const { url, headers, path, signal } = request
  const task = BlobUtil.config({ ...TASK_OPTIONS, path }).fetch('GET', url, headers) as Task
  task.progress((receivedBytes) => request.onProgress(receivedBytes))
  task.stateChange((info) => {
    // The listener receives the events of every task.
    if (info.taskId === task.taskId && info.status) request.onHeaders(toResponseHead(info))
  })

  const info: ResponseInfo = (await waitForTask(task, signal)).info()
  const head = toResponseHead(info)
  if (head.status < 300) {
    if (!info.headers) throw new NoriaError('incomplete_response')
    return { ...head, body: '' }
  }
  // An error body is written to the destination like any other.
  const errorSize = await fileSystem.getFileSize(path).catch(() => 0)
  const isReadable = errorSize > 0 && errorSize <= MAX_ERROR_BODY_BYTES
  return { ...head, body: isReadable ? await fileSystem.readText(path) : '' }
}
