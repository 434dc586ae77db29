import type { StoreFactory } from '../s3/objectStore'
import type { CryptoPrimitives } from './crypto'
import type { AppStateAdapter, NetworkAdapter } from './deviceState'
import type { FileSystemAdapter } from './fileSystem'
import type { SecretsAdapter, KeyValueAdapter } from './storage'
import type { Telemetry } from './telemetry'

/** Limits on all transfers together. Each byte limit must be at least one upload part. */
export type TransferLimits = {
  /** Concurrent requests that carry file bytes. Other requests are not counted and never wait. */
  maxRequests: number
  /** Upload body bytes in flight. */
  maxBodyBytes: number
  /** Temporary disk space for sliced parts, and for ranges that are not yet appended. */
  maxStagedBytes: number
}

/** Everything that an entry point hands to `createService`. */
export type Platform = {
  appState: AppStateAdapter
  crypto: CryptoPrimitives
  fileSystem: FileSystemAdapter
  network: NetworkAdapter
  openStore: StoreFactory
  secrets: SecretsAdapter
  storage: KeyValueAdapter
  telemetry: Telemetry
  transferLimits: TransferLimits
}
