import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { TARGET_ICONS } from '../../constants/moderation'
import { spacing } from '../../constants/theme'
import { Avatar } from '../ui/Avatar'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'
import { AuthorHistory } from './AuthorHistory'
import { QueueActions } from './QueueActions'
import { ReportList } from './ReportList'
import { SnapshotPreview } from './SnapshotPreview'

/** @param {{ item: import('../../api/generated/types').QueueItem }} props */
export function QueueCard({ item }) {
  const { t } = useTranslation('moderation')
  const { targetKind, preview, authorHistory, reasonCounts } = item
  const isSensitive = reasonCounts.some(({ reason }) => reason === 'nudity')

  return (
    <Card role="article" contentStyle={styles.card}>
      {item.isUnderage && <Notice tone="aura" icon="pin" text={t('queue.pinned')} />}
      <View style={styles.header}>
        <Avatar user={{ id: authorHistory.userId, displayName: preview.authorDisplayName }} />
        <View style={styles.author}>
          <Text variant="bodyStrong">{preview.authorDisplayName}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`targets.${targetKind}`, { handle: preview.authorHandle })}
          </Text>
        </View>
        <Icon name={TARGET_ICONS[targetKind]} color="textSecondary" />
      </View>
      <SnapshotPreview snapshot={preview} targetKind={targetKind} isBlurred={isSensitive} />
      <ReportList item={item} isBlurred={isSensitive} />
      <AuthorHistory history={authorHistory} />
      <QueueActions item={item} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  author: { flex: 1 },
})
