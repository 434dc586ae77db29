import type { AppStateAdapter } from '@noria/core/adapters/deviceState'
import { AppState } from 'react-native'

export const appState: AppStateAdapter = {
  isForeground: () => AppState.currentState !== 'background',
  addListener(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    )
    return () => subscription.remove()
  },
}
