import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { findListedConversation, removeConversation } from '../../api/chatCache'
import { chatKeys } from '../../api/queryKeys/chat'
import { useApiQuery } from '../api/useApiQuery'

/** Starts from the list's copy, so that a chat opens at once, offline too. */
export function useConversation(id) {
  const queryClient = useQueryClient()
  const query = useApiQuery({
    queryKey: chatKeys.detail(id),
    request: (api) => api.getConversation({ id }),
    initialData: () => findListedConversation(queryClient, id),
    staleTime: 0,
  })

  const isNotFound = query.error?.status === 404
  useEffect(() => {
    if (isNotFound) removeConversation(queryClient, id)
  }, [id, isNotFound, queryClient])

  return query
}
