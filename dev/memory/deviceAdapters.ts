import type { AppStateAdapter, NetworkAdapter, Unsubscribe } from '@noria/core/adapters/deviceState'
import type { SecretsAdapter, KeyValueAdapter } from '@noria/core/adapters/storage'
import type { Telemetry, TelemetryEvent } from '@noria/core/adapters/telemetry'

type Flag = {
  getValue(): boolean
  setValue(value: boolean): void
  addListener(listener: (value: boolean) => void): Unsubscribe
}

function createFlag(initialValue: boolean): Flag {
  const listeners = new Set<(value: boolean) => void>()
  let currentValue = initialValue
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value
      for (const listener of listeners) listener(value)
    },
    addListener(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}

export function createMemoryNetwork(): NetworkAdapter & { setOffline(isOffline: boolean): void } {
  const { getValue, setValue, addListener } = createFlag(false)
  return { isOffline: async () => getValue(), setOffline: setValue, addListener }
}

export function createMemoryAppState(): AppStateAdapter & {
  setForeground(isForeground: boolean): void
} {
  const { getValue, setValue, addListener } = createFlag(true)
  return { isForeground: getValue, setForeground: setValue, addListener }
}

export function createMemoryStorage(items: Map<string, string> = new Map()): KeyValueAdapter {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  }
}

export function createMemorySecrets(secrets: Map<string, string> = new Map()): SecretsAdapter {
  return {
    getSecret: async (secretRef) => secrets.get(secretRef) ?? null,
    setSecret: async (secretRef, secret) => void secrets.set(secretRef, secret),
    deleteSecret: async (secretRef) => void secrets.delete(secretRef),
  }
}

export function createTelemetryRecorder(events: TelemetryEvent[] = []): Telemetry {
  return { sendEvent: (event) => void events.push(event) }
}
