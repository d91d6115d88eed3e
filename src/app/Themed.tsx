import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect } from 'react'
import { Appearance, Platform, StyleSheet, View } from 'react-native'

import { CrashGuard } from '@/components/common/CrashGuard'
import { Palette } from '@/constants/Palette'
import { Size } from '@/constants/Tokens'
import { SchemeContext, useSystemScheme } from '@/hooks/useColors'
import type { ThemeChoice } from '@/lib/validators'

interface Props {
  choice: ThemeChoice
  children: ReactNode
}

/** The app's ground in light or dark, with its content in a column of phone width. */
export function Themed({ choice, children }: Props): ReactNode {
  const system = useSystemScheme()
  const scheme = choice === 'system' ? system : choice

  // So that the phone's own pickers and dialogs follow the choice too.
  useEffect(() => {
    if (Platform.OS === 'web') return
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice)
  }, [choice])

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View
        style={[styles.ground, { backgroundColor: Palette[scheme].canvas }]}
      >
        <View role="main" style={styles.column}>
          <CrashGuard>{children}</CrashGuard>
        </View>
      </View>
    </SchemeContext>
  )
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: Size.column },
})
