import * as z from 'zod'
import type { Platform } from '../adapters/platform'
import { generateId } from '../lib/id'
import { parseInput } from '../lib/parseInput'
import { createRecordStore, type RecordControls } from './recordStore'

const APPEARANCES = ['system', 'light', 'dark'] as const
export const DEFAULT_TIMEOUT_SEC = 30
export const MIN_TIMEOUT_SEC = 5
export const MAX_TIMEOUT_SEC = 120

const TIMEOUT_MESSAGE = `The timeout must be ${MIN_TIMEOUT_SEC} to ${MAX_TIMEOUT_SEC} whole seconds.`

const settingsSchema = z.object({
  telemetryEnabled: z.boolean(),
  appearance: z.enum(APPEARANCES),
  timeoutSec: z
    .int(TIMEOUT_MESSAGE)
    .min(MIN_TIMEOUT_SEC, TIMEOUT_MESSAGE)
    .max(MAX_TIMEOUT_SEC, TIMEOUT_MESSAGE),
  installId: z.string(),
  /** The endpoint that the Browser last showed. */
  browserEndpointId: z.string().optional(),
})

export type Appearance = (typeof APPEARANCES)[number]
export type Settings = z.infer<typeof settingsSchema>
type SettingsChanges = Partial<Omit<Settings, 'installId'>>

export type SettingsStore = RecordControls & {
  getSettings(): Promise<Settings>
  updateSettings(changes: SettingsChanges): Promise<void>
}

export function createSettingsStore({
  storage,
  crypto,
}: Pick<Platform, 'storage' | 'crypto'>): SettingsStore {
  const record = createRecordStore<Settings>({
    storage,
    key: 'noria.settings',
    schema: settingsSchema,
    createDefault: () => ({
      telemetryEnabled: true,
      appearance: 'system',
      timeoutSec: DEFAULT_TIMEOUT_SEC,
      installId: generateId(crypto),
    }),
    shouldPersistDefault: true,
  })

  return {
    ...record.controls,
    getSettings: record.readValue,
    updateSettings: (changes) =>
      record.updateValue((current) => parseInput(settingsSchema, { ...current, ...changes })),
  }
}
