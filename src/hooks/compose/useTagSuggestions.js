import { keepPreviousData } from '@tanstack/react-query'

import { useApiQuery } from '../api/useApiQuery'
import { useDebouncedValue } from '../useDebouncedValue'

const DEBOUNCE_DELAY_MS = 250

/** Returns the popular tags that start with `text`, none while loading or offline. */
export function useTagSuggestions(text) {
  const prefix = useDebouncedValue(text, DEBOUNCE_DELAY_MS)
  const { data } = useApiQuery({
    queryKey: ['tagSuggestions', prefix],
    request: (api) => api.listPopularTags({ prefix }),
    placeholderData: keepPreviousData,
    meta: { persist: false },
  })
  return data?.items.map(({ tag }) => tag) ?? []
}
