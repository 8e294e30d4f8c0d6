import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { useIsOnline } from '../../hooks/useIsOnline'
import { Icon } from './Icon'
import { Text } from './Text'

export function OfflineBanner() {
  const { t } = useTranslation()
  const styles = useStyles()
  if (useIsOnline()) return null

  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="aura" />
      <Text variant="captionStrong" color="aura">
        {t('offline')}
      </Text>
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: 7,
    backgroundColor: colors.auraContainer,
  },
}))
