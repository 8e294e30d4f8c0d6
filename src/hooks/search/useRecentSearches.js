import without from 'lodash/without'

import { useAccountPreference } from '../useAccountPreference'

const MAX_SEARCH_COUNT = 8
const NO_SEARCHES = []

/** The `@handle` and `#tag` results that the user opened from Search, most recent first. */
export function useRecentSearches() {
  const [searches, setSearches] = useAccountPreference('recentSearches', NO_SEARCHES)

  return {
    searches,
    addSearch: (search) =>
      setSearches((previous) => [search, ...without(previous, search)].slice(0, MAX_SEARCH_COUNT)),
    removeSearch: (search) => setSearches((previous) => without(previous, search)),
    clearSearches: () => setSearches(NO_SEARCHES),
  }
}
