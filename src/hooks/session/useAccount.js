import { accountKeys } from '../../api/queryKeys/account'
import { useApiQuery } from '../api/useApiQuery'
import { useSession } from './useSession'

/** Returns the query for the signed-in user's own account. */
export function useAccount() {
  const { isSignedIn } = useSession()
  return useApiQuery({
    queryKey: accountKeys.detail(),
    request: (api) => api.getAccount(),
    enabled: isSignedIn,
  })
}
