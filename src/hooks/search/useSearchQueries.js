import { dilemmaKeys } from '../../api/queryKeys/dilemmas'
import { userKeys } from '../../api/queryKeys/users'
import { useApiQuery } from '../api/useApiQuery'
import { usePagedQuery } from '../api/usePagedQuery'

// Each pause in typing makes a query, which must not evict the feed from the offline cache.
const SHORT_LIVED = { gcTime: 60_000, meta: { persist: false } }

export function useUserSearch(query) {
  return usePagedQuery({
    ...SHORT_LIVED,
    queryKey: userKeys.search(query),
    request: (api, cursor) => api.searchUsers({ query, cursor }),
  })
}

export function useTaggedDilemmas(tag) {
  return usePagedQuery({
    ...SHORT_LIVED,
    queryKey: dilemmaKeys.byTag(tag),
    request: (api, cursor) => api.searchDilemmas({ tag, cursor }),
  })
}

/** The most used tags that start with `prefix`. */
export function usePopularTags(prefix, options) {
  return useApiQuery({
    ...(prefix && SHORT_LIVED),
    queryKey: dilemmaKeys.popularTags(prefix),
    request: (api) => api.listPopularTags({ prefix }),
    select: ({ items }) => items,
    ...options,
  })
}
