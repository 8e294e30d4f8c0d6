import { QueryClient } from '@tanstack/react-query'

const STALE_TIME_MS = 30_000
const MAX_RETRY_COUNT = 2

/** How long an unused query stays in memory and in the persisted cache. */
export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000

// A timeout has already taken 15 s, so it goes to the error state and its Retry button. The retry
// of an `offline` failure pauses until the server is reachable again.
function shouldRetryQuery(failureCount, error) {
  return failureCount < MAX_RETRY_COUNT && ['offline', 'server_error'].includes(error.code)
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: CACHE_MAX_AGE_MS, retry: shouldRetryQuery },
      // Mutations fail while offline. Only the offline queue defers a write.
      mutations: { networkMode: 'always' },
    },
  })
}
