import type { TelemetryEvent } from '@noria/core/adapters/telemetry'
import { createTelemetrySender } from '@noria/core/operations/telemetrySender'
import { createS3StoreFactory } from '@noria/core/s3/client'
import { createService, type Service } from '@noria/core/service'
import { appState } from '@noria/mobile/src/adapters/appState'
import { network } from '@noria/mobile/src/adapters/network'
import { createStorage } from '@noria/mobile/src/adapters/storage'
import { ANDROID_TRANSFER_LIMITS } from '@noria/mobile/src/adapters/transferLimits'
import type { Device } from '@noria/mobile/src/device'
import { createTelemetryRecorder } from '../memory/deviceAdapters'
import { createMemoryMailbox, type MemoryMailbox } from '../memory/mailbox'
import { createMemoryServer, type MemoryServer } from '../memory/memoryServer'
import { DEMO_URL } from '../testLogins'
import { browserCrypto } from './crypto'
import { addDemoBuckets } from './demoData'
import { createBrowserDevice } from './device'
import { type BlobFileSystem, createBlobFileSystem } from './fileSystem'
import { createRelayHttp, createRelaySecrets } from './relayClient'

export type DevEnvironment = {
  service: Service
  device: Device
  mailbox: MemoryMailbox
  demoServer: MemoryServer
  fileSystem: BlobFileSystem
  telemetryEvents: TelemetryEvent[]
}

/** Telemetry is recorded in memory, unless `telemetryUrl` names a collector for the real sender. */
export function createDevEnvironment(
  relayUrl: string,
  telemetryUrl: string | null,
): DevEnvironment {
  const fileSystem = createBlobFileSystem()
  const http = createRelayHttp(relayUrl, fileSystem)
  const openS3Store = createS3StoreFactory({ http, crypto: browserCrypto, network })
  const demoServer = createMemoryServer({ files: fileSystem, crypto: browserCrypto, network })
  addDemoBuckets(demoServer.data)
  const telemetryEvents: TelemetryEvent[] = []

  const service = createService({
    appState,
    crypto: browserCrypto,
    fileSystem,
    network,
    openStore: (connection) =>
      connection.url === DEMO_URL ? demoServer.openStore(connection) : openS3Store(connection),
    secrets: createRelaySecrets(relayUrl),
    storage: createStorage(),
    telemetry: telemetryUrl
      ? createTelemetrySender(http, telemetryUrl)
      : createTelemetryRecorder(telemetryEvents),
    // Like OkHttp, a browser runs only a few requests per host.
    transferLimits: ANDROID_TRANSFER_LIMITS,
  })
  const device = createBrowserDevice(fileSystem, network)
  return {
    service,
    device,
    mailbox: createMemoryMailbox(),
    demoServer,
    fileSystem,
    telemetryEvents,
  }
}
