import { auraKeys } from '../../api/queryKeys/aura'
import { usePagedQuery } from '../api/usePagedQuery'
import { useRefetchOnFocus } from '../api/useRefetchOnFocus'

/** The ladder is a list of one page. `period` is `week` or `all_time`. */
export function useLadder(period) {
  const query = usePagedQuery({
    queryKey: auraKeys.ladder(period),
    request: (api) => api.getLadder({ period }),
    staleTime: 0,
  })
  useRefetchOnFocus(query)
  return { query, viewerEntry: query.data?.pages[0].viewerEntry }
}
