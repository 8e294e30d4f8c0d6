import { useTranslation } from 'react-i18next'

import { DilemmaList } from '../../components/dilemmas/DilemmaList'
import { Screen } from '../../components/ui/Screen'
import { useSavedDilemmas } from '../../hooks/dilemmas/useDilemmaLists'
import { useEmptyStateActions } from '../../hooks/useEmptyStateActions'

export default function SavedScreen() {
  const { t } = useTranslation('dilemmas')
  const query = useSavedDilemmas()
  const { browseFeedAction } = useEmptyStateActions()

  return (
    <Screen title={t('saved.title')}>
      <DilemmaList
        query={query}
        empty={{
          icon: 'bookmark-outline',
          title: t('saved.emptyTitle'),
          message: t('saved.emptyMessage'),
          action: browseFeedAction,
        }}
      />
    </Screen>
  )
}
