import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { createLatestMessagesOptions } from '../../api/chatCache'
import { chatKeys } from '../../api/queryKeys/chat'
import { useApi } from '../api/useApi'
import { useConversations } from './useConversations'

/**
 * Reloads the cached messages of each chat that changed while the app was away. Otherwise a message
 * deleted meanwhile would stay on the phone until its chat is opened.
 */
export function useCachedChatSync() {
  const api = useApi()
  const queryClient = useQueryClient()
  const { items: conversations } = useConversations('active')

  useEffect(() => {
    for (const { id, version } of conversations) {
      const options = createLatestMessagesOptions(api, id)
      const isOutdated = queryClient.getQueryData(options.queryKey)?.version < version
      if (!isOutdated) continue
      queryClient.prefetchQuery(options)
      queryClient.removeQueries({ queryKey: chatKeys.detail(id), type: 'inactive' })
    }
  }, [api, conversations, queryClient])
}
