import { useQueryClient } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { applyMessageChange } from '../../api/chatCache'
import { requestConfirmation } from '../../components/ui/SheetHost'
import { useApiMutation } from '../api/useApiMutation'
import { useOfflineQueue } from '../offlineQueue/useOfflineQueue'
import { useOpenReport } from '../reports/useOpenReport'
import { useSession } from '../session/useSession'
import { useSocket } from '../socket/useSocket'
import { useServices } from '../useServices'

/**
 * Returns the commands on a message. The result is stable, so that rows can be memoised.
 *
 * @param {{ isDirectChat?: boolean }} [options] - Blocking a reported sender closes a direct chat.
 */
export function useMessageActions({ isDirectChat = false } = {}) {
  const { t } = useTranslation('chat')
  const openReport = useOpenReport({ leavesOnBlock: isDirectChat })
  const socket = useSocket()
  const queryClient = useQueryClient()
  const { haptics } = useServices()
  const { accountId } = useSession()
  const { retry, discard } = useOfflineQueue()
  const { mutate: requestChange } = useApiMutation({
    request: async (_api, { event, ...payload }) => ({
      data: await socket.request(event, payload),
    }),
    onSuccess: (message) => applyMessageChange(queryClient, message),
  })

  return useMemo(
    () => ({
      /** Sets the viewer's reaction to `emoji`, or removes it if it is `emoji` already. */
      toggleReaction(message, emoji) {
        const isCurrent = message.reactions.some(
          (reaction) => reaction.userId === accountId && reaction.emoji === emoji,
        )
        haptics.playSelection()
        requestChange({
          event: 'reaction:set',
          messageId: message.id,
          emoji: isCurrent ? null : emoji,
        })
      },

      async deleteForEveryone(message) {
        const isConfirmed = await requestConfirmation({
          title: t('deleteMessage.title'),
          message: t('deleteMessage.message'),
          confirmLabel: t('message.delete'),
        })
        if (isConfirmed) requestChange({ event: 'message:delete', messageId: message.id })
      },

      reportMessage: ({ id, sender }) =>
        openReport({ targetKind: 'message', targetId: id, handle: sender.handle }),

      retrySending: (message) => retry(message.id),

      async discardUnsent(message) {
        const isConfirmed = await requestConfirmation({
          title: t('discardMessage.title'),
          message: t('discardMessage.message'),
          confirmLabel: t('message.discard'),
        })
        if (isConfirmed) discard(message.id)
      },
    }),
    [accountId, discard, haptics, openReport, requestChange, retry, t],
  )
}
