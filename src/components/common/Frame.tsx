import { useIsFocused } from '@react-navigation/native'
import { createContext, type ReactNode, use } from 'react'
import {
  KeyboardAvoidingView,
  Platform,
  type ScrollViewProps,
  StyleSheet,
} from 'react-native'
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context'

import { Column } from '@/components/ui/Layout'
import { Size, Space } from '@/constants/Tokens'

// A browser keeps the other tabs in the page, where the Tab key would still reach them.
const BEHIND = Platform.select<object>({ web: { visibility: 'hidden' } })

/** True for the screens that the dock floats over. */
export const UnderDockContext = createContext(false)

/** The gap between the dock and the bottom of the screen. */
export function useDockLift(): number {
  return Math.max(useSafeAreaInsets().bottom, Space.gap)
}

type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'tabIndex'
>

/** What every screen's scroller needs: gutters, and room for the dock or the home bar. */
export function useScrollProps(): ScrollProps {
  const dock = use(UnderDockContext) ? Size.dock : 0
  return {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: Space.gutter,
      paddingTop: Space.tight,
      paddingBottom: useDockLift() + dock + Space.gap,
    },
  }
}

interface Props {
  header: ReactNode
  children: ReactNode
}

/** Keeps a screen clear of the status bar and the keyboard. */
export function Frame({ header, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets()
  // Android draws edge to edge and no longer resizes the window, so it pads too.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useSafeAreaFrame().y}
      style={[styles.frame, !useIsFocused() && BEHIND]}
    >
      <Column style={[styles.header, { paddingTop: top + Space.gap }]}>
        {header}
      </Column>
      {children}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { paddingHorizontal: Space.gutter, paddingBottom: Space.small },
})
