import type { NetworkAdapter } from '@noria/core/adapters/deviceState'
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network'
import { appState } from './appState'

const OFFLINE_POLL_INTERVAL_MS = 3000

/** `isInternetReachable` is ignored, because a server on the local network needs no internet. */
function isOfflineState({ isConnected, type }: NetworkState): boolean {
  return isConnected === false && type !== NetworkStateType.UNKNOWN
}

export const network: NetworkAdapter = {
  isOffline: () => getNetworkStateAsync().then(isOfflineState, () => false),

  // Android can miss the return of the network, so the state is also queried while offline.
  addListener(listener) {
    let pollTimer: ReturnType<typeof setTimeout> | undefined
    let stateVersion = 0

    function publishState(isOffline: boolean): void {
      stateVersion++
      clearTimeout(pollTimer)
      if (isOffline) pollTimer = setTimeout(queryState, OFFLINE_POLL_INTERVAL_MS)
      listener(isOffline)
    }

    async function queryState(): Promise<void> {
      const queriedVersion = stateVersion
      const isOffline = await network.isOffline()
      if (queriedVersion === stateVersion) publishState(isOffline)
    }

    const subscription = addNetworkStateListener((state) => publishState(isOfflineState(state)))
    const removeAppStateListener = appState.addListener(queryState)
    void queryState()
    return () => {
      stateVersion++
      clearTimeout(pollTimer)
      subscription.remove()
      removeAppStateListener()
    }
  },
}
