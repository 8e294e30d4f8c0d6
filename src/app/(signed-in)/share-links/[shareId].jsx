import { Redirect, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { DilemmaSkeleton } from '../../../components/dilemmas/DilemmaSkeleton'
import { EmptyState } from '../../../components/ui/EmptyState'
import { QueryState } from '../../../components/ui/QueryState'
import { Screen } from '../../../components/ui/Screen'
import { ScrollContainer } from '../../../components/ui/ScrollContainer'
import { useShareLink } from '../../../hooks/sharing/useShareLink'
import { useEmptyStateActions } from '../../../hooks/useEmptyStateActions'

/** Resolves a share link to its dilemma, whose vote then credits the sharer. */
export default function ShareLinkScreen() {
  const { t } = useTranslation('sharing')
  const { shareId } = useLocalSearchParams()
  const { query, isUnavailable } = useShareLink(shareId)
  const { browseFeedAction } = useEmptyStateActions()

  return (
    <Screen title={t('dilemmas:title')}>
      {isUnavailable ? (
        <ScrollContainer>
          <EmptyState
            icon="unlink-outline"
            title={t('unavailable.title')}
            message={t('unavailable.message')}
            action={browseFeedAction}
          />
        </ScrollContainer>
      ) : (
        <QueryState query={query} skeleton={<DilemmaSkeleton cardCount={1} />}>
          {(link) => <Redirect href={`/dilemmas/${link.dilemmaId}?shareId=${link.id}`} />}
        </QueryState>
      )}
    </Screen>
  )
}
