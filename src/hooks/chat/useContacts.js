import { keepPreviousData } from '@tanstack/react-query'

import { chatKeys } from '../../api/queryKeys/chat'
import { usePagedQuery } from '../api/usePagedQuery'
import { useDebouncedValue } from '../useDebouncedValue'

/** The people whom the viewer follows and whose name or handle matches `searchText`. */
export function useContacts(searchText) {
  const query = useDebouncedValue(searchText.trim())
  return usePagedQuery({
    queryKey: chatKeys.contacts(query),
    request: (api, cursor) => api.searchFollowing({ query, cursor }),
    placeholderData: keepPreviousData,
    staleTime: 0,
    meta: { persist: query === '' },
  })
}
