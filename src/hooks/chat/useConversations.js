import orderBy from 'lodash/orderBy'
import { useMemo } from 'react'

import { chatKeys } from '../../api/queryKeys/chat'
import { isGroup } from '../../lib/chat/conversations'
import { usePagedQuery } from '../api/usePagedQuery'
import { useQueuedConversationIds } from './useQueuedConversationIds'

/**
 * Lists conversations by latest activity, as socket events change it. A direct conversation
 * appears with its first message.
 *
 * @param {'active' | 'request'} state
 */
export function useConversations(state) {
  const query = usePagedQuery({
    queryKey: chatKeys.list(state),
    request: (api, cursor) => api.listConversations({ state, cursor }),
  })
  const queuedIds = useQueuedConversationIds()
  const items = useMemo(() => {
    const hasContent = (item) => item.lastMessage || isGroup(item) || queuedIds.includes(item.id)
    const listed = query.items.filter((item) => item.state === state && hasContent(item))
    return orderBy(listed, (item) => Date.parse(item.lastActivityAt), 'desc')
  }, [query.items, queuedIds, state])

  return { ...query, items }
}
