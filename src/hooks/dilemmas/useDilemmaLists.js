import { dilemmaKeys } from '../../api/queryKeys/dilemmas'
import { useApiQuery } from '../api/useApiQuery'
import { usePagedQuery } from '../api/usePagedQuery'

/** @param {'for_you' | 'following'} tab */
export function useFeed(tab) {
  return usePagedQuery({
    queryKey: dilemmaKeys.feed(tab),
    request: (api, cursor) => api.getFeed({ tab, cursor }),
  })
}

export function useNeedsVotes() {
  return useApiQuery({
    queryKey: dilemmaKeys.needsVotes(),
    request: (api) => api.listDilemmasNeedingVotes(),
  })
}

export function useSavedDilemmas() {
  return usePagedQuery({
    queryKey: dilemmaKeys.saved(),
    request: (api, cursor) => api.listSavedDilemmas({ cursor }),
  })
}

export function useMyVotes() {
  return usePagedQuery({
    queryKey: dilemmaKeys.myVotes(),
    request: (api, cursor) => api.listVotedDilemmas({ cursor }),
  })
}
