import { useWindowDimensions, View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Button } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'

const TOP_OFFSET_RATIO = 0.14

/**
 * @param {object} props
 * @param {string} props.icon - An Ionicons name.
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {{ label: string, onPress: () => void }} [props.action] - The next step.
 * @param {boolean} [props.compact] - For use above or below other content.
 */
export function EmptyState({ icon, title, message, action, compact = false }) {
  const styles = useStyles()
  const { height } = useWindowDimensions()

  return (
    <View style={[styles.container, !compact && { paddingTop: height * TOP_OFFSET_RATIO }]}>
      <View style={[styles.iconCircle, compact && styles.compactIconCircle]}>
        <Icon name={icon} size={compact ? 30 : 42} color="primary" />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && (
        <Button
          variant="tonal"
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  container: { alignItems: 'center', gap: 6, padding: spacing.xl },
  iconCircle: {
    width: 96,
    height: 96,
    marginBottom: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  compactIconCircle: { width: 64, height: 64, marginBottom: spacing.xs },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md, minWidth: 140, maxWidth: '100%' },
}))
