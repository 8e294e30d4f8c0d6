import { chatKeys } from '../../api/queryKeys/chat'
import { useApiQuery } from '../api/useApiQuery'

const NO_COUNTS = { unreadCount: 0, requestCount: 0 }

/** @returns {import('../../api/generated/types').ConversationCounts} */
export function useConversationCounts() {
  const query = useApiQuery({
    queryKey: chatKeys.counts(),
    request: (api) => api.getConversationCounts(),
  })
  return query.data ?? NO_COUNTS
}
