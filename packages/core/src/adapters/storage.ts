/** Plain storage. `getItem` returns null only for a key that was never written. */
export interface KeyValueAdapter {
  getItem(key: string): Promise<string | null>
  /** Replaces the value atomically. */
  setItem(key: string, value: string): Promise<void>
}

/** The device's secure store. References contain only letters, digits, `.`, `-` and `_`. */
export interface SecretsAdapter {
  /** Returns null if there is no such secret, and rejects while the secure store is locked. */
  getSecret(secretRef: string): Promise<string | null>
  setSecret(secretRef: string, secret: string): Promise<void>
  deleteSecret(secretRef: string): Promise<void>
}
