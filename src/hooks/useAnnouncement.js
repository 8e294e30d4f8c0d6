import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/**
 * Has the screen reader speak `message` when it appears or changes. The `alert` role is silent on
 * a phone, and Text ignores `aria-live`.
 *
 * @param {string | null | undefined} message
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
