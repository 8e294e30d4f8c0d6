import { useQueryClient } from '@tanstack/react-query'
import { useRouter } from 'expo-router'

import { chatKeys } from '../../api/queryKeys/chat'
import { getPeer } from '../../lib/chat/conversations'
import { flattenPages } from '../../lib/pages'
import { useSession } from '../session/useSession'
import { useStartConversation } from './useStartConversation'

/**
 * Returns `openDirectChat(user)` and `isOpening`. A cached conversation opens without a request.
 *
 * @param {{ replace?: boolean }} [options] - `replace` takes the current screen off the stack.
 */
export function useOpenDirectChat({ replace = false } = {}) {
  const router = useRouter()
  const queryClient = useQueryClient()
  const { accountId } = useSession()
  const { mutate, isPending } = useStartConversation()
  const navigate = ({ id }) => router[replace ? 'replace' : 'push'](`/chats/${id}`)

  function openDirectChat(user) {
    const cached = flattenPages(queryClient.getQueryData(chatKeys.list('active'))).find(
      (conversation) => getPeer(conversation, accountId)?.id === user.id,
    )
    if (cached) navigate(cached)
    else if (!isPending) mutate({ memberIds: [user.id] }, { onSuccess: navigate })
  }

  return { openDirectChat, isOpening: isPending }
}
