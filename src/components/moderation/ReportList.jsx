import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { REASON_ICONS } from '../../constants/moderation'
import { spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Button } from '../ui/Button'
import { Chip } from '../ui/Chip'
import { RelativeTime } from '../ui/RelativeTime'
import { Text } from '../ui/Text'
import { SnapshotPreview } from './SnapshotPreview'

const COLLAPSED_REPORT_COUNT = 2

/**
 * The reasons for which a target was reported, and the reports that add a note or a later version.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').QueueItem} props.item
 * @param {boolean} props.isBlurred
 */
export function ReportList({ item, isBlurred }) {
  const { t } = useTranslation('moderation')
  const styles = useStyles()
  const [isExpanded, setIsExpanded] = useState(false)

  const reports = item.reports.filter(({ note, changedPreview }) => note || changedPreview)
  const shownReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT)

  function formatReason({ reason, count }) {
    const label = t(`reasons.${reason}`)
    return count > 1 ? t('reports.reasonCount', { label, count }) : label
  }

  return (
    <View style={styles.list}>
      <View style={styles.summary}>
        <Text variant="bodyStrong" style={styles.reporterCount}>
          {t('reports.reporterCount', { count: item.reporterCount })}
        </Text>
        <RelativeTime timestamp={item.openedAt} />
      </View>
      <View style={styles.reasons}>
        {item.reasonCounts.map((reasonCount) => (
          <Chip
            key={reasonCount.reason}
            tone="error"
            icon={REASON_ICONS[reasonCount.reason]}
            label={formatReason(reasonCount)}
          />
        ))}
      </View>
      {shownReports.map(({ id, note, changedPreview }) => (
        <View key={id} style={styles.report}>
          {Boolean(note) && <Text>{note}</Text>}
          {changedPreview && (
            <>
              <Text variant="caption" color="textSecondary">
                {t('reports.changed', { name: changedPreview.authorDisplayName })}
              </Text>
              <SnapshotPreview
                snapshot={changedPreview}
                targetKind={item.targetKind}
                isBlurred={isBlurred}
              />
            </>
          )}
        </View>
      ))}
      {shownReports.length < reports.length && (
        <Button
          variant="text"
          size="small"
          label={t('reports.showMore', { count: reports.length - shownReports.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  list: { gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reporterCount: { flex: 1 },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  report: {
    gap: spacing.xs,
    paddingLeft: 10,
    borderLeftWidth: 3,
    borderLeftColor: colors.outline,
  },
}))
