import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Speaks on a phone. In a browser, the `alert` and `status` roles do that. */
export function useAnnouncement(message: string | false | undefined): void {
  useEffect(() => {
    if (message && Platform.OS !== 'web') {
      AccessibilityInfo.announceForAccessibility(message)
    }
  }, [message])
}
