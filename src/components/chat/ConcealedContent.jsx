import { defineStyles } from '../../hooks/theme/defineStyles'
import { spacing } from '../../constants/theme'
import { Icon } from '../ui/Icon'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'

/**
 * Stands in for an attachment of a request. Nothing is downloaded until it is pressed.
 *
 * @param {object} props - Also takes the props of Pressable.
 * @param {string} props.text
 */
export function ConcealedContent({ text, style, ...pressableProps }) {
  const styles = useStyles()

  return (
    <Pressable {...pressableProps} aria-label={text} style={[styles.cover, style]}>
      <Icon name="eye-off-outline" size={28} color="textSecondary" />
      <Text variant="captionStrong" color="textSecondary" align="center">
        {text}
      </Text>
    </Pressable>
  )
}

const useStyles = defineStyles((colors) => ({
  cover: {
    minHeight: 132,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.outline,
  },
}))
