import { Redirect, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { Insights } from '../../../../components/insights/Insights'
import { InsightsSkeleton } from '../../../../components/insights/InsightsSkeleton'
import { QueryState } from '../../../../components/ui/QueryState'
import { Screen } from '../../../../components/ui/Screen'
import { useDilemma } from '../../../../hooks/dilemmas/useDilemma'
import { useLiveResults } from '../../../../hooks/dilemmas/useLiveResults'
import { useSession } from '../../../../hooks/session/useSession'

export default function InsightsScreen() {
  const { t } = useTranslation('dilemmas')
  const { id } = useLocalSearchParams()
  const { accountId } = useSession()
  const query = useDilemma(id)
  const dilemma = query.data
  useLiveResults(dilemma)

  // The dilemma's own screen explains why it is deleted or hidden, and is what others may see.
  const isUnavailable =
    query.error?.status === 404 ||
    (dilemma && (dilemma.author.id !== accountId || dilemma.state === 'hidden'))
  if (isUnavailable) return <Redirect href={`/dilemmas/${id}`} />

  return (
    <Screen title={t('actions.insights')}>
      <QueryState query={query} skeleton={<InsightsSkeleton />}>
        {() => <Insights dilemma={dilemma} />}
      </QueryState>
    </Screen>
  )
}
