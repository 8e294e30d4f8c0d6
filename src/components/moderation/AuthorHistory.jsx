import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { formatDate } from '../../lib/formatters'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

const COUNT_FIELDS = ['suspendedCount', 'hiddenCount', 'dismissedCount', 'otherOpenCount']

/** @param {{ history: import('../../api/generated/types').AuthorHistory }} props */
export function AuthorHistory({ history }) {
  const { t } = useTranslation('moderation')
  const styles = useStyles()

  const facts = [
    ...(history.status === 'active' ? [] : [t(`history.status.${history.status}`)]),
    ...COUNT_FIELDS.filter((field) => history[field] > 0).map((field) =>
      t(`history.${field}`, { count: history[field] }),
    ),
  ]
  const hasViolations = history.suspendedCount + history.hiddenCount > 0
  const color = hasViolations ? 'aura' : 'textSecondary'

  return (
    <View style={styles.history}>
      <Icon
        name={hasViolations ? 'warning-outline' : 'person-circle-outline'}
        size={18}
        color={color}
      />
      <View style={styles.text}>
        <Text variant="captionStrong" color={color}>
          {facts.join(' · ') || t('history.none')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('history.joined', { date: formatDate(history.joinedAt) })}
        </Text>
      </View>
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  history: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  text: { flex: 1 },
}))
