import { dilemmaKeys } from '../../api/queryKeys/dilemmas'
import { useApiQuery } from '../api/useApiQuery'

const CATCH_UP_INTERVAL_MS = 1500

/**
 * Fetches a dilemma's insights, and again while they count fewer votes than `liveVoteCount`.
 *
 * @param {string} dilemmaId
 * @param {number} liveVoteCount
 */
export function useInsights(dilemmaId, liveVoteCount) {
  return useApiQuery({
    queryKey: dilemmaKeys.insights(dilemmaId),
    request: (api) => api.getInsights({ id: dilemmaId }),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.status === 'success' && state.data.voteCount < liveVoteCount && CATCH_UP_INTERVAL_MS,
  })
}
