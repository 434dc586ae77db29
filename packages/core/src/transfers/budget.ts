import { Semaphore } from 'async-mutex'
import type { TransferLimits } from '../adapters/platform'
import { runWithPermit } from '../lib/abort'

/** Native file calls share one queue, so more concurrency only delays the first part. */
const STAGING_CONCURRENCY = 2

export type BudgetClaim = {
  signal: AbortSignal | undefined
  /** The size of this part or range. */
  byteCount: number
  /** The size of the whole transfer. Smaller transfers go first, and equal ones in order. */
  transferSize: number
}

type Reserve = <T>(claim: BudgetClaim, task: () => Promise<T>) => Promise<T>

/** Each function holds its resource while `task` runs. Disk space is always reserved first. */
export type TransferBudget = {
  limits: TransferLimits
  reserveDiskSpace: Reserve
  reserveStaging: Reserve
  reserveUpload: Reserve
  reserveRequest: Reserve
}

function createReserve(capacity: number, unit: 'tasks' | 'bytes'): Reserve {
  const semaphore = new Semaphore(capacity)
  return ({ signal, byteCount, transferSize }, task) => {
    const weight = unit === 'bytes' ? byteCount : 1
    return runWithPermit(semaphore, { signal, weight, priority: -transferSize }, task)
  }
}

export function createTransferBudget(limits: TransferLimits): TransferBudget {
  const reserveRequest = createReserve(limits.maxRequests, 'tasks')
  const reserveBody = createReserve(limits.maxBodyBytes, 'bytes')
  return {
    limits,
    reserveDiskSpace: createReserve(limits.maxStagedBytes, 'bytes'),
    reserveStaging: createReserve(STAGING_CONCURRENCY, 'tasks'),
    reserveUpload: (claim, task) => reserveBody(claim, () => reserveRequest(claim, task)),
    reserveRequest,
  }
}
