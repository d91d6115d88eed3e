import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { memo, type ReactNode } from 'react'

import { WhenLoaded } from '@/components/common/Loading'
import type { StackRoutes } from '@/types/navigation'
import { lazyExport } from '@/utils/lazyExport'

import { HomeTabs } from './HomeTabs'

const Stack = createNativeStackNavigator<StackRoutes>()

const About = lazyExport('AboutScreen', () => import('./screens/AboutScreen'))
const Backup = lazyExport(
  'BackupScreen',
  () => import('./screens/BackupScreen'),
)
const Import = lazyExport(
  'ImportScreen',
  () => import('./screens/ImportScreen'),
)
const Onboarding = lazyExport(
  'OnboardingScreen',
  () => import('./screens/OnboardingScreen'),
)
const Paywall = lazyExport(
  'PaywallScreen',
  () => import('./screens/PaywallScreen'),
)
const Privacy = lazyExport(
  'PrivacyScreen',
  () => import('./screens/PrivacyScreen'),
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
  () => import('./screens/ScaleHelpScreen'),
)
const ScaleSetup = lazyExport(
  'ScaleSetupScreen',
  () => import('./screens/ScaleSetupScreen'),
)
const ScaleSlot = lazyExport(
  'ScaleSlotScreen',
  () => import('./screens/ScaleSlotScreen'),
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
      screenLayout={WhenLoaded}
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
      <Stack.Screen name="Onboarding" component={Onboarding} />
      <Stack.Screen name="ScaleSetup" component={ScaleSetup} />
      <Stack.Screen name="ScaleHelp" component={ScaleHelp} />
      <Stack.Screen name="Backup" component={Backup} />
      <Stack.Screen name="Privacy" component={Privacy} />
    </Stack.Navigator>
  )
})
