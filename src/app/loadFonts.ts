import Ionicons from '@expo/vector-icons/Ionicons'
import { Lato_400Regular } from '@expo-google-fonts/lato/400Regular'
import { Lato_700Bold } from '@expo-google-fonts/lato/700Bold'
import { Lato_900Black } from '@expo-google-fonts/lato/900Black'
import { loadAsync } from 'expo-font'

import { Font } from '@/constants/Tokens'

/** Never rejects: the system's font is better than no app. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    [Font.regular]: Lato_400Regular,
    [Font.bold]: Lato_700Bold,
    [Font.black]: Lato_900Black,
  }).catch(() => undefined)
}
