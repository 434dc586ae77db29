import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { ActivityScreen } from '../screens/activity/ActivityScreen'
import { EndpointsScreen } from '../screens/endpoints/EndpointsScreen'
import { SettingsScreen } from '../screens/settings/SettingsScreen'
import { BrowserNavigator } from './BrowserNavigator'
import type { TabRoutes } from './routes'
import { TabDock } from './TabDock'

const Tabs = createBottomTabNavigator<TabRoutes>()

function renderTabDock(props: BottomTabBarProps): ReactElement {
  return <TabDock {...props} />
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabDock} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Endpoints" component={EndpointsScreen} />
      <Tabs.Screen name="Browser" component={BrowserNavigator} />
      <Tabs.Screen name="Activity" component={ActivityScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  )
}
