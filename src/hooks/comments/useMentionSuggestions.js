import { keepPreviousData } from '@tanstack/react-query'

import { commentKeys } from '../../api/queryKeys/comments'
import { useApiQuery } from '../api/useApiQuery'
import { useDebouncedValue } from '../useDebouncedValue'

const DEBOUNCE_DELAY_MS = 150

/** Returns the users whose handle or name starts with `query`, people in the thread first. */
export function useMentionSuggestions(dilemmaId, query) {
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS)
  const { data } = useApiQuery({
    queryKey: commentKeys.mentionSuggestions(dilemmaId, debouncedQuery),
    request: (api) => api.listMentionSuggestions({ id: dilemmaId, query: debouncedQuery }),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { persist: false },
  })
  return data?.items ?? []
}
