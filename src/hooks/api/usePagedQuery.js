import { onlineManager, useInfiniteQuery, useQueryClient } from '@tanstack/react-query'
import { useMemo, useState } from 'react'

import { probeServer } from '../../api/connectivity'
import { translateError } from '../../api/translateError'
import { showToast } from '../../components/ui/Toast'
import { flattenPages, truncatePages } from '../../lib/pages'
import { useApi } from './useApi'

/**
 * `useInfiniteQuery` for a `{ items, nextCursor }` list. `request(api, cursor)` fetches one page;
 * `cursor` is undefined for the first.
 */
export function usePagedQuery({ request, ...options }) {
  const api = useApi()
  const queryClient = useQueryClient()
  const [isRefreshing, setIsRefreshing] = useState(false)
  const query = useInfiniteQuery({
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
    queryFn: async ({ pageParam }) => (await request(api, pageParam ?? undefined)).data,
  })
  const items = useMemo(() => flattenPages(query.data), [query.data])

  // Waits for a refetch in progress, whose result the next page must follow.
  async function loadMore() {
    if (!query.hasNextPage || query.isFetchingNextPage) return
    if (query.isFetching) await query.refetch({ cancelRefetch: false })
    await query.fetchNextPage({ cancelRefetch: false })
  }

  /** Pull to refresh: fetches the first page again and drops the others. */
  async function refresh() {
    if (!onlineManager.isOnline()) {
      probeServer()
      showToast(translateError({ code: 'offline' }))
      return
    }
    setIsRefreshing(true)
    queryClient.setQueryData(options.queryKey, (data) => truncatePages(data, 1))
    const { isRefetchError, error } = await query.refetch()
    setIsRefreshing(false)
    if (isRefetchError) showToast(translateError(error), { tone: 'error' })
  }

  return { ...query, items, loadMore, refresh, isRefreshing: isRefreshing && !query.isPaused }
}
