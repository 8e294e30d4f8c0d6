import { useConversationCounts } from './useConversationCounts'

/** The number of unread messages in accepted conversations. */
export function useUnreadMessageCount() {
  return useConversationCounts().unreadCount
}
