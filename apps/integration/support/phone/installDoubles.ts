// A Jest setup file: it replaces the native libraries, so that the real adapter files run in Node.
import { nativeBlobUtil } from './nativeBlobUtil'
import { addPhoneListener, phone } from './phoneState'

globalThis.self = globalThis

jest.mock('react-native', () => ({
  Platform: {
    get OS() {
      return phone.os
    },
  },
  AppState: {
    currentState: 'active',
    addEventListener: (_, listener) => addPhoneListener('appState', listener),
  },
  NativeEventEmitter: class {
    addListener = addPhoneListener
  },
  TurboModuleRegistry: { get: () => nativeBlobUtil, getEnforcing: () => nativeBlobUtil },
}))
jest.mock('react-native-quick-crypto', () => ({ ...require('node:crypto'), Buffer }))
jest.mock('expo/fetch', () => require('./expoFetch'))
jest.mock('expo-file-system', () => require('./expoFileSystem'))
jest.mock('expo', () => ({
  registerRootComponent: jest.fn(),
  requireOptionalNativeModule: jest.fn(),
}))
jest.mock('expo-constants', () => ({ expoConfig: {} }))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-keep-awake', () => ({}))
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }))
jest.mock('@react-native-clipboard/clipboard', () => ({}))

// The user always cancels the share sheet, which rejects by default.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share')
  }),
}))

jest.mock('expo-network', () => ({
  NetworkStateType: { UNKNOWN: 'UNKNOWN' },
  getNetworkStateAsync: async () => phone.networkState,
  addNetworkStateListener: (listener) => addPhoneListener('network', listener),
}))

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  async setItemAsync(key, value, { keychainAccessible = 'whenUnlocked' } = {}) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key')
    phone.keychain.set(key, { keychainAccessible, ...phone.keychain.get(key), value })
  },
  async getItemAsync(key) {
    const item = phone.keychain.get(key)
    if (item && phone.faults.lockedClasses?.includes(item.keychainAccessible))
      throw new Error('User interaction is not allowed.')
    return item?.value ?? null
  },
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
}))

jest.mock('@react-native-async-storage/async-storage', () => ({
  async getItem(key) {
    // One failed read makes the library forget the key.
    if (phone.faults.unreadableKeys?.includes(key) && phone.storage.delete(key))
      throw new Error('Failed to read storage file.')
    return phone.storage.get(key) ?? null
  },
  async multiSet(entries) {
    for (const [key, value] of entries) phone.storage.set(key, value)
  },
}))
