import { useRouter } from 'expo-router'
import { useCallback } from 'react'

import { getNotificationHref } from '../../lib/notifications'
import { useAccount } from '../session/useAccount'

/** Returns `openNotification(notification)`, for a row of the inbox or the data of a push. */
export function useOpenNotification() {
  const router = useRouter()
  const viewerHandle = useAccount().data?.handle

  return useCallback(
    (notification) => router.push(getNotificationHref(notification ?? {}, viewerHandle)),
    [router, viewerHandle],
  )
}
