import { type ComponentType, type ReactNode, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import {
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native'
import { initialWindowMetrics } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { Palette } from '@/constants/Palette'
import { Size } from '@/constants/Tokens'
import { SchemeContext, useSystemScheme } from '@/hooks/useColors'
import { i18n } from '@/lib/i18n'
import { lazyExport } from '@/components/common/lazyExport'

import type { PanelProps } from './types'

const SIDE_WIDTH = 340
const BAR_HEIGHT = 24

const Panel = lazyExport('Panel', () => import('./Panel'))

/** Puts the panel beside the app in a wide window, and above it otherwise. It never lies over the app. */
export function withDeveloperPanel(
  Root: ComponentType,
  props: PanelProps,
): ComponentType {
  const app = <Root />

  return function DevRoot(): ReactNode {
    const scheme = useSystemScheme()
    const { well, inkSoft } = Palette[scheme]
    const wide = useWindowDimensions().width >= Size.column + 2 * SIDE_WIDTH
    const code = useStore(props.state, ({ signInCode }) => signInCode)
    const launched = useStore(
      props.launch,
      ({ running, failure }) => !!(running ?? failure),
    )
    // Null until first opened. After that it stays mounted, and keeps its choices.
    const [open, setOpen] = useState<boolean | null>(null)

    return (
      <View style={styles.fill}>
        <View
          role="complementary"
          aria-label="Developer tools"
          style={[
            wide ? styles.beside : styles.above,
            { backgroundColor: well },
            // Drawn ahead of the app, the bar would delay it.
            !launched && open === null && styles.closed,
          ]}
        >
          <Pressable
            role="button"
            aria-expanded={!!open}
            onPress={() => setOpen(!open)}
          >
            <Text style={[styles.bar, { color: inkSoft }]}>
              Developer panel{code && ` · sign-in code ${code}`}
            </Text>
          </Pressable>
          {open !== null && (
            <ScrollView
              style={!open && styles.closed}
              keyboardShouldPersistTaps="handled"
            >
              <SchemeContext value={scheme}>
                <I18nextProvider i18n={i18n}>
                  <Panel {...props} />
                </I18nextProvider>
              </SchemeContext>
            </ScrollView>
          )}
        </View>
        {app}
      </View>
    )
  }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  above: { maxHeight: '42%', paddingTop: initialWindowMetrics?.insets.top },
  beside: {
    position: 'absolute',
    zIndex: 1,
    right: 0,
    width: SIDE_WIDTH,
    maxHeight: '100%',
  },
  bar: { fontSize: 12, lineHeight: BAR_HEIGHT, textAlign: 'center' },
  closed: { display: 'none' },
})
