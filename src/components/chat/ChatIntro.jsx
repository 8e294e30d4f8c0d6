import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { useSession } from '../../hooks/session/useSession'
import { getConversationTitle, isGroup } from '../../lib/chat/conversations'
import { Text } from '../ui/Text'
import { ConversationAvatar } from './ConversationAvatar'

/**
 * Fills a chat that has no messages.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').ConversationDetail} props.conversation
 */
export function ChatIntro({ conversation }) {
  const { t } = useTranslation('chat')
  const { accountId } = useSession()

  return (
    <View style={styles.container}>
      <ConversationAvatar conversation={conversation} size={88} />
      <Text variant="heading" align="center">
        {getConversationTitle(conversation, accountId)}
      </Text>
      <Text color="textSecondary" align="center">
        {t(isGroup(conversation) ? 'chat.emptyGroup' : 'chat.emptyDirect')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl, paddingTop: 72 },
})
