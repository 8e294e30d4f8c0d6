import { useLiveNotifications } from '../../hooks/notifications/useLiveNotifications'
import { usePushNotifications } from '../../hooks/notifications/usePushNotifications'
import { RankUpCelebration } from '../aura/RankUpCelebration'

/** Handles what reaches a signed-in user on any screen: notifications, pushes and rank-ups. */
export function NotificationEffects() {
  useLiveNotifications()
  usePushNotifications()

  return <RankUpCelebration />
}
