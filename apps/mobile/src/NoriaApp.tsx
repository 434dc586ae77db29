import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { SWRConfig, type SWRConfiguration } from 'swr'
import { CrashScreen } from './components/feedback/CrashScreen'
import { ToastHost } from './components/feedback/ToastHost'
import { SheetHost } from './components/sheets/SheetHost'
import { useAppearanceColors } from './hooks/useAppearanceColors'
import { useKeepAwakeDuringTransfers } from './hooks/useKeepAwakeDuringTransfers'
import { OfflineProvider } from './hooks/useOffline'
import { useRecordSync, useSettings } from './hooks/useRecords'
import { type AppDependencies, DependenciesContext } from './hooks/useService'
import { AppNavigator } from './stacks/AppNavigator'
import { ColorsContext } from './styles/theme'
import { FONT_ASSETS } from './styles/typography'

// A request is repeated only when the user asks, or when an operation has changed its result.
const SWR_CONFIG: SWRConfiguration = {
  dedupingInterval: 0,
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  shouldRetryOnError: false,
}

function ThemedApp(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  const { data: settings, error: settingsError } = useSettings()
  const colors = useAppearanceColors(settings?.appearance ?? 'system')
  useRecordSync()
  useKeepAwakeDuringTransfers()

  // The splash screen stays until something is rendered.
  const isReady = (areFontsLoaded || fontError) && (settings || settingsError)
  if (!isReady) return null
  return (
    <ColorsContext value={colors}>
      <StatusBar style={colors.isDark ? 'light' : 'dark'} />
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <ToastHost>
                <SheetHost>
                  <AppNavigator />
                </SheetHost>
              </ToastHost>
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ColorsContext>
  )
}

export function NoriaApp(dependencies: AppDependencies): ReactElement {
  return (
    <DependenciesContext value={dependencies}>
      <SWRConfig value={SWR_CONFIG}>
        <OfflineProvider>
          <ThemedApp />
        </OfflineProvider>
      </SWRConfig>
    </DependenciesContext>
  )
}
