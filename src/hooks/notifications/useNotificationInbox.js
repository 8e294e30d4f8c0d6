import { useQueryClient } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'

import { updateCachedQueries } from '../../api/entityCache'
import { notificationKeys } from '../../api/queryKeys/notifications'
import { useApiMutation } from '../api/useApiMutation'
import { usePagedQuery } from '../api/usePagedQuery'
import { useIsOnline } from '../useIsOnline'

function markPagesRead(data, until) {
  const markItem = (item) =>
    !item.read && Date.parse(item.updatedAt) <= Date.parse(until) ? { ...item, read: true } : item
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.map(markItem) })),
  }
}

/**
 * Loads the notifications and marks them read while the screen is focused. `newIds` holds those
 * that were unread during this visit, so that they stay highlighted until the user leaves.
 */
export function useNotificationInbox() {
  const queryClient = useQueryClient()
  const isFocused = useIsFocused()
  const isOnline = useIsOnline()
  const query = usePagedQuery({
    queryKey: notificationKeys.list(),
    request: (api, cursor) => api.listNotifications({ cursor }),
    staleTime: 0,
  })
  const { mutate: markRead } = useApiMutation({
    request: (api, until) => api.markNotificationsRead(null, { until }),
    // After a failure the badge stays, and the next visit tries again.
    showsErrorToast: false,
    onSuccess(_result, until) {
      updateCachedQueries(queryClient, notificationKeys.list(), (data) =>
        markPagesRead(data, until),
      )
      queryClient.invalidateQueries({ queryKey: notificationKeys.unreadCount() })
    },
  })

  const [newIds, setNewIds] = useState(() => new Set())
  const unreadItems = query.items.filter((item) => !item.read && !newIds.has(item.id))
  if (unreadItems.length > 0) setNewIds(new Set([...newIds, ...unreadItems.map(({ id }) => id)]))

  // A cached first page may lack unread notifications, which must be seen before they are marked.
  const latestTime = query.isFetchedAfterMount ? query.items[0]?.updatedAt : undefined
  useEffect(() => {
    if (isFocused && isOnline && latestTime) markRead(latestTime)
  }, [isFocused, isOnline, latestTime, markRead])

  return { query, newIds }
}
