import { use } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { groupReactions } from '../../lib/chat/reactions'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'
import { ChatContext } from './ChatContext'

// Extends a chip to the minimum touch target.
const HIT_SLOP = { top: 9, bottom: 9, left: 4, right: 4 }

/**
 * One chip for each emoji. Pressing a chip adds or removes the viewer's reaction.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').Message} props.message
 */
export function ReactionChips({ message }) {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const chat = use(ChatContext)

  return (
    <View style={styles.row}>
      {groupReactions(message.reactions, chat).map(({ emoji, count, includesViewer, names }) => (
        <Pressable
          key={emoji}
          aria-label={t('reaction.chip', { emoji, names })}
          accessibilityHint={t(includesViewer ? 'reaction.remove' : 'reaction.add', { emoji })}
          hitSlop={HIT_SLOP}
          disabled={chat.isRequest}
          onPress={() => chat.toggleReaction(message, emoji)}
          style={[styles.chip, includesViewer && styles.ownChip]}
        >
          <Text variant="captionStrong">{count > 1 ? `${emoji} ${count}` : emoji}</Text>
        </Pressable>
      ))}
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -6, paddingHorizontal: spacing.sm },
  chip: {
    minWidth: 36,
    alignItems: 'center',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.surface,
  },
  ownChip: { backgroundColor: colors.primaryContainer },
}))
