import { useTranslation } from 'react-i18next'

import { DilemmaList } from '../../components/dilemmas/DilemmaList'
import { Screen } from '../../components/ui/Screen'
import { useMyVotes } from '../../hooks/dilemmas/useDilemmaLists'
import { useEmptyStateActions } from '../../hooks/useEmptyStateActions'

export default function MyVotesScreen() {
  const { t } = useTranslation('dilemmas')
  const query = useMyVotes()
  const { browseFeedAction } = useEmptyStateActions()

  return (
    <Screen title={t('myVotes.title')} subtitle={t('myVotes.privacy')}>
      <DilemmaList
        query={query}
        empty={{
          icon: 'checkmark-done-outline',
          title: t('myVotes.emptyTitle'),
          message: t('myVotes.emptyMessage'),
          action: browseFeedAction,
        }}
      />
    </Screen>
  )
}
