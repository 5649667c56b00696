import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has the screen reader speak `text` when the component mounts or `text` changes. */
export function useAnnouncement (text) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
