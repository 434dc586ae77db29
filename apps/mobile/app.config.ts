import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

// A name must not contain "&": prebuild would then leave app-intents/ out of the Xcode target.
const APP_IDENTITIES = {
  development: { name: 'Noria Dev', applicationId: 'app.noria.storage.dev' },
  production: { name: 'Noria', applicationId: 'app.noria.storage' },
}

const variantName = process.env.APP_VARIANT ?? 'development'
if (variantName !== 'development' && variantName !== 'production') {
  throw new Error(`APP_VARIANT must be "development" or "production", not "${variantName}"`)
}
const { name, applicationId } = APP_IDENTITIES[variantName]
const isProduction = variantName === 'production'

const telemetryUrl = process.env.TELEMETRY_URL?.trim() || undefined
if (telemetryUrl && !telemetryUrl.startsWith('https://'))
  throw new Error('TELEMETRY_URL must start with https://')

const REQUIRED_REASON_APIS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
}

/** Libraries and the project template ask for these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
]

const config: ExpoConfig = {
  name,
  slug: 'noria',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  extra: { telemetryUrl },
  experiments: { inlineModules: { watchedDirectories: ['app-intents'] } },
  ios: {
    bundleIdentifier: applicationId,
    deploymentTarget: '17.0',
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Noria connects to storage servers on your own network.',
      NSPhotoLibraryUsageDescription: 'Noria uploads the photos and videos that you choose.',
      NSPhotoLibraryAddUsageDescription:
        'Noria saves a downloaded photo or video when you ask it to.',
      // Shortcuts move to a new phone, so the endpoints that they name must move too.
      RCTAsyncStorageExcludeFromBackup: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
      NSPrivacyCollectedDataTypes: ['DeviceID', 'ProductInteraction', 'OtherDiagnosticData'].map(
        (dataType) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
        }),
      ),
    },
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#062b29',
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((permission) => `android.permission.${permission}`),
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-dev-client', { addGeneratedScheme: !isProduction }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 140,
        backgroundColor: '#f2f5f6',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0a0e11' },
      },
    ],
    ['react-native-quick-crypto', { sodiumEnabled: false }],
    './plugins/withNetworkSecurity.ts',
  ],
}

export default config
