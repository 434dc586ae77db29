import type { Platform } from './adapters/platform'
import { hasErrorCode } from './lib/error'
import { createOutcomeReporter, type OutcomeReporter } from './operations/reporting'
import { createOperationRunner, type OperationRunner } from './operations/runner'
import { createTransferQueue, type TransferQueue } from './operations/transferQueue'
import { generateUniqueKey } from './operations/uniqueKey'
import { type ActivityStore, createActivityStore } from './records/activity'
import { createEndpointStore, type EndpointStore } from './records/endpointStore'
import { createOpenUploadStore, type OpenUpload } from './records/openUploads'
import { createSettingsStore, type SettingsStore } from './records/settings'
import { createTransferBudget } from './transfers/budget'
import type { TransferResources } from './transfers/context'
import { createTemporaryFiles } from './transfers/temporaryFiles'

/** The one object that screens and the shortcut host share. */
export type Service = {
  endpoints: EndpointStore
  activity: ActivityStore
  settings: SettingsStore
  transfers: TransferQueue
  runOperation: OperationRunner
  addOperationListener: OutcomeReporter['addOperationListener']
  generateUniqueKey(prefix: string, fileName: string): string
  /** Removes the temporary files, secrets and multipart uploads that earlier launches left behind. */
  runStartupCleanup(): Promise<void>
}

export function createService(platform: Platform): Service {
  const endpoints = createEndpointStore(platform)
  const activity = createActivityStore(platform.storage)
  const settings = createSettingsStore(platform)
  const resources: TransferResources = {
    budget: createTransferBudget(platform.transferLimits),
    crypto: platform.crypto,
    fileSystem: platform.fileSystem,
    openUploads: createOpenUploadStore(platform.storage),
    temporaryFiles: createTemporaryFiles(platform),
  }
  const { reportOutcome, addOperationListener } = createOutcomeReporter(
    platform,
    activity,
    settings,
  )
  const runOperation = createOperationRunner({
    platform,
    resources,
    endpoints,
    settings,
    reportOutcome,
  })

  async function abortAbandonedUpload({ endpointId, ...upload }: OpenUpload): Promise<void> {
    try {
      await runOperation('abortOpenUpload', upload, { endpointId })
    } catch (error) {
      // After any other failure the record stays, and the next start tries again.
      if (hasErrorCode(error, 'endpoint_not_found', 'access_denied'))
        await resources.openUploads.removeUpload(upload.uploadId)
    }
  }

  async function abortAbandonedUploads(): Promise<void> {
    for (const upload of await resources.openUploads.listAbandonedUploads())
      await abortAbandonedUpload(upload)
  }

  return {
    endpoints,
    activity,
    settings,
    transfers: createTransferQueue(runOperation, resources),
    runOperation,
    addOperationListener,
    generateUniqueKey: (prefix, fileName) => generateUniqueKey(platform.crypto, prefix, fileName),
    async runStartupCleanup() {
      await Promise.allSettled([
        resources.temporaryFiles.deleteStaleFiles(),
        endpoints.deletePendingSecrets(),
        abortAbandonedUploads(),
      ])
    },
  }
}
