import { moderationKeys } from '../../api/queryKeys/moderation'
import { useApiQuery } from '../api/useApiQuery'
import { useAccount } from '../session/useAccount'

/** `count` is the number of targets to review. It is undefined for others than moderators. */
export function useQueueCount() {
  const isModerator = useAccount().data?.role === 'moderator'
  const { data } = useApiQuery({
    queryKey: moderationKeys.queueCount(),
    request: (api) => api.countModerationQueue(),
    enabled: isModerator,
    staleTime: 0,
    meta: { persist: false },
  })
  return { count: isModerator ? data?.count : undefined, isModerator }
}
