import { notificationKeys } from '../../api/queryKeys/notifications'
import { useApiQuery } from '../api/useApiQuery'
import { useRefetchOnFocus } from '../api/useRefetchOnFocus'

export function useUnreadNotificationCount() {
  const query = useApiQuery({
    queryKey: notificationKeys.unreadCount(),
    request: (api) => api.countUnreadNotifications(),
    // Reading a chat, a block or a deletion lowers the count without an event.
    staleTime: 0,
  })
  useRefetchOnFocus(query)
  return query.data?.count ?? 0
}
