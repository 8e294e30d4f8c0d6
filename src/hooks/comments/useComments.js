import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'
import { useMemo } from 'react'

import { commentKeys } from '../../api/queryKeys/comments'
import { dilemmaKeys } from '../../api/queryKeys/dilemmas'
import { buildCommentRows } from '../../lib/commentRows'
import { useApiQuery } from '../api/useApiQuery'
import { usePagedQuery } from '../api/usePagedQuery'
import { useQueuedItems } from '../offlineQueue/useQueuedItems'
import { useIncomingComments } from './useIncomingComments'

const NO_EXTRAS = { comments: [], repliesCursors: {} }
const SCREEN_LIFETIME = { gcTime: 0, meta: { persist: false } }

/**
 * The rows of a dilemma's comments: its ranked pages, the comments posted or expanded while the
 * screen is open, the queued ones, and the thread of `focusedCommentId`.
 */
export function useComments(dilemmaId, focusedCommentId) {
  const queryClient = useQueryClient()
  const queuedItems = useQueuedItems('comment', dilemmaId)
  const query = usePagedQuery({
    queryKey: commentKeys.threads(dilemmaId),
    request: (api, cursor) => api.listComments({ id: dilemmaId, cursor }),
    refetchOnMount: 'always',
  })
  // Never fetched. It is in the query cache so that likes, deletions and blocks reach it.
  const { data: extras } = useQuery({
    ...SCREEN_LIFETIME,
    queryKey: commentKeys.extras(dilemmaId),
    queryFn: skipToken,
    initialData: NO_EXTRAS,
  })
  const focusedQuery = useApiQuery({
    ...SCREEN_LIFETIME,
    queryKey: commentKeys.focused(focusedCommentId),
    enabled: Boolean(focusedCommentId),
    async request(api) {
      const { data } = await api.getComment({ id: focusedCommentId })
      return { data: [data.thread, data.comment] }
    },
  })
  useIncomingComments(dilemmaId)

  const isFocusedCommentNotFound = focusedQuery.error?.status === 404
  const focusedComments = isFocusedCommentNotFound ? undefined : focusedQuery.data

  const rows = useMemo(
    () =>
      buildCommentRows({
        threads: query.items,
        extraComments: [...extras.comments, ...(focusedComments ?? [])],
        repliesCursors: extras.repliesCursors,
        queuedItems,
      }),
    [query.items, extras, focusedComments, queuedItems],
  )

  async function refresh() {
    queryClient.invalidateQueries({ queryKey: dilemmaKeys.detail(dilemmaId) })
    await query.refresh()
    const { isInvalidated, error } = queryClient.getQueryState(commentKeys.threads(dilemmaId))
    if (!isInvalidated && !error) queryClient.setQueryData(commentKeys.extras(dilemmaId), NO_EXTRAS)
  }

  return {
    rows,
    query: { ...query, refresh },
    isFocusedCommentLoaded: Boolean(focusedComments),
    isFocusedCommentNotFound,
  }
}
