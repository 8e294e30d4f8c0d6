import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { describeMessage } from '../../lib/chat/conversations'
import { groupReactions } from '../../lib/chat/reactions'
import { formatDayLabel, formatTime } from '../../lib/formatters'
import { IconButton } from '../ui/IconButton'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'

const QUICK_EMOJIS = ['❤️', '👍', '😂', '😮', '🤔']
// prettier-ignore
const MORE_EMOJIS = ['👎', '😢', '😍', '🔥', '🎉', '👏', '🙏', '💯', '👀', '😅', '😭', '🙄', '😬', '🤷', '💀', '✅', '❌', '✨', '🥰']

/**
 * The top of a message's menu: the message, who reacted to it, and the reactions to choose from.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').Message} props.message
 * @param {import('../../api/generated/types').Member[]} props.members
 * @param {string} props.viewerId
 * @param {((emoji: string) => void) | false} props.onReact
 */
export function MessageMenuHeader({ message, members, viewerId, onReact }) {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const [isExpanded, setIsExpanded] = useState(false)
  const groups = groupReactions(message.reactions, { members, viewerId })
  const ownEmoji = groups.find((group) => group.includesViewer)?.emoji

  const renderEmoji = (emoji) => (
    <View key={emoji} style={styles.cell}>
      <Pressable
        aria-label={t(emoji === ownEmoji ? 'reaction.remove' : 'reaction.add', { emoji })}
        onPress={() => onReact(emoji)}
        style={[styles.emojiButton, emoji === ownEmoji && styles.selected]}
      >
        <Text allowFontScaling={false} style={styles.emoji}>
          {emoji}
        </Text>
      </Pressable>
    </View>
  )

  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <Text variant="caption" color="textSecondary">
          {t('chat.timeSeparator', {
            day: formatDayLabel(message.createdAt),
            time: formatTime(message.createdAt),
          })}
        </Text>
        <Text numberOfLines={2}>{describeMessage(message)}</Text>
        {groups.map(({ emoji, names }) => (
          <Text key={emoji} variant="caption" color="textSecondary">
            {`${emoji}  ${names}`}
          </Text>
        ))}
      </View>
      {onReact && (
        <View style={styles.emojis}>
          {QUICK_EMOJIS.map(renderEmoji)}
          {isExpanded ? (
            MORE_EMOJIS.map(renderEmoji)
          ) : (
            <View style={styles.cell}>
              <IconButton
                icon="add"
                variant="tonal"
                label={t('reaction.more')}
                onPress={() => setIsExpanded(true)}
              />
            </View>
          )}
        </View>
      )}
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  container: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  summary: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.picture,
    backgroundColor: colors.surfaceVariant,
  },
  emojis: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: { width: '16.66%', alignItems: 'center' },
  emojiButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.resultFill },
  emoji: { fontSize: 26, lineHeight: 34 },
}))
