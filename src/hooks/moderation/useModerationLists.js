import { moderationKeys } from '../../api/queryKeys/moderation'
import { usePagedQuery } from '../api/usePagedQuery'

// A list loads when its screen opens and then keeps its order, so that a moderator keeps their
// position. Reported content leaves memory with the screen, and is never written to the device.
const LIST_OPTIONS = { staleTime: Infinity, gcTime: 0, meta: { persist: false } }

/** An item that has been decided on this screen stays in the list, with a `resolution`. */
export function useModerationQueue() {
  return usePagedQuery({
    queryKey: moderationKeys.queue(),
    request: (api, cursor) => api.listModerationQueue({ cursor }),
    ...LIST_OPTIONS,
  })
}

export function useModerationLog() {
  return usePagedQuery({
    queryKey: moderationKeys.log(),
    request: (api, cursor) => api.listModerationActions({ cursor }),
    ...LIST_OPTIONS,
  })
}
