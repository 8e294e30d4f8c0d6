import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { storeConversation } from '../../api/chatCache'
import { spacing } from '../../constants/theme'
import { useApiMutation } from '../../hooks/api/useApiMutation'
import { useLeaveConversation } from '../../hooks/chat/useLeaveConversation'
import { useSession } from '../../hooks/session/useSession'
import { useBlockUser } from '../../hooks/users/useBlockUser'
import { getRequester, isGroup } from '../../lib/chat/conversations'
import { Button } from '../ui/Button'

/**
 * Accept, Delete and Block for one request.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').ConversationDetail} props.conversation
 * @param {() => void} [props.onAccepted]
 * @param {() => void} [props.onDismissed] - Called once the request is deleted or its sender blocked.
 */
export function RequestActions({ conversation, onAccepted, onDismissed }) {
  const { t } = useTranslation('chat')
  const queryClient = useQueryClient()
  const { accountId } = useSession()
  const { leave, confirmLeave } = useLeaveConversation(onDismissed)
  const { requestBlock } = useBlockUser({
    // A block alone leaves both people in a group.
    onBlocked: isGroup(conversation) ? () => leave(conversation) : onDismissed,
  })
  const requester = getRequester(conversation, accountId)
  const acceptance = useApiMutation({
    request: (api) => api.acceptRequest({ id: conversation.id }),
    onSuccess(accepted) {
      storeConversation(queryClient, accepted)
      onAccepted?.()
    },
  })

  return (
    <View style={styles.row}>
      {requester && (
        <Button
          size="small"
          variant="dangerText"
          label={t('requests.block')}
          onPress={() => requestBlock(requester)}
          style={styles.button}
        />
      )}
      <Button
        size="small"
        variant="tonal"
        label={t('common:delete')}
        onPress={() => confirmLeave(conversation)}
        style={styles.button}
      />
      <Button
        size="small"
        label={t('requests.accept')}
        loading={acceptance.isPending}
        onPress={() => acceptance.mutate()}
        style={styles.button}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
})
