import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Avatar } from '../ui/Avatar'
import { Text } from '../ui/Text'

/**
 * Shows the typed name and handle as other people will see them. It only repeats the fields, so
 * screen readers skip it.
 *
 * @param {{ control: import('react-hook-form').Control }} props
 */
export function ProfilePreview({ control }) {
  const { t } = useTranslation('auth')
  const styles = useStyles()
  const [typedName, handle] = useWatch({ control, name: ['displayName', 'handle'] })
  const displayName = typedName.trim() || t('onboarding.profile.exampleName')

  return (
    <View aria-hidden style={styles.card}>
      <Avatar user={{ id: 'preview', displayName }} size={48} />
      <View style={styles.names}>
        <Text variant="subheading" numberOfLines={1}>
          {displayName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          @{handle || t('onboarding.profile.exampleHandle')}
        </Text>
      </View>
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  names: { flex: 1 },
}))
