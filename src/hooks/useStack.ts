import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'

import type { StackRoutes } from '@/types/navigation'

/** What works from a screen and from a sheet alike. */
type Stack = Pick<
  NativeStackNavigationProp<StackRoutes>,
  'navigate' | 'goBack' | 'canGoBack' | 'reset'
>

export function useStack(): Stack {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>()
}
