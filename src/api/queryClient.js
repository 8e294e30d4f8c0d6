import { QueryClient } from '@tanstack/react-query'

import { truncatePages } from '../lib/pages'

const STALE_TIME_MS = 30_000
const MAX_RETRY_COUNT = 2

/** How long an unused query stays in memory and in the persisted cache. */
export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000

/** How many pages of a list are kept once it is off screen, and in the persisted cache. */
export const RETAINED_PAGE_COUNT = 2

// A timeout has already taken 15 s, so it goes to the error state and its Retry button. The retry
// of an `offline` failure pauses until the server is reachable again.
function shouldRetryQuery(failureCount, error) {
  return failureCount < MAX_RETRY_COUNT && ['offline', 'server_error'].includes(error.code)
}

// A refetch requests every cached page in turn, although a reopened list starts at its top.
function truncateUnusedList({ type, query }) {
  const isUnused = type === 'observerRemoved' && query.getObserversCount() === 0
  if (isUnused && query.state.data?.pages?.length > RETAINED_PAGE_COUNT) {
    query.setState({ data: truncatePages(query.state.data, RETAINED_PAGE_COUNT) })
  }
}

export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: CACHE_MAX_AGE_MS, retry: shouldRetryQuery },
      // Mutations fail while offline. Only the offline queue defers a write.
      mutations: { networkMode: 'always' },
    },
  })
  queryClient.getQueryCache().subscribe(truncateUnusedList)
  return queryClient
}
