import { Mutex } from 'async-mutex'
import mitt from 'mitt'
import * as z from 'zod'
import type { Unsubscribe } from '../adapters/deviceState'
import type { KeyValueAdapter } from '../adapters/storage'
import { NoriaError } from '../lib/error'

const FORMAT_VERSION = 1

type RecordOptions<T> = {
  storage: KeyValueAdapter
  key: string
  schema: z.ZodType<T>
  createDefault: () => T
  /** Writes the default on first read, for a default that must stay the same, such as a random id. */
  shouldPersistDefault?: boolean
}

export type RecordControls = {
  /** `listener` is called after each successful write. */
  addListener(listener: () => void): Unsubscribe
  /** Copies an unreadable record to another key, then starts a new one. Only a user asks for this. */
  archiveUnreadable(): Promise<void>
}

export type RecordStore<T> = {
  readValue(): Promise<T>
  /** Updates run one at a time. Nothing is written if `update` returns its argument. */
  updateValue(update: (current: T) => T): Promise<void>
  controls: RecordControls
}

/** One versioned JSON value. A failed read rejects, and is never cached or replaced by the default. */
export function createRecordStore<T>(options: RecordOptions<T>): RecordStore<T> {
  const { storage, key, createDefault } = options
  const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() })
  const mutex = new Mutex()
  const events = mitt<{ change: undefined }>()
  let cachedValue: T | undefined

  function parseValue(text: string): T | undefined {
    try {
      return options.schema.parse(envelopeSchema.parse(JSON.parse(text)).data)
    } catch {
      return undefined
    }
  }

  function readText(): Promise<string | null> {
    return storage.getItem(key).catch((cause: unknown) => {
      throw new NoriaError('record_unreadable', { cause })
    })
  }

  function writeText(targetKey: string, text: string): Promise<void> {
    return storage.setItem(targetKey, text).catch((cause: unknown) => {
      throw new NoriaError('record_write_failed', { cause })
    })
  }

  async function writeValue(data: T): Promise<void> {
    // A rejected write may still have been applied, so the next read must go to storage.
    cachedValue = undefined
    await writeText(key, JSON.stringify({ version: FORMAT_VERSION, data }))
    cachedValue = data
    events.emit('change')
  }

  async function loadValue(): Promise<T> {
    if (cachedValue !== undefined) return cachedValue
    const text = await readText()
    const value = text === null ? createDefault() : parseValue(text)
    if (value === undefined) throw new NoriaError('record_unreadable')
    if (text === null && options.shouldPersistDefault) await writeValue(value)
    cachedValue = value
    return value
  }

  async function archiveUnreadable(): Promise<void> {
    const text = await readText()
    if (text === null || parseValue(text) !== undefined) return
    await writeText(`${key}.unreadable.${Date.now()}`, text)
    await writeValue(createDefault())
  }

  return {
    readValue: () => mutex.runExclusive(loadValue),
    updateValue: (update) =>
      mutex.runExclusive(async () => {
        const current = await loadValue()
        const next = update(current)
        if (next !== current) await writeValue(next)
      }),
    controls: {
      addListener(listener) {
        events.on('change', listener)
        return () => events.off('change', listener)
      },
      archiveUnreadable: () => mutex.runExclusive(archiveUnreadable),
    },
  }
}
