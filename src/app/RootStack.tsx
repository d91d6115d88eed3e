import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { memo, type ReactNode } from 'react'

import { guardScreen } from '@/components/common/CrashGuard'
import type { StackRoutes } from '@/types/navigation'
import { lazyExport } from '@/components/common/lazyExport'

import { HomeTabs } from './HomeTabs'
import { OnboardingScreen } from './screens/OnboardingScreen'

const Stack = createNativeStackNavigator<StackRoutes>()

const About = lazyExport(
  'AboutScreen',
  () => import('./screens/settingsScreens'),
)
const Backup = lazyExport(
  'BackupScreen',
  () => import('./screens/settingsScreens'),
)
const Import = lazyExport(
  'ImportScreen',
  () => import('./screens/settingsScreens'),
)

const Paywall = lazyExport(
  'PaywallScreen',
  () => import('./screens/PaywallScreen'),
)
const Privacy = lazyExport(
  'PrivacyScreen',
  () => import('./screens/settingsScreens'),
)
const ProfileEditor = lazyExport(
  'ProfileEditorScreen',
  () => import('./screens/ProfileEditorScreen'),
)
const Report = lazyExport(
  'ReportScreen',
  () => import('./screens/ReportScreen'),
)
const ScaleHelp = lazyExport(
  'ScaleHelpScreen',
  () => import('./screens/scaleScreens'),
)
const ScaleSetup = lazyExport(
  'ScaleSetupScreen',
  () => import('./screens/scaleScreens'),
)
const ScaleSlot = lazyExport(
  'ScaleSlotScreen',
  () => import('./screens/scaleScreens'),
)

/** Without a profile the first group is gone, so the app opens on, or falls back to, Onboarding. */
export const RootStack = memo(function RootStack({
  onboarded,
}: {
  onboarded: boolean
}): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
    >
      {onboarded && (
        <>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="Report" component={Report} />
          <Stack.Screen name="ProfileEditor" component={ProfileEditor} />
          <Stack.Screen name="ScaleSlot" component={ScaleSlot} />
          <Stack.Screen name="Import" component={Import} />
          <Stack.Screen name="About" component={About} />
          {/* It only looks like a modal: on iOS a real one would clash with a closing sheet. */}
          <Stack.Screen
            name="Paywall"
            component={Paywall}
            options={{ animation: 'slide_from_bottom' }}
          />
        </>
      )}
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="ScaleSetup" component={ScaleSetup} />
      <Stack.Screen name="ScaleHelp" component={ScaleHelp} />
      <Stack.Screen name="Backup" component={Backup} />
      <Stack.Screen name="Privacy" component={Privacy} />
    </Stack.Navigator>
  )
})
