import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { radii } from '../../constants/theme'
import { useUnreadNotificationCount } from '../../hooks/notifications/useUnreadNotificationCount'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Badge } from '../ui/Badge'
import { IconButton } from '../ui/IconButton'

export function NotificationBell() {
  const { t } = useTranslation('notifications')
  const styles = useStyles()
  const router = useRouter()
  const count = useUnreadNotificationCount()
  const title = t('title')

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t('common:navigation.unreadTab', { label: title, count }) : title}
        onPress={() => router.push('/notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Badge count={count} />
        </View>
      )}
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 1,
    right: 0,
    padding: 2,
    pointerEvents: 'none',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}))
