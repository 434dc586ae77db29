import { Semaphore } from 'async-mutex'
import mitt from 'mitt'
import type { Unsubscribe } from '../adapters/deviceState'
import type { DownloadedFile, SourceFile } from '../adapters/fileSystem'
import { runWithPermit } from '../lib/abort'
import { type NoriaError, toNoriaError } from '../lib/error'
import { generateId } from '../lib/id'
import { throttleCalls } from '../lib/throttle'
import type { Acl } from '../s3/acl'
import type { TransferResources } from '../transfers/context'
import { clearCheckpoint } from '../transfers/download'
import type { DownloadCheckpoint, ObjectVersion } from '../transfers/partialDownload'
import type { Progress } from '../transfers/progress'
import { createSpeedMeter } from '../transfers/speedMeter'
import type { OperationRunner } from './runner'

const PROGRESS_INTERVAL_MS = 250

export type TransferRequest = { endpointId: string; bucket: string; key: string } & (
  | { direction: 'upload'; file: SourceFile; acl: Acl }
  | { direction: 'download'; listedVersion?: ObjectVersion }
)

export type Transfer = Progress & {
  id: string
  request: TransferRequest
  status: 'queued' | 'running' | 'succeeded' | 'failed' | 'cancelled'
  bytesPerSecond?: number
  error?: NoriaError
  downloadedFile?: DownloadedFile
}

/** The transfers started in the app. They outlive the screen that started them. */
export type TransferQueue = {
  /** Returns the same array until a listener has been notified. */
  getTransfers(): Transfer[]
  addListener(listener: () => void): Unsubscribe
  /** Resolves with the final state, also after a failure. */
  addTransfer(request: TransferRequest): Promise<Transfer>
  /** Resolves with undefined unless the transfer had failed or been cancelled. */
  retryTransfer(id: string): Promise<Transfer | undefined>
  cancelTransfer(id: string): void
  /** Removes the finished transfers that `predicate` selects, and the files kept for a retry. */
  removeTransfers(predicate: (transfer: Transfer) => boolean): Promise<void>
}

type QueueEntry = {
  transfer: Transfer
  controller: AbortController
  checkpoint: DownloadCheckpoint
}

export function isActiveTransfer({ status }: Transfer): boolean {
  return status === 'queued' || status === 'running'
}

export function isRetryableTransfer({ status }: Transfer): boolean {
  return status === 'failed' || status === 'cancelled'
}

export function createTransferQueue(
  runOperation: OperationRunner,
  resources: TransferResources,
): TransferQueue {
  const entries = new Map<string, QueueEntry>()
  const runningTransfers = new Semaphore(resources.budget.limits.maxRequests)
  const events = mitt<{ change: undefined }>()
  let snapshot: Transfer[] = []

  function publishSnapshot(): void {
    snapshot = Array.from(entries.values(), (entry) => entry.transfer)
    events.emit('change')
  }

  const publishProgress = throttleCalls(PROGRESS_INTERVAL_MS, publishSnapshot)

  function updateTransfer(entry: QueueEntry, changes: Partial<Transfer>): void {
    entry.transfer = { ...entry.transfer, ...changes }
    if (changes.status) publishSnapshot()
    else publishProgress()
  }

  async function deleteRetryFiles({
    transfer: { request },
    checkpoint,
  }: QueueEntry): Promise<void> {
    if (request.direction === 'upload') await Promise.allSettled([request.file.deleteCopy?.()])
    else await clearCheckpoint(resources, checkpoint)
  }

  async function runEntry(entry: QueueEntry): Promise<DownloadedFile | undefined> {
    const { request } = entry.transfer
    const measureSpeed = createSpeedMeter()
    const options = {
      endpointId: request.endpointId,
      signal: entry.controller.signal,
      onProgress(progress: Progress): void {
        updateTransfer(entry, {
          ...progress,
          bytesPerSecond: measureSpeed(progress.transferredBytes),
        })
      },
    }
    updateTransfer(entry, { status: 'running' })
    if (request.direction === 'download') {
      return runOperation('downloadFile', { ...request, checkpoint: entry.checkpoint }, options)
    }
    await runOperation('uploadFile', request, options)
    return undefined
  }

  async function startTransfer(
    id: string,
    request: TransferRequest,
    checkpoint: DownloadCheckpoint,
  ): Promise<Transfer> {
    const transfer: Transfer = { id, request, status: 'queued', transferredBytes: 0, totalBytes: 0 }
    const entry = { transfer, controller: new AbortController(), checkpoint }
    entries.set(id, entry)
    publishSnapshot()
    try {
      const { signal } = entry.controller
      const downloadedFile = await runWithPermit(runningTransfers, { signal }, () =>
        runEntry(entry),
      )
      await deleteRetryFiles(entry)
      updateTransfer(entry, { status: 'succeeded', downloadedFile })
    } catch (cause) {
      const error = toNoriaError(cause)
      updateTransfer(entry, { status: error.code === 'cancelled' ? 'cancelled' : 'failed', error })
    }
    return entry.transfer
  }

  return {
    getTransfers: () => snapshot,
    addListener(listener) {
      events.on('change', listener)
      return () => events.off('change', listener)
    },
    addTransfer: (request) => startTransfer(generateId(resources.crypto), request, {}),
    async retryTransfer(id) {
      const entry = entries.get(id)
      if (!entry || !isRetryableTransfer(entry.transfer)) return undefined
      return startTransfer(id, entry.transfer.request, entry.checkpoint)
    },
    cancelTransfer: (id) => entries.get(id)?.controller.abort(),
    async removeTransfers(predicate) {
      const removed = [...entries.values()].filter(
        ({ transfer }) => !isActiveTransfer(transfer) && predicate(transfer),
      )
      for (const { transfer } of removed) entries.delete(transfer.id)
      publishSnapshot()
      await Promise.all(removed.map(deleteRetryFiles))
    },
  }
}
