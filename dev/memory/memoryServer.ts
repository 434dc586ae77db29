import type { CryptoPrimitives } from '@noria/core/adapters/crypto'
import type { NetworkAdapter } from '@noria/core/adapters/deviceState'
import { rejectOnAbort, throwIfAborted } from '@noria/core/lib/abort'
import { NoriaError } from '@noria/core/lib/error'
import type { ErrorCode } from '@noria/core/lib/errorMessages'
import type { Connection, StoreCall, StoreFactory } from '@noria/core/s3/objectStore'
import { buildObjectUrl } from '@noria/core/s3/request'
import { DEMO_LIMITED_BUCKET, DEMO_LIMITED_LOGIN, DEMO_LOGIN } from '../testLogins'
import { createMemoryCalls, type FileBytes, type StoreCalls } from './objectStore'
import type { StoreData } from './storeData'

/** Applies to the calls that match `method` and `key`, or to all if those are absent. */
export type StoreFault = {
  method?: keyof StoreCalls
  key?: string
  delayMs?: number
  /** `timeout` is thrown only after the connection's timeout has passed. */
  errorCode?: ErrorCode
}

export type MemoryServer = {
  data: StoreData
  openStore: StoreFactory
  setFault(fault: StoreFault | undefined): void
}

type AnyCall = StoreCall & { bucket?: string; key?: string }

function waitForMs(durationMs: number, signal: AbortSignal | undefined): Promise<void> {
  return rejectOnAbort(new Promise((resolve) => setTimeout(resolve, durationMs)), signal)
}

function authorizeCall({ accessKeyId, secretKey }: Connection, call: AnyCall): void {
  const login = [DEMO_LOGIN, DEMO_LIMITED_LOGIN].find(
    (candidate) => candidate.accessKeyId === accessKeyId,
  )
  if (login?.secretKey !== secretKey) throw new NoriaError('credentials_rejected')
  if (login === DEMO_LIMITED_LOGIN && call.bucket !== DEMO_LIMITED_BUCKET)
    throw new NoriaError('access_denied')
}

/** The in-memory store, behind the demo logins and an optional injected fault. */
export function createMemoryServer(adapters: {
  files: FileBytes
  crypto: CryptoPrimitives
  network: NetworkAdapter
}): MemoryServer {
  const data: StoreData = { buckets: new Map(), uploads: new Map() }
  const calls = createMemoryCalls(data, adapters.files)
  let currentFault: StoreFault | undefined

  async function applyFault(connection: Connection, method: string, call: AnyCall): Promise<void> {
    const fault = currentFault
    if (
      !fault ||
      (fault.method && fault.method !== method) ||
      (fault.key && fault.key !== call.key)
    )
      return
    if (fault.delayMs) await waitForMs(fault.delayMs, call.signal)
    if (fault.errorCode === 'timeout') await waitForMs(connection.timeoutSec * 1000, call.signal)
    if (fault.errorCode) throw new NoriaError(fault.errorCode)
  }

  function guardCalls(connection: Connection): StoreCalls {
    const guardedCalls = Object.entries(calls).map(([method, runCall]) => [
      method,
      async (call: AnyCall): Promise<unknown> => {
        throwIfAborted(call.signal)
        if (await adapters.network.isOffline()) throw new NoriaError('no_connection')
        await applyFault(connection, method, call)
        authorizeCall(connection, call)
        return runCall(call as never)
      },
    ])
    return Object.fromEntries(guardedCalls)
  }

  return {
    data,
    openStore: (connection) => ({
      ...guardCalls(connection),
      getObjectUrl: (call) => buildObjectUrl(call, connection, adapters.crypto),
    }),
    setFault(fault) {
      currentFault = fault
    },
  }
}
