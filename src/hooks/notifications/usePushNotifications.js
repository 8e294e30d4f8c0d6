import { useEffect } from 'react'

import { pushKeys } from '../../api/queryKeys/notifications'
import { useApiQuery } from '../api/useApiQuery'
import { useServices } from '../useServices'
import { useOpenNotification } from './useOpenNotification'
import { usePushPermission } from './usePushPermission'

/**
 * Registers the device's push token once permission is granted, and opens tapped pushes. The server
 * stores the token with the session, so signing out drops it.
 */
export function usePushNotifications() {
  const { push } = useServices()
  const { status } = usePushPermission()
  const openNotification = useOpenNotification()

  // As a query, the registration waits for a connection and is retried after a failure.
  useApiQuery({
    queryKey: pushKeys.registration(),
    async request(api) {
      const registration = await push.getToken()
      if (registration) await api.registerPushToken(null, registration)
      return { data: registration }
    },
    enabled: status === 'granted',
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    meta: { persist: false },
  })

  useEffect(() => push.subscribeToTaps(openNotification), [push, openNotification])
}
