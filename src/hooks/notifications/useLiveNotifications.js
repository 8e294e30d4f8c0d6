import { useQueryClient } from '@tanstack/react-query'

import { accountKeys } from '../../api/queryKeys/account'
import { notificationKeys } from '../../api/queryKeys/notifications'
import { useSocketConnect } from '../socket/useSocketConnect'
import { useSocketEvent } from '../socket/useSocketEvent'

const KINDS_THAT_CHANGE_AURA = ['vote', 'comment', 'like', 'follow', 'rank_up']

/** Keeps the inbox, its badge and the viewer's Aura current. */
export function useLiveNotifications() {
  const queryClient = useQueryClient()
  const refreshInbox = () => queryClient.invalidateQueries({ queryKey: notificationKeys.all })
  const refreshAccount = () => queryClient.invalidateQueries({ queryKey: accountKeys.detail() })

  useSocketEvent('notification:new', ({ kind }) => {
    refreshInbox()
    if (KINDS_THAT_CHANGE_AURA.includes(kind)) refreshAccount()
  })
  // Events sent while the socket was closed are not replayed.
  useSocketConnect(() => {
    refreshInbox()
    refreshAccount()
  })
}
