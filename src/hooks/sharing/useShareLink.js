import { shareLinkKeys } from '../../api/queryKeys/shareLinks'
import { useApiQuery } from '../api/useApiQuery'

/** `isUnavailable` is true for a malformed id, and for a dilemma that the viewer cannot open. */
export function useShareLink(shareId) {
  const query = useApiQuery({
    queryKey: shareLinkKeys.detail(shareId),
    request: (api) => api.getShareLink({ id: shareId }),
  })
  return { query, isUnavailable: [404, 422].includes(query.error?.status) }
}
