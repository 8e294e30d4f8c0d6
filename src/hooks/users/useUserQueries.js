import { dilemmaKeys } from '../../api/queryKeys/dilemmas'
import { userKeys } from '../../api/queryKeys/users'
import { useApiQuery } from '../api/useApiQuery'
import { usePagedQuery } from '../api/usePagedQuery'

export function useProfile(handle) {
  return useApiQuery({
    queryKey: userKeys.profile(handle),
    request: (api) => api.getProfile({ handle }),
    staleTime: 0,
  })
}

export function useUserDilemmas(handle) {
  return usePagedQuery({
    queryKey: dilemmaKeys.byAuthor(handle),
    request: (api, cursor) => api.listUserDilemmas({ handle, cursor }),
  })
}

/** @param {'followers' | 'following'} direction */
export function useFollows(handle, direction) {
  return usePagedQuery({
    queryKey: userKeys.follows(handle, direction),
    request: (api, cursor) =>
      direction === 'followers'
        ? api.listFollowers({ handle, cursor })
        : api.listFollowing({ handle, cursor }),
    staleTime: 0,
  })
}

export function useSuggestedUsers() {
  return useApiQuery({
    queryKey: userKeys.suggested(),
    request: (api) => api.listSuggestedUsers(),
    meta: { persist: false },
  })
}

export function useBlockedUsers() {
  return usePagedQuery({
    queryKey: userKeys.blocked(),
    request: (api, cursor) => api.listBlockedUsers({ cursor }),
  })
}
