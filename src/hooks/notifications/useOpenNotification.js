import { useQueryClient } from '@tanstack/react-query'
import { useRouter } from 'expo-router'
import { useCallback } from 'react'

import { accountKeys } from '../../api/queryKeys/account'
import { getNotificationHref } from '../../lib/notifications'

/** Returns `openNotification(notification)`, for a row of the inbox or the data of a push. */
export function useOpenNotification() {
  const queryClient = useQueryClient()
  const router = useRouter()

  return useCallback(
    (notification) => {
      const account = queryClient.getQueryData(accountKeys.detail())
      router.push(getNotificationHref(notification ?? {}, account?.handle))
    },
    [queryClient, router],
  )
}
