import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'

import { UnderDockContext } from '@/components/common/Frame'
import { guardScreen } from '@/components/common/CrashGuard'
import { Dock } from '@/components/navigation/Dock'
import type { TabRoutes } from '@/types/navigation'
import { lazyExport } from '@/components/common/lazyExport'

import { MeasureScreen } from './screens/MeasureScreen'

const Tabs = createBottomTabNavigator<TabRoutes>()

const Trends = lazyExport(
  'TrendsScreen',
  () => import('./screens/historyScreens'),
)
const Tools = lazyExport(
  'ToolsScreen',
  () => import('./screens/historyScreens'),
)
const Profile = lazyExport(
  'ProfileScreen',
  () => import('./screens/settingsScreens'),
)

export function HomeTabs(): ReactNode {
  return (
    <UnderDockContext value>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={guardScreen}
        tabBar={(props) => <Dock {...props} />}
      >
        <Tabs.Screen name="Measure" component={MeasureScreen} />
        <Tabs.Screen name="Trends" component={Trends} />
        <Tabs.Screen name="Tools" component={Tools} />
        <Tabs.Screen name="Profile" component={Profile} />
      </Tabs.Navigator>
    </UnderDockContext>
  )
}
