import { memo, use } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { spacing } from '../../constants/theme'
import { useMessageMenu } from '../../hooks/chat/useMessageMenu'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { useOpenProfile } from '../../hooks/users/useOpenProfile'
import { hasBubble } from '../../lib/chat/messageRows'
import { Avatar } from '../ui/Avatar'
import { IconButton } from '../ui/IconButton'
import { Pressable } from '../ui/Pressable'
import { AVATAR_SIZE } from './bubbleMetrics'
import { ChatContext } from './ChatContext'
import { DeliveryStatus } from './DeliveryStatus'
import { MessageBubble } from './MessageBubble'
import { MessageGestures } from './MessageGestures'
import { ReactionChips } from './ReactionChips'
import { SharedDilemma } from './SharedDilemma'

/**
 * @param {object} props
 * @param {import('../../api/generated/types').Message} props.message - Stored, or converted from the queue.
 * @param {boolean} props.isOwn
 * @param {boolean} props.startsGroup - The first of consecutive messages from one sender.
 * @param {boolean} props.endsGroup
 * @param {boolean} props.showsName - The first of those messages that has room for the name.
 * @param {boolean} props.isHighlighted
 * @param {string | false} props.readState - Such as "Seen".
 */
export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  startsGroup,
  endsGroup,
  showsName,
  isHighlighted,
  readState,
}) {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const { isGroup } = use(ChatContext)
  const { reply, openMenu, accessibilityProps } = useMessageMenu(message, isOwn)
  const showsSender = isGroup && !isOwn

  return (
    <View style={startsGroup && styles.groupStart}>
      <MessageGestures messageId={message.id} onReply={reply} onLongPress={openMenu}>
        <View
          testID={isHighlighted ? 'highlighted-message' : undefined}
          style={[styles.row, isOwn && styles.ownRow, isHighlighted && styles.highlighted]}
        >
          <View style={[styles.line, isOwn && styles.ownLine]}>
            {showsSender && (
              <View style={styles.avatar}>
                {endsGroup && <SenderAvatar sender={message.sender} />}
              </View>
            )}
            <View style={[styles.content, isOwn && styles.ownContent]}>
              {Boolean(message.dilemmaId) && <SharedDilemma message={message} />}
              {hasBubble(message) && (
                <MessageBubble
                  message={message}
                  isOwn={isOwn}
                  startsGroup={startsGroup}
                  senderName={showsSender && showsName ? message.sender?.displayName : undefined}
                  accessibilityProps={accessibilityProps}
                />
              )}
            </View>
            {/* A card's own controls take a screen reader's focus, so its actions need a button. */}
            {!hasBubble(message) && (
              <IconButton
                icon="ellipsis-vertical"
                size={18}
                color="textSecondary"
                label={t('message.options')}
                onPress={openMenu}
                style={styles.options}
                {...accessibilityProps}
              />
            )}
          </View>
          {message.reactions.length > 0 && (
            <View style={showsSender && styles.indented}>
              <ReactionChips message={message} />
            </View>
          )}
          <DeliveryStatus message={message} readState={readState} />
        </View>
      </MessageGestures>
    </View>
  )
})

function SenderAvatar({ sender }) {
  const openProfile = useOpenProfile()
  const avatar = <Avatar user={sender} size={AVATAR_SIZE} />
  if (!sender) return avatar

  return (
    <Pressable
      role="link"
      aria-label={sender.displayName}
      hitSlop={spacing.sm}
      onPress={() => openProfile(sender)}
    >
      {avatar}
    </Pressable>
  )
}

const useStyles = defineStyles((colors) => ({
  groupStart: { paddingTop: 6 },
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.md, paddingVertical: 1.5 },
  ownRow: { alignItems: 'flex-end' },
  highlighted: { backgroundColor: colors.resultFill },
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'flex-end' },
  ownLine: { flexDirection: 'row-reverse' },
  avatar: { width: AVATAR_SIZE + spacing.sm, alignItems: 'flex-start' },
  indented: { paddingLeft: AVATAR_SIZE + spacing.sm },
  content: { flexShrink: 1, maxWidth: '80%', alignItems: 'flex-start', gap: 3 },
  ownContent: { alignItems: 'flex-end' },
  options: { alignSelf: 'center' },
}))
