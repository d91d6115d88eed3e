import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Pair it with `aria-live`, which serves Android and browsers. iOS has no live regions. */
export function useAnnouncement(message: string | false | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message)
    }
  }, [message])
}
