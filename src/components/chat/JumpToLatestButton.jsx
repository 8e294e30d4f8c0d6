import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { shadows, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Badge } from '../ui/Badge'
import { IconButton } from '../ui/IconButton'

/**
 * @param {object} props
 * @param {number} props.unreadCount
 * @param {() => void} props.onPress
 */
export function JumpToLatestButton({ unreadCount, onPress }) {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const labelParts = [
    t('chat.jumpToLatest'),
    unreadCount > 0 && t('messages.unreadCount', { count: unreadCount }),
  ]

  return (
    <View style={styles.container}>
      <IconButton
        icon="chevron-down"
        color="primary"
        label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.button}
      />
      <Badge count={unreadCount} style={styles.badge} />
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  container: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  button: {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  badge: { position: 'absolute', top: -6, right: -2, pointerEvents: 'none' },
}))
