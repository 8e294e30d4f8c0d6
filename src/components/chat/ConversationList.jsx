import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { radii, shadows, spacing } from '../../constants/theme'
import { useConversationCounts } from '../../hooks/chat/useConversationCounts'
import { useConversations } from '../../hooks/chat/useConversations'
import { useTypingUserIds } from '../../hooks/chat/useTypingUserIds'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { formatTyping } from '../../lib/chat/conversations'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { ListRow } from '../ui/ListRow'
import { PagedList } from '../ui/PagedList'
import { RowSkeleton } from '../ui/RowSkeleton'
import { ConversationRow } from './ConversationRow'

const FLOATING_BUTTON_CLEARANCE = 84

/** The accepted conversations, below the row that leads to the requests. */
export function ConversationList() {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const router = useRouter()
  const query = useConversations('active')
  const { requestCount } = useConversationCounts()
  const typingUserIds = useTypingUserIds()
  const newChatAction = { label: t('messages.newChat'), onPress: () => router.push('/chats/new') }

  const requestsRow = requestCount > 0 && (
    <Card padded={false} contentStyle={styles.requests}>
      <ListRow
        title={t('requests.row', { count: requestCount })}
        leading={
          <View style={styles.requestsIcon}>
            <Icon name="mail-unread-outline" color="primary" />
          </View>
        }
        onPress={() => router.push('/requests')}
      />
    </Card>
  )

  return (
    <>
      <PagedList
        grouped
        query={query}
        header={requestsRow}
        renderItem={({ item }) => (
          <ConversationRow
            conversation={item}
            typingText={formatTyping(item, typingUserIds[item.id])}
          />
        )}
        skeleton={<RowSkeleton />}
        empty={{
          icon: 'chatbubbles-outline',
          title: t('messages.emptyTitle'),
          message: t('messages.emptyMessage'),
          action: newChatAction,
          compact: requestCount > 0,
        }}
        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      />
      {query.items.length > 0 && (
        <Button {...newChatAction} icon="create-outline" style={styles.floatingButton} />
      )}
    </>
  )
}

const useStyles = defineStyles((colors) => ({
  requests: { paddingVertical: spacing.xs },
  requestsIcon: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    ...shadows.floating,
  },
}))
