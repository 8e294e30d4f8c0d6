import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ACTION_ICONS } from '../../constants/moderation'
import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme'
import { formatDate, formatTime } from '../../lib/formatters'
import { Card } from '../ui/Card'
import { Chip } from '../ui/Chip'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { SnapshotPreview } from './SnapshotPreview'
import { UndoButton } from './UndoButton'

/** @param {{ entry: import('../../api/generated/types').LogEntry }} props */
export function LogCard({ entry }) {
  const { t } = useTranslation('moderation')
  const { action, targetKind, preview, reason, undoneAt } = entry
  const iconColor = action === 'dismiss' ? 'primary' : 'error'

  const formatSignature = (key, handle, timestamp) =>
    t(key, {
      moderator: handle ? `@${handle}` : t('log.deletedModerator'),
      date: formatDate(timestamp),
      time: formatTime(timestamp),
    })

  return (
    <Card role="article" contentStyle={styles.card}>
      <View style={styles.header}>
        <Icon name={ACTION_ICONS[action]} color={undoneAt ? 'textSecondary' : iconColor} />
        <View style={styles.title}>
          <Text variant="bodyStrong">{t(`outcomes.${action}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {preview
              ? t(`targets.${targetKind}`, { handle: preview.authorHandle })
              : t(`kinds.${targetKind}`)}
          </Text>
        </View>
        {undoneAt ? <Chip label={t('log.undone')} /> : <UndoButton entry={entry} variant="tonal" />}
      </View>
      {preview ? (
        <SnapshotPreview
          snapshot={preview}
          targetKind={targetKind}
          isBlurred={action !== 'dismiss'}
        />
      ) : (
        <Text color="textSecondary">{t('log.purged')}</Text>
      )}
      {Boolean(reason) && <Text>{t('log.reason', { reason })}</Text>}
      <View>
        <Text variant="caption" color="textSecondary">
          {formatSignature('log.decidedBy', entry.moderatorHandle, entry.createdAt)}
        </Text>
        {undoneAt && (
          <Text variant="caption" color="textSecondary">
            {formatSignature('log.undoneBy', entry.undoneByHandle, undoneAt)}
          </Text>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
  },
  title: { flex: 1 },
})
