import { setMaxListeners } from 'node:events'
import type { Platform } from '@noria/core/adapters/platform'
import { createS3StoreFactory } from '@noria/core/s3/client'
import { IOS_TRANSFER_LIMITS } from '@noria/mobile/src/adapters/transferLimits'
import {
  createMemoryAppState,
  createMemoryNetwork,
  createMemorySecrets,
  createMemoryStorage,
  createTelemetryRecorder,
} from '../memory/deviceAdapters'
import { nodeCrypto } from './crypto'
import { createNodeFileSystem } from './fileSystem'
import { createNodeHttp } from './http'

// Every range of a download listens to one abort signal, and Node warns above 10 listeners.
setMaxListeners(256)

/** The real S3 client on Node's sockets and files, with records in memory and the iOS limits. */
export function createNodePlatform(
  temporaryDirectory: string,
  overrides: Partial<Platform> = {},
): Platform {
  const network = overrides.network ?? createMemoryNetwork()
  return {
    appState: createMemoryAppState(),
    crypto: nodeCrypto,
    fileSystem: createNodeFileSystem(temporaryDirectory),
    network,
    openStore: createS3StoreFactory({ http: createNodeHttp(), crypto: nodeCrypto, network }),
    secrets: createMemorySecrets(),
    storage: createMemoryStorage(),
    telemetry: createTelemetryRecorder(),
    transferLimits: IOS_TRANSFER_LIMITS,
    ...overrides,
  }
}
