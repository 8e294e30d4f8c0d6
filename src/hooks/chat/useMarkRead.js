import { useQueryClient } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'

import { applyReadPosition } from '../../api/chatCache'
import { chatKeys } from '../../api/queryKeys/chat'
import { useApiMutation } from '../api/useApiMutation'
import { useSession } from '../session/useSession'
import { useIsOnline } from '../useIsOnline'

/**
 * Marks the conversation as read up to `sequence` while its screen is focused.
 *
 * @param {import('../../api/generated/types').ConversationDetail} conversation
 * @param {number} sequence The newest message on screen, or 0.
 */
export function useMarkRead({ id, lastReadSequence }, sequence) {
  const queryClient = useQueryClient()
  const { accountId } = useSession()
  const isOnline = useIsOnline()
  const isFocused = useIsFocused()
  const { mutate } = useApiMutation({
    request: (api, body) => api.markConversationRead({ id }, body),
    showsErrorToast: false,
    onSuccess(_data, body) {
      applyReadPosition(queryClient, { conversationId: id, userId: accountId, ...body }, accountId)
      queryClient.invalidateQueries({ queryKey: chatKeys.counts() })
    },
  })

  const shouldMark = isFocused && isOnline && sequence > lastReadSequence
  useEffect(() => {
    if (shouldMark) mutate({ sequence })
  }, [mutate, sequence, shouldMark])
}
