import type { SecretsAdapter } from '@noria/core/adapters/storage'
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store'

// Automations run while the phone is locked, when the default class cannot be read.
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secrets: SecretsAdapter = {
  getSecret: (secretRef) => getItemAsync(secretRef, KEYCHAIN_OPTIONS),
  setSecret: (secretRef, secret) => setItemAsync(secretRef, secret, KEYCHAIN_OPTIONS),
  deleteSecret: (secretRef) => deleteItemAsync(secretRef, KEYCHAIN_OPTIONS),
}
