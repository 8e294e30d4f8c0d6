import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { showToast } from '../../components/ui/Toast'
import { buildMessagePayloads } from '../../lib/chat/messagePayloads'
import { useOfflineQueue } from '../offlineQueue/useOfflineQueue'
import { useIsOnline } from '../useIsOnline'
import { useStartConversation } from './useStartConversation'

/** `sendDilemma(recipients, text)` queues one message for each item of `useRecipients`. */
export function useSendDilemma(dilemmaId, onSent) {
  const { t } = useTranslation('chat')
  const router = useRouter()
  const isOnline = useIsOnline()
  const { enqueue } = useOfflineQueue()
  const { mutateAsync: startConversation, isPending } = useStartConversation()

  async function resolveConversationIds(recipients) {
    const ids = []
    for (const { id, conversationId } of recipients) {
      ids.push(conversationId ?? (await startConversation({ memberIds: [id] })).id)
    }
    return ids
  }

  async function sendDilemma(recipients, text) {
    // Nothing is queued unless every conversation opens, so that a second attempt repeats nothing.
    // The mutation has shown its error.
    const conversationIds = await resolveConversationIds(recipients).catch(() => null)
    if (!conversationIds) return

    conversationIds
      .flatMap((conversationId) => buildMessagePayloads(conversationId, { text, dilemmaId }))
      .forEach((payload) => enqueue('message', payload))
    const count = recipients.length
    const openChat = () => router.push(`/chats/${conversationIds[0]}`)
    showToast(
      t(isOnline ? 'sendDilemma.sent' : 'sendDilemma.queued', {
        count,
        name: recipients[0].displayName,
      }),
      { action: count === 1 ? { label: t('requests.open'), onPress: openChat } : undefined },
    )
    onSent()
  }

  return { sendDilemma, isSending: isPending }
}
