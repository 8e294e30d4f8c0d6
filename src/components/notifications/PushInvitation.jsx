import { usePushInvitation } from '../../hooks/notifications/usePushInvitation'
import { PushPermissionCard } from './PushPermissionCard'

/** Offers pushes where the user is waiting for news, such as under a dilemma they just posted. */
export function PushInvitation() {
  const { isVisible, dismiss } = usePushInvitation()
  return isVisible ? <PushPermissionCard onDismiss={dismiss} /> : null
}
