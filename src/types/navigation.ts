import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { Feature } from '@/lib/billing/access'
import type { SlotProblem } from '@/lib/scale/views'

export type TabRoutes = {
  Measure: undefined
  Trends: undefined
  Tools: undefined
  Profile: undefined
}

export type StackRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined
  Onboarding: { step: 'units' | 'profile' } | undefined
  ScaleSetup: undefined
  ScaleHelp: undefined
  ScaleSlot: SlotProblem
  Report: { profileId: string; measurementId: string }
  ProfileEditor: { profileId: string } | undefined
  Paywall: { feature: Feature }
  Backup: undefined
  Import: undefined
  About: undefined
  Privacy: undefined
}

export type ScreenProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>
