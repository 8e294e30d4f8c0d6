import { useAccountPreference } from '../useAccountPreference'
import { usePushPermission } from './usePushPermission'

/** The invitation to allow pushes shows until the user answers the system prompt or dismisses it. */
export function usePushInvitation() {
  const { status } = usePushPermission()
  const [isDismissed, setIsDismissed] = useAccountPreference('isPushInvitationDismissed', false)
  return {
    isVisible: status === 'undetermined' && !isDismissed,
    dismiss: () => setIsDismissed(true),
  }
}
