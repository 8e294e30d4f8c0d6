import { useRouter } from 'expo-router'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { fonts, spacing } from '../../constants/theme'
import { useLeaveConversation } from '../../hooks/chat/useLeaveConversation'
import { useQueuedItems } from '../../hooks/offlineQueue/useQueuedItems'
import { useSession } from '../../hooks/session/useSession'
import {
  describeMessage,
  formatPreview,
  getConversationTitle,
  getPeer,
} from '../../lib/chat/conversations'
import { convertQueuedItem } from '../../lib/chat/messageRows'
import { Badge } from '../ui/Badge'
import { Pressable } from '../ui/Pressable'
import { RelativeTime } from '../ui/RelativeTime'
import { showActionMenu } from '../ui/SheetHost'
import { Text } from '../ui/Text'
import { ConversationAvatar } from './ConversationAvatar'

/**
 * @param {object} props
 * @param {import('../../api/generated/types').ConversationDetail} props.conversation
 * @param {string | null} [props.typingText] - Replaces the preview.
 */
export const ConversationRow = memo(function ConversationRow({ conversation, typingText }) {
  const { t } = useTranslation('chat')
  const router = useRouter()
  const { accountId } = useSession()
  const { createLeaveAction } = useLeaveConversation()
  const unsentItem = useQueuedItems('message', conversation.id).at(-1)
  const { unreadCount } = conversation
  const title = getConversationTitle(conversation, accountId)

  function getPreview() {
    if (typingText) return { text: typingText, color: 'primary', isStrong: true }
    if (unsentItem) {
      const text = describeMessage(convertQueuedItem(unsentItem, { id: accountId }, []))
      const color = unsentItem.status === 'failed' ? 'error' : 'textSecondary'
      return { text: t(`preview.${unsentItem.status}`, { text }), color }
    }
    const isStrong = unreadCount > 0
    const text = formatPreview(conversation, accountId)
    return { text, color: isStrong ? 'text' : 'textSecondary', isStrong }
  }

  const preview = getPreview()
  const labelParts = [
    title,
    getPeer(conversation, accountId)?.online && t('common:online'),
    unreadCount > 0 && t('messages.unreadCount', { count: unreadCount }),
    preview.text,
  ]
  const openMenu = () => showActionMenu({ title, actions: [createLeaveAction(conversation)] })

  return (
    <Pressable
      feedback="highlight"
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'options', label: t('messages.options') }]}
      onAccessibilityAction={openMenu}
      onPress={() => router.push(`/chats/${conversation.id}`)}
      onLongPress={openMenu}
      style={styles.row}
    >
      <ConversationAvatar conversation={conversation} size={50} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="subheading" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          <RelativeTime timestamp={conversation.lastActivityAt} />
        </View>
        <View style={styles.line}>
          <Text
            color={preview.color}
            numberOfLines={1}
            style={[styles.fill, preview.isStrong && styles.strong]}
          >
            {preview.text}
          </Text>
          <Badge count={unreadCount} />
        </View>
      </View>
    </Pressable>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  strong: { fontFamily: fonts.semiBold },
})
