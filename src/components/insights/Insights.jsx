import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { useDilemmaStatus } from '../../hooks/dilemmas/useDilemmaStatus'
import { useInsights } from '../../hooks/insights/useInsights'
import { useShareDilemma } from '../../hooks/sharing/useShareDilemma'
import { formatDuration, formatNumber } from '../../lib/formatters'
import { Card } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { QueryState } from '../ui/QueryState'
import { ScrollContainer } from '../ui/ScrollContainer'
import { Text } from '../ui/Text'
import { DemographicsCard } from './DemographicsCard'
import { InsightsSkeleton } from './InsightsSkeleton'
import { VerdictCard } from './VerdictCard'
import { VoteChart } from './VoteChart'

/** @param {{ dilemma: import('../../api/generated/types').DilemmaCard }} props - The viewer's own. */
export function Insights({ dilemma }) {
  const { t } = useTranslation('insights')
  const query = useInsights(dilemma.id, dilemma.voteCount)
  const { isOpen } = useDilemmaStatus(dilemma)
  const shareDilemma = useShareDilemma()
  const shareAction = { label: t('dilemmas:actions.share'), onPress: () => shareDilemma(dilemma) }

  return (
    <QueryState query={query} skeleton={<InsightsSkeleton />}>
      {(insights) => (
        <ScrollContainer onRefresh={query.refetch}>
          <VerdictCard dilemma={dilemma} />
          {insights.voteCount > 0 ? (
            <>
              <Statistics insights={insights} />
              <VoteChart histogram={insights.histogram} />
              <DemographicsCard insights={insights} isOpen={isOpen} />
            </>
          ) : (
            <EmptyState
              icon="stats-chart-outline"
              title={t(isOpen ? 'empty.openTitle' : 'empty.closedTitle')}
              message={t(isOpen ? 'empty.openMessage' : 'empty.closedMessage')}
              action={isOpen ? shareAction : undefined}
            />
          )}
        </ScrollContainer>
      )}
    </QueryState>
  )
}

function Statistics({ insights: { medianSecondsToVote, demographics } }) {
  const { t } = useTranslation('insights')

  return (
    <View style={styles.statistics}>
      <Statistic label={t('medianTime')} value={formatDuration(medianSecondsToVote)} />
      {demographics && (
        <Statistic label={t('averageAge')} value={formatNumber(demographics.averageAge)} />
      )}
    </View>
  )
}

function Statistic({ label, value }) {
  return (
    <Card accessible style={styles.statistic} contentStyle={styles.statisticContent}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', gap: spacing.md },
  statistic: { flex: 1 },
  statisticContent: { justifyContent: 'space-between', gap: 2 },
})
