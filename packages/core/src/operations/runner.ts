import type { Platform } from '../adapters/platform'
import { throwIfAborted } from '../lib/abort'
import { NoriaError, toNoriaError } from '../lib/error'
import type { OperationSource } from '../records/activity'
import type { EndpointDraft } from '../records/endpoint'
import type { EndpointStore } from '../records/endpointStore'
import { DEFAULT_TIMEOUT_SEC, type SettingsStore } from '../records/settings'
import { resolveProvider } from '../s3/providerLookup'
import type { TransferResources } from '../transfers/context'
import type { ProgressListener } from '../transfers/progress'
import { waitForRetryConditions } from '../transfers/retryConditions'
import type { OperationContext } from './definition'
import { createParentFileGuard } from './parentFileGuard'
import {
  type OperationInput,
  type OperationName,
  type OperationResult,
  OPERATIONS,
} from './registry'
import type { OperationOutcome } from './reporting'

export type RunOptions = {
  endpointId: string
  /** Values to use in place of the saved endpoint, for testing them before they are saved. */
  draft?: EndpointDraft
  source?: OperationSource
  signal?: AbortSignal
  onProgress?: ProgressListener
  /** Replaces a `cancelled` error with one that says why `signal` was aborted. */
  explainCancellation?: (error: NoriaError) => NoriaError
}

/** Validates, runs, times, logs and reports an operation. It rejects only with a `NoriaError`. */
export type OperationRunner = <Name extends OperationName>(
  name: Name,
  input: OperationInput<Name>,
  options: RunOptions,
) => Promise<OperationResult<Name>>

type RunnerDependencies = {
  platform: Platform
  resources: TransferResources
  endpoints: EndpointStore
  settings: SettingsStore
  reportOutcome: (outcome: OperationOutcome) => Promise<void>
}

export function createOperationRunner(dependencies: RunnerDependencies): OperationRunner {
  const { platform, resources, endpoints, settings, reportOutcome } = dependencies
  const assertNoParentFile = createParentFileGuard()

  async function createContext({
    endpointId,
    draft,
    source = 'app',
    signal,
    onProgress,
  }: RunOptions): Promise<OperationContext> {
    const endpoint = draft ?? (await endpoints.getEndpointWithSecret(endpointId))
    if (!endpoint.secretKey) throw new NoriaError('secret_missing')
    // Unreadable settings are reported in Settings, and must not stop an unattended upload.
    const { timeoutSec } = await settings
      .getSettings()
      .catch(() => ({ timeoutSec: DEFAULT_TIMEOUT_SEC }))
    return {
      ...resources,
      store: platform.openStore({ ...endpoint, timeoutSec }),
      provider: resolveProvider(endpoint),
      assertNoParentFile,
      endpoint,
      endpointId,
      source,
      signal,
      onProgress,
      async waitBeforeRetry(retrySignal) {
        if (source === 'app') await waitForRetryConditions(platform, timeoutSec * 1000, retrySignal)
      },
    }
  }

  return async function runOperation(name, input, options) {
    const { endpointId, draft, source = 'app', signal, explainCancellation } = options
    const outcome: OperationOutcome = { name, input, endpointId, source, startedAt: Date.now() }
    try {
      outcome.endpointName = (draft ?? (await endpoints.getEndpoint(endpointId))).name
      const runValidated = OPERATIONS[name](input)
      const context = await createContext(options)
      throwIfAborted(signal)
      const result = await runValidated(context)
      outcome.result = result
      return result
    } catch (cause) {
      const error = toNoriaError(cause)
      outcome.error = error.code === 'cancelled' ? (explainCancellation?.(error) ?? error) : error
      throw outcome.error
    } finally {
      await reportOutcome(outcome)
    }
  }
}
