import type { Platform } from '@noria/core/adapters/platform'
import { createTelemetrySender } from '@noria/core/operations/telemetrySender'
import { createS3StoreFactory } from '@noria/core/s3/client'
import Constants from 'expo-constants'
import { Platform as NativePlatform } from 'react-native'
import { appState } from './appState'
import { crypto } from './crypto'
import { fileSystem } from './fileSystem'
import { http } from './http'
import { network } from './network'
import { secrets } from './secrets'
import { createStorage } from './storage'
import { ANDROID_TRANSFER_LIMITS, IOS_TRANSFER_LIMITS } from './transferLimits'

export function createPhonePlatform(): Platform {
  return {
    appState,
    crypto,
    fileSystem,
    network,
    openStore: createS3StoreFactory({ http, crypto, network }),
    secrets,
    storage: createStorage(),
    telemetry: createTelemetrySender(http, Constants.expoConfig?.extra?.telemetryUrl),
    transferLimits: NativePlatform.OS === 'ios' ? IOS_TRANSFER_LIMITS : ANDROID_TRANSFER_LIMITS,
  }
}
