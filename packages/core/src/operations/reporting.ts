import mitt from 'mitt'
import type { Unsubscribe } from '../adapters/deviceState'
import type { Platform } from '../adapters/platform'
import type { NoriaError } from '../lib/error'
import { generateId } from '../lib/id'
import { trimPastedText } from '../lib/pastedText'
import {
  type ActivityAction,
  type ActivityEntry,
  type ActivityStore,
  isActivityAction,
  type OperationSource,
} from '../records/activity'
import type { SettingsStore } from '../records/settings'
import type { OperationName } from './registry'

/** Fits any valid bucket and key. Refused input may be far longer. */
const MAX_TARGET_LENGTH = 1280

export type OperationOutcome = {
  name: OperationName
  /** As passed in, so possibly invalid. */
  input: { bucket?: unknown; key?: unknown; prefix?: unknown }
  endpointId: string
  endpointName?: string
  source: OperationSource
  startedAt: number
  result?: unknown
  error?: NoriaError
}

/** Emitted after a failure too, because a failed operation may still have changed the server. */
export type OperationEvent = {
  action: ActivityAction
  endpointId: string
  bucket: string
  key: string
}

export type OutcomeReporter = {
  /** Resolves once the Activity entry is stored. Never rejects. */
  reportOutcome(outcome: OperationOutcome): Promise<void>
  addOperationListener(listener: (event: OperationEvent) => void): Unsubscribe
}

function toText(value: unknown): string {
  return typeof value === 'string' ? value : ''
}

function buildEvent(
  action: ActivityAction,
  { endpointId, input, result }: OperationOutcome,
): OperationEvent {
  const writtenKey = action === 'uploadFile' ? result : undefined
  const key = toText(writtenKey ?? input.key ?? input.prefix)
  return { action, endpointId, bucket: trimPastedText(toText(input.bucket)), key }
}

function buildEntry(id: string, event: OperationEvent, outcome: OperationOutcome): ActivityEntry {
  const { error } = outcome
  const fallbackName =
    error?.code === 'endpoint_not_found' ? 'Deleted endpoint' : 'Unknown endpoint'
  return {
    id,
    at: new Date().toISOString(),
    source: outcome.source,
    action: event.action,
    endpointId: event.endpointId,
    endpointName: outcome.endpointName ?? fallbackName,
    target: [event.bucket, event.key].filter(Boolean).join('/').slice(0, MAX_TARGET_LENGTH),
    result: error ? 'error' : 'success',
    errorCode: error?.code,
    errorMessage: error?.message,
    errorHint: error?.hint,
    durationMs: Date.now() - outcome.startedAt,
  }
}

export function createOutcomeReporter(
  { crypto, telemetry }: Pick<Platform, 'crypto' | 'telemetry'>,
  activity: ActivityStore,
  settings: SettingsStore,
): OutcomeReporter {
  const events = mitt<{ operation: OperationEvent }>()

  /** Sends nothing if the settings cannot be read, because the user may have opted out. */
  async function sendTelemetry(
    { action, result }: ActivityEntry,
    error: NoriaError | undefined,
  ): Promise<void> {
    const { telemetryEnabled, installId } = await settings.getSettings()
    if (telemetryEnabled)
      telemetry.sendEvent({ installId, action, result, errorCode: error?.code ?? null })
  }

  async function notifyListeners(event: OperationEvent): Promise<void> {
    events.emit('operation', event)
  }

  return {
    async reportOutcome(outcome) {
      if (!isActivityAction(outcome.name)) return
      const event = buildEvent(outcome.name, outcome)
      const entry = buildEntry(generateId(crypto), event, outcome)
      // The server has already acted, so a failure to report must not change the result.
      await Promise.allSettled([
        activity.addEntry(entry),
        sendTelemetry(entry, outcome.error),
        notifyListeners(event),
      ])
    },
    addOperationListener(listener) {
      events.on('operation', listener)
      return () => events.off('operation', listener)
    },
  }
}
