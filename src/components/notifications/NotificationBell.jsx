import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { radii } from '../../constants/theme'
import { useUnreadNotificationCount } from '../../hooks/notifications/useUnreadNotificationCount'
import { defineStyles } from '../../hooks/theme/defineStyles'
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
      {count > 0 && <View style={styles.unreadDot} />}
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  unreadDot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 13,
    height: 13,
    pointerEvents: 'none',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.error,
  },
}))
