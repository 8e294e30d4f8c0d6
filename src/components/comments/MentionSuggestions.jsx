import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme'
import { useMentionSuggestions } from '../../hooks/comments/useMentionSuggestions'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Avatar } from '../ui/Avatar'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'

/**
 * One row of people to mention, which leaves the comments in view above a keyboard.
 *
 * @param {object} props
 * @param {string} props.dilemmaId
 * @param {string} props.query - The text after the @.
 * @param {(user: { handle: string }) => void} props.onSelect
 */
export function MentionSuggestions({ dilemmaId, query, onSelect }) {
  const { t } = useTranslation('comments')
  const styles = useStyles()
  const users = useMentionSuggestions(dilemmaId, query)
  if (users.length === 0) return null

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {users.map((user) => (
        <Pressable
          key={user.id}
          aria-label={t('composer.mention', { name: user.displayName, handle: user.handle })}
          onPress={() => onSelect(user)}
          style={styles.suggestion}
        >
          <Avatar user={user} size={32} />
          <Text variant="bodyStrong" color="primary">{`@${user.handle}`}</Text>
        </Pressable>
      ))}
    </ScrollView>
  )
}

const useStyles = defineStyles((colors) => ({
  scroller: { marginHorizontal: -spacing.md },
  row: { gap: spacing.sm, paddingHorizontal: spacing.md },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: 6,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}))
