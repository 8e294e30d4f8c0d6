import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ACTION_ICONS } from '../../constants/moderation'
import { radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { UndoButton } from './UndoButton'

/**
 * Replaces a resolved item, so that the list keeps its order and the action can be undone.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').QueueItem & { resolution: object }} props.item
 */
export function ResolvedCard({ item }) {
  const { t } = useTranslation('moderation')
  const styles = useStyles()
  const { resolution, targetKind, preview } = item
  const { action } = resolution

  return (
    <View style={styles.card}>
      <Icon name={ACTION_ICONS[action] ?? 'people-outline'} color="textSecondary" />
      <View style={styles.text}>
        <Text role="alert" variant="bodyStrong">
          {action ? t(`outcomes.${action}`) : t('queue.resolvedElsewhere')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(`targets.${targetKind}`, { handle: preview.authorHandle })}
        </Text>
      </View>
      {action && <UndoButton entry={resolution} />}
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
}))
