import { useQueryClient } from '@tanstack/react-query'

import { accountKeys } from '../../api/queryKeys/account'
import { notificationKeys } from '../../api/queryKeys/notifications'
import { useSocketConnect } from '../socket/useSocketConnect'
import { useSocketEvent } from '../socket/useSocketEvent'

const KINDS_THAT_CHANGE_AURA = ['vote', 'comment', 'like', 'follow', 'rank_up']

/** Keeps the inbox, its badge and the viewer's Aura current. */
export function useLiveNotifications() {
  const queryClient = useQueryClient()

  // Invalidation alone would join a first fetch in flight, whose response may predate the event.
  async function refetchQueries(queryKey) {
    await queryClient.cancelQueries({ queryKey })
    await queryClient.invalidateQueries({ queryKey })
  }

  useSocketEvent('notification:new', ({ kind }) => {
    refetchQueries(notificationKeys.all)
    if (KINDS_THAT_CHANGE_AURA.includes(kind)) refetchQueries(accountKeys.detail())
  })
  // Events sent while the socket was closed are not replayed.
  useSocketConnect(() => {
    queryClient.invalidateQueries({ queryKey: notificationKeys.all })
    queryClient.invalidateQueries({ queryKey: accountKeys.detail() })
  })
}
