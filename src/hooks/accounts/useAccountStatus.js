import { useEffect } from 'react'

import { accountKeys } from '../../api/queryKeys/account'
import { useApiQuery } from '../api/useApiQuery'
import { useSession } from '../session/useSession'

const POLL_INTERVAL_MS = 30_000

/** Returns the query for a suspended account's status, and reopens the app once it is active. */
export function useAccountStatus() {
  const { clearSuspension } = useSession()
  const query = useApiQuery({
    queryKey: accountKeys.status(),
    request: (api) => api.getAccountStatus(),
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
    // A cached `active` would end the next suspension before the server has answered.
    gcTime: 0,
    meta: { persist: false },
  })

  const isActive = query.data?.status === 'active'
  useEffect(() => {
    if (isActive) clearSuspension()
  }, [isActive, clearSuspension])

  return query
}
