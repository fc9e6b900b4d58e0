import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has a phone's screen reader say the text when it appears. A browser does that for role alert and status. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
