// React Native's AbortSignal has no `reason` or `throwIfAborted`, so these use only the abort event.
import type { Semaphore } from 'async-mutex'
import { NoriaError } from './error'

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new NoriaError('cancelled')
}

/** Calls `listener` on abort, immediately if that has happened. Returns a function that removes it. */
export function addAbortListener(
  signal: AbortSignal | undefined,
  listener: () => void,
): () => void {
  if (signal?.aborted) listener()
  signal?.addEventListener('abort', listener)
  return () => signal?.removeEventListener('abort', listener)
}

/** Rejects with `cancelled` on abort, even if `promise` never settles. */
export function rejectOnAbort<T>(promise: Promise<T>, signal: AbortSignal | undefined): Promise<T> {
  return new Promise((resolve, reject) => {
    const removeListener = addAbortListener(signal, () => reject(new NoriaError('cancelled')))
    promise.then(resolve, reject).finally(removeListener)
  })
}

/** Waits for `cleanup`, but for at most `gracePeriodMs` after an abort. It then runs on unobserved. */
export async function waitWithGracePeriod(
  cleanup: Promise<unknown>,
  signal: AbortSignal | undefined,
  gracePeriodMs: number,
): Promise<void> {
  const gracePeriod = new AbortController()
  let timer: ReturnType<typeof setTimeout> | undefined
  const removeListener = addAbortListener(signal, () => {
    timer = setTimeout(() => gracePeriod.abort(), gracePeriodMs)
  })
  await Promise.allSettled([rejectOnAbort(cleanup, gracePeriod.signal)])
  clearTimeout(timer)
  removeListener()
}

/** Runs `task` with a controller of its own, which also aborts when `parentSignal` does. */
export async function runWithChildController<T>(
  parentSignal: AbortSignal | undefined,
  task: (controller: AbortController) => Promise<T>,
): Promise<T> {
  const controller = new AbortController()
  const removeListener = addAbortListener(parentSignal, () => controller.abort())
  try {
    return await task(controller)
  } finally {
    removeListener()
  }
}

export type PermitOptions = { signal: AbortSignal | undefined; weight?: number; priority?: number }

/** Like `semaphore.runExclusive`, but an abort ends the wait for a permit immediately. */
export async function runWithPermit<T>(
  semaphore: Semaphore,
  { signal, weight = 1, priority = 0 }: PermitOptions,
  task: () => Promise<T>,
): Promise<T> {
  const acquisition = semaphore.acquire(Math.max(weight, 1), priority)
  try {
    await rejectOnAbort(acquisition, signal)
    return await task()
  } finally {
    void acquisition.then(([, release]) => release())
  }
}
