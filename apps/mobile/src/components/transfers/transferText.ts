import { getBaseName } from '@noria/core/lib/fileNames'
import { isActiveTransfer, type Transfer } from '@noria/core/operations/transferQueue'
import prettyBytes from 'pretty-bytes'
import { pluralizeCount, joinDetails } from '../../lib/format'

const ACTIVE_VERBS = { upload: 'Uploading', download: 'Downloading' }
const FINISHED_VERBS = { upload: 'Uploaded', download: 'Downloaded' }

export function getProgressRatio({ status, transferredBytes, totalBytes }: Transfer): number {
  if (status === 'queued') return 0
  if (status !== 'running') return 1
  return totalBytes > 0 ? Math.min(transferredBytes / totalBytes, 1) : 0
}

function formatSpeed(transfers: Transfer[]): string | undefined {
  const bytesPerSecond = transfers
    .filter(isActiveTransfer)
    .reduce((sum, transfer) => sum + (transfer.bytesPerSecond ?? 0), 0)
  return bytesPerSecond > 0 ? `${prettyBytes(bytesPerSecond)}/s` : undefined
}

export function describeTransfer(transfer: Transfer): string {
  const { status, request, transferredBytes, totalBytes } = transfer
  if (status === 'queued') return 'Waiting'
  if (status === 'cancelled') return 'Cancelled'
  if (status === 'failed') return 'Failed'
  if (status === 'succeeded')
    return joinDetails(FINISHED_VERBS[request.direction], prettyBytes(totalBytes))
  if (totalBytes === 0) return 'Starting'
  return joinDetails(
    `${prettyBytes(transferredBytes)} of ${prettyBytes(totalBytes)}`,
    formatSpeed([transfer]),
  )
}

/** For example "3 of 30 done · 1 failed · 12 MB/s". */
export function summarizeTransfers(transfers: Transfer[]): string {
  const countStatus = (expected: Transfer['status']): number =>
    transfers.filter(({ status }) => status === expected).length
  return joinDetails(
    `${countStatus('succeeded')} of ${transfers.length} done`,
    countStatus('failed') > 0 && `${countStatus('failed')} failed`,
    countStatus('cancelled') > 0 && `${countStatus('cancelled')} cancelled`,
    formatSpeed(transfers),
  )
}

export function describeQueue(transfers: Transfer[]): { title: string; detail: string } {
  const active = transfers.find(isActiveTransfer)
  const verb = active ? `${ACTIVE_VERBS[active.request.direction]} ` : ''
  const [first] = transfers
  if (!first || transfers.length > 1)
    return {
      title: verb + pluralizeCount(transfers.length, 'file'),
      detail: summarizeTransfers(transfers),
    }
  return {
    title: verb + getBaseName(first.request.key),
    detail: first.error?.message ?? describeTransfer(first),
  }
}
