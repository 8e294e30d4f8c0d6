import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { useLadder } from '../../hooks/aura/useLadder'
import { useEmptyStateActions } from '../../hooks/useEmptyStateActions'
import { PagedList } from '../ui/PagedList'
import { RowSkeleton } from '../ui/RowSkeleton'
import { SegmentedControl } from '../ui/SegmentedControl'
import { Text } from '../ui/Text'
import { LadderPodium, LadderPodiumSkeleton, PODIUM_SIZE } from './LadderPodium'
import { LadderRow } from './LadderRow'

const PERIODS = ['week', 'all_time']

const getUserId = (entry) => entry.user.id
const renderEntry = ({ item }) => <LadderRow entry={item} />

/** The top users of a period, with the viewer's own position pinned below them. */
export function Ladder() {
  const { t } = useTranslation('aura')
  const { postDilemmaAction } = useEmptyStateActions()
  const [period, setPeriod] = useState('week')
  const { query, viewerEntry } = useLadder(period)
  const hasPodium = query.items.length >= PODIUM_SIZE

  const header = (
    <>
      <SegmentedControl
        label={t('ladder.periodsLabel')}
        options={PERIODS.map((value) => ({ value, label: t(`ladder.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {query.isLoading && <LadderPodiumSkeleton />}
      {hasPodium && <LadderPodium entries={query.items.slice(0, PODIUM_SIZE)} />}
    </>
  )
  const empty = {
    icon: 'trophy-outline',
    title: t(`ladder.emptyTitle.${period}`),
    message: t('ladder.emptyMessage'),
    action: postDilemmaAction,
  }
  const footer = query.items.length > 0 && (
    <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
      {t(`ladder.note.${period}`)}
    </Text>
  )

  return (
    <>
      <PagedList
        grouped
        query={query}
        items={hasPodium ? query.items.slice(PODIUM_SIZE) : query.items}
        keyExtractor={getUserId}
        renderItem={renderEntry}
        header={header}
        footer={footer}
        skeleton={<RowSkeleton />}
        empty={hasPodium ? null : empty}
      />
      {viewerEntry && (
        <View style={styles.pinned}>
          <LadderRow entry={viewerEntry} isPinned />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  note: { paddingTop: spacing.md },
  pinned: { marginTop: -spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
})
