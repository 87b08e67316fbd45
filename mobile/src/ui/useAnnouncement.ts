import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has screen readers speak `message` when it appears. The `alert` role alone is silent on phones. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
