import { useLiveNotifications } from '../../hooks/notifications/useLiveNotifications'
import { usePushNotifications } from '../../hooks/notifications/usePushNotifications'
import { useOpenPendingShareLink } from '../../hooks/sharing/useOpenPendingShareLink'
import { RankUpCelebration } from '../aura/RankUpCelebration'

/** Handles what reaches a signed-in user on any screen: notifications, pushes and share links. */
export function NotificationEffects() {
  useLiveNotifications()
  usePushNotifications()
  useOpenPendingShareLink()
  return <RankUpCelebration />
}
