import { auraKeys } from '../../api/queryKeys/aura'
import { useApiQuery } from '../api/useApiQuery'

const STALE_TIME_MS = 24 * 60 * 60 * 1000

/** Returns the query for the server's points per action and rank thresholds. */
export function useAuraRules() {
  return useApiQuery({
    queryKey: auraKeys.rules(),
    request: (api) => api.getAuraRules(),
    staleTime: STALE_TIME_MS,
  })
}
