export type Unsubscribe = () => void

export interface NetworkAdapter {
  /** Queries the current state. An unknown state counts as online. Never rejects. */
  isOffline(): Promise<boolean>
  addListener(listener: (isOffline: boolean) => void): Unsubscribe
}

export interface AppStateAdapter {
  isForeground(): boolean
  addListener(listener: (isForeground: boolean) => void): Unsubscribe
}
