import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { type ReactElement, useMemo } from 'react'
import { EditorScreen } from '../screens/editor/EditorScreen'
import { AboutScreen } from '../screens/settings/AboutScreen'
import { LicensesScreen } from '../screens/settings/LicensesScreen'
import { ShortcutsGuideScreen } from '../screens/settings/ShortcutsGuideScreen'
import { TransfersScreen } from '../screens/transfers/TransfersScreen'
import { useColors } from '../styles/theme'
import type { AppRoutes } from './routes'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator<AppRoutes>()

export function AppNavigator(): ReactElement {
  const colors = useColors()
  const theme = useMemo(() => {
    const baseTheme = colors.isDark ? DarkTheme : DefaultTheme
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas } }
  }, [colors])

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Transfers" component={TransfersScreen} />
        <Stack.Screen name="ShortcutsGuide" component={ShortcutsGuideScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
