import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '../components/controls/Text'
import { Touchable } from '../components/controls/Touchable'
import {
  ActivityIcon,
  DirectoryIcon,
  type Icon,
  ServerIcon,
  SettingsIcon,
} from '../components/icons'
import { Dock, DockFade, PillBar } from '../components/layout/PillBar'
import { TransferBar } from '../components/transfers/TransferBar'
import { getTint } from '../styles/colors'
import { MAX_BAR_FONT_SCALE, PILL_BAR_HEIGHT } from '../styles/metrics'
import { createStylesHook, useColors } from '../styles/theme'
import type { TabRoutes } from './routes'

const TAB_ICONS: Record<keyof TabRoutes, Icon> = {
  Endpoints: ServerIcon,
  Browser: DirectoryIcon,
  Activity: ActivityIcon,
  Settings: SettingsIcon,
}

function TabButtons({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  return (
    <PillBar role="tablist">
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index
        const tone = isSelected ? 'accent' : 'muted'
        const TabIcon = TAB_ICONS[name as keyof TabRoutes]

        function selectTab(): void {
          // A stack inside the selected tab responds to this event by returning to its first screen.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
          if (!isSelected) navigation.navigate(name)
        }

        return (
          <Touchable
            key={key}
            role="tab"

            label={name}
            aria-selected={isSelected}
            onPress={selectTab}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <TabIcon size={20} color={colors[tone]} />
            <Text
              variant="tab"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {name}
            </Text>
          </Touchable>
        )
      })}
    </PillBar>
  )
}

export function TabDock(props: BottomTabBarProps): ReactElement {
  const styles = useStyles()
  const focusedKey = props.state.routes[props.state.index]?.key ?? ''
  // A screen sets this option to put a bar of its own where the tabs are.
  const areTabsHidden = props.descriptors[focusedKey]?.options.tabBarStyle !== undefined
  return (
    <>
      {!areTabsHidden && <DockFade />}
      <Dock>
        <TransferBar />
        {areTabsHidden ? <View style={styles.spacer} /> : <TabButtons {...props} />}
      </Dock>
    </>
  )
}

const useStyles = createStylesHook((colors) => ({
  tab: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 24,
  },
  selectedTab: { backgroundColor: getTint(colors.accent) },
  spacer: { marginTop: PILL_BAR_HEIGHT },
}))
