import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { removeConversation } from '../../api/chatCache'
import { requestConfirmation } from '../../components/ui/SheetHost'
import { isGroup } from '../../lib/chat/conversations'
import { useApiMutation } from '../api/useApiMutation'

function getLeaveKind(conversation) {
  if (conversation.state === 'request') return 'request'
  return isGroup(conversation) ? 'group' : 'direct'
}

/**
 * Leaves a group, or deletes a request or a direct chat. `confirmLeave` asks first; `leave` does not.
 *
 * @param {() => void} [onLeft]
 */
export function useLeaveConversation(onLeft) {
  const { t } = useTranslation('chat')
  const queryClient = useQueryClient()
  const { mutate: leave } = useApiMutation({
    request: (api, { id }) => api.leaveConversation({ id }),
    onSuccess(_data, { id }) {
      onLeft?.()
      removeConversation(queryClient, id)
    },
  })

  async function confirmLeave(conversation) {
    const kind = getLeaveKind(conversation)
    const isConfirmed = await requestConfirmation({
      title: t(`leave.${kind}.title`),
      message: t(`leave.${kind}.message`),
      confirmLabel: t(`leave.${kind}.action`),
    })
    if (isConfirmed) leave(conversation)
  }

  const createLeaveAction = (conversation) => ({
    label: t(`leave.${getLeaveKind(conversation)}.action`),
    icon: isGroup(conversation) ? 'exit-outline' : 'trash-outline',
    destructive: true,
    onPress: () => confirmLeave(conversation),
  })

  return { leave, confirmLeave, createLeaveAction }
}
