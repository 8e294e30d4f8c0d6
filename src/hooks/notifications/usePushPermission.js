import { useQuery, useQueryClient } from '@tanstack/react-query'

import { pushKeys } from '../../api/queryKeys/notifications'
import { useServices } from '../useServices'

/** `status` is read again when the app returns to the foreground, such as from system settings. */
export function usePushPermission() {
  const queryClient = useQueryClient()
  const { push } = useServices()
  const { data: status } = useQuery({
    queryKey: pushKeys.permission(),
    queryFn: () => push.getPermissionStatus(),
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false },
  })

  async function requestPermission() {
    queryClient.setQueryData(pushKeys.permission(), await push.requestPermission())
  }

  return { status, requestPermission }
}
