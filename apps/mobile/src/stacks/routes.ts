import type { ObjectItem } from '@noria/core/s3/objectStore'
import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type BrowserRoutes = {
  Buckets: undefined
  /** `prefix` is empty or ends in "/". */
  Files: { bucket: string; prefix: string }
  FileDetails: { bucket: string; object: ObjectItem }
}

export type TabRoutes = {
  Endpoints: undefined
  Browser: NavigatorScreenParams<BrowserRoutes> | undefined
  Activity: undefined
  Settings: undefined
}

export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Editor: { endpointId?: string }
  Transfers: undefined
  ShortcutsGuide: undefined
  About: undefined
  Licenses: undefined
}

export type AppScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppRoutes, BrowserRoutes {}
  }
}
