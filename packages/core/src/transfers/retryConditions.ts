import type { Unsubscribe } from '../adapters/deviceState'
import type { Platform } from '../adapters/platform'
import { rejectOnAbort } from '../lib/abort'

type DeviceState = Pick<Platform, 'appState' | 'network'>

async function waitForEvent(
  signal: AbortSignal,
  subscribe: (resolve: () => void) => Unsubscribe,
): Promise<void> {
  let unsubscribe: Unsubscribe | undefined
  const event = new Promise<void>((resolve) => {
    unsubscribe = subscribe(resolve)
  })
  await rejectOnAbort(event, signal).finally(unsubscribe)
}

/**
 * Waits for the foreground and, for at most `timeoutMs`, a connection. Otherwise a locked screen or
 * a tunnel would use up both retries at once.
 */
export async function waitForRetryConditions(
  { appState, network }: DeviceState,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<void> {
  await waitForEvent(signal, (resolve) => {
    function handleAppState(isForeground: boolean): void {
      if (isForeground) resolve()
    }
    handleAppState(appState.isForeground())
    return appState.addListener(handleAppState)
  })

  await waitForEvent(signal, (resolve) => {
    function handleNetworkState(isOffline: boolean): void {
      if (!isOffline) resolve()
    }
    const timer = setTimeout(resolve, timeoutMs)
    const removeListener = network.addListener(handleNetworkState)
    void network.isOffline().then(handleNetworkState)
    return () => {
      clearTimeout(timer)
      removeListener()
    }
  })
}
