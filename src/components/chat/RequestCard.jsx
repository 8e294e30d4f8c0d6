import { useRouter } from 'expo-router'
import times from 'lodash/times'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme'
import { useSession } from '../../hooks/session/useSession'
import { formatPreview, getConversationTitle, getPeer } from '../../lib/chat/conversations'
import { Card } from '../ui/Card'
import { Pressable } from '../ui/Pressable'
import { RelativeTime } from '../ui/RelativeTime'
import { Skeleton, SkeletonGroup } from '../ui/Skeleton'
import { Text } from '../ui/Text'
import { showToast } from '../ui/Toast'
import { ConversationAvatar } from './ConversationAvatar'
import { RequestActions } from './RequestActions'

/**
 * @param {object} props
 * @param {import('../../api/generated/types').ConversationDetail} props.conversation
 */
export function RequestCard({ conversation }) {
  const { t } = useTranslation('chat')
  const router = useRouter()
  const { accountId } = useSession()
  const peer = getPeer(conversation, accountId)
  const title = getConversationTitle(conversation, accountId)
  const openChat = () => router.push(`/chats/${conversation.id}`)

  const handleAccepted = () =>
    showToast(t('requests.accepted'), { action: { label: t('requests.open'), onPress: openChat } })

  return (
    <Card role="article" aria-label={title} contentStyle={styles.card}>
      <Pressable onPress={openChat} style={styles.summary}>
        <View style={styles.header}>
          <ConversationAvatar conversation={conversation} size={44} />
          <View style={styles.names}>
            <Text variant="subheading" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {peer ? `@${peer.handle}` : t('memberCount', { count: conversation.memberCount })}
            </Text>
          </View>
          <RelativeTime timestamp={conversation.lastActivityAt} />
        </View>
        <Text numberOfLines={3}>{formatPreview(conversation, accountId)}</Text>
      </Pressable>
      <RequestActions
        key={conversation.id}
        conversation={conversation}
        onAccepted={handleAccepted}
      />
    </Card>
  )
}

export function RequestSkeleton() {
  return (
    <SkeletonGroup style={styles.card}>
      {times(2, (index) => (
        <Card key={index} contentStyle={styles.card}>
          <View style={styles.header}>
            <Skeleton width={44} height={44} />
            <Skeleton width={120} />
          </View>
          <Skeleton width="80%" />
          <Skeleton height={MIN_TOUCH_TARGET} />
        </Card>
      ))}
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
})
