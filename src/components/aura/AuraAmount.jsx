import { View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { formatCount } from '../../lib/formatters'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

/**
 * @param {object} props
 * @param {number} props.aura
 * @param {boolean} [props.compact] - Fits a third of a small phone's width.
 */
export function AuraAmount({ aura, compact = false }) {
  const styles = useStyles()

  return (
    <View style={[styles.pill, compact && styles.compact]}>
      <Icon name="sparkles" size={compact ? 12 : 14} color="aura" />
      <Text
        variant={compact ? 'captionStrong' : 'bodyStrong'}
        color="aura"
        maxFontSizeMultiplier={1.2}
        style={styles.amount}
      >
        {formatCount(aura)}
      </Text>
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 30,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.auraContainer,
  },
  compact: { minHeight: 26, paddingHorizontal: spacing.sm },
  amount: { fontVariant: ['tabular-nums'] },
}))
