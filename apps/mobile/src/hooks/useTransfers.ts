import type { Transfer, TransferRequest } from '@noria/core/operations/transferQueue'
import { useSyncExternalStore } from 'react'
import { useShowToast } from '../components/feedback/ToastHost'
import { pluralizeCount } from '../lib/format'
import { useDevice, useService } from './useService'

/** Renders again on every progress update. */
export function useTransfers(): Transfer[] {
  const { transfers } = useService()
  return useSyncExternalStore(transfers.addListener, transfers.getTransfers)
}

/** Renders again only when the queue becomes empty or stops being empty. */
export function useHasTransfers(): boolean {
  const { transfers } = useService()
  return useSyncExternalStore(transfers.addListener, () => transfers.getTransfers().length > 0)
}

type TransferActions = {
  startTransfers(requests: TransferRequest[]): Promise<void>
  retryTransfers(transfers: Transfer[]): Promise<void>
  /** Returns false if the share sheet could not open, as when the app is in the background. */
  shareDownloads(transfers: Transfer[]): Promise<boolean>
}

export function useTransferActions(): TransferActions {
  const { transfers: queue } = useService()
  const device = useDevice()
  const showToast = useShowToast()

  async function shareDownloads(transfers: Transfer[]): Promise<boolean> {
    const files = transfers.flatMap((transfer) => transfer.downloadedFile ?? [])
    try {
      if (files.length > 0) await device.shareFiles(files)
      return true
    } catch {
      showToast('Could not open the share sheet', 'danger')
      return false
    }
  }

  /** A batch leaves the queue only if all of it succeeded. Otherwise its results stay on view. */
  async function finishBatch(running: Promise<Transfer | undefined>[]): Promise<void> {
    const batch = (await Promise.all(running)).filter((transfer) => transfer !== undefined)
    const wasDelivered = await shareDownloads(batch)
    if (!wasDelivered || batch.some(({ status }) => status !== 'succeeded')) return
    const uploadCount = batch.filter(({ request }) => request.direction === 'upload').length
    if (uploadCount > 0) showToast(`Uploaded ${pluralizeCount(uploadCount, 'file')}`)
    // After the last retry of a batch, its earlier results have served their purpose too.
    const isQueueComplete = queue
      .getTransfers()
      .every(({ status, request }) => status === 'succeeded' && request.direction === 'upload')
    await queue.removeTransfers((transfer) => isQueueComplete || batch.includes(transfer))
  }

  return {
    startTransfers: (requests) => finishBatch(requests.map(queue.addTransfer)),
    retryTransfers: (transfers) => finishBatch(transfers.map(({ id }) => queue.retryTransfer(id))),
    shareDownloads,
  }
}
