import { useRouter } from 'expo-router'

import { useOpenProfile } from '../users/useOpenProfile'
import { useRecentSearches } from './useRecentSearches'

/** Returns a function that opens an `@handle` or a `#tag`, and adds it to the recent searches. */
export function useOpenSearchResult() {
  const router = useRouter()
  const openProfile = useOpenProfile()
  const { addSearch } = useRecentSearches()

  return function openSearchResult(search) {
    const name = search.slice(1)
    addSearch(search)
    if (search.startsWith('@')) openProfile({ handle: name })
    else router.push({ pathname: '/tags/[tag]', params: { tag: name } })
  }
}
