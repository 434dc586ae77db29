import type { KeyValueAdapter } from '@noria/core/adapters/storage'
import AsyncStorage from '@react-native-async-storage/async-storage'

function listReplicaKeys(key: string): string[] {
  return [key, `${key}.copy`]
}

/**
 * After one failed read, AsyncStorage on iOS forgets the key and returns null from then on. Each
 * value is therefore stored twice, and a null that follows a failure counts as that failure.
 */
export function createStorage(): KeyValueAdapter {
  const readErrorByKey = new Map<string, unknown>()

  return {
    async getItem(key) {
      for (const replicaKey of listReplicaKeys(key)) {
        try {
          const value = await AsyncStorage.getItem(replicaKey)
          if (value !== null) return value
        } catch (error) {
          readErrorByKey.set(key, error)
        }
      }
      if (readErrorByKey.has(key)) throw readErrorByKey.get(key)
      return null
    },
    setItem: (key, value) =>
      AsyncStorage.multiSet(listReplicaKeys(key).map((replicaKey) => [replicaKey, value])),
  }
}
