import { keepPreviousData } from '@tanstack/react-query'

import { usePopularTags } from '../search/useSearchQueries'
import { useDebouncedValue } from '../useDebouncedValue'

const DEBOUNCE_DELAY_MS = 250

/** Returns the popular tags that start with `text`, none while loading or offline. */
export function useTagSuggestions(text) {
  const prefix = useDebouncedValue(text, DEBOUNCE_DELAY_MS)
  const { data } = usePopularTags(prefix, { placeholderData: keepPreviousData })
  return data?.map(({ tag }) => tag) ?? []
}
