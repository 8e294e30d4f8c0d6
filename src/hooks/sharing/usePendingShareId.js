import { usePreference } from '../usePreference'

/**
 * Returns `[shareId, setShareId]` for a share link that has not been opened yet. It belongs to the
 * device, so that it survives sign-in, onboarding and a restart between them.
 */
export function usePendingShareId() {
  return usePreference('pendingShareId', null)
}
