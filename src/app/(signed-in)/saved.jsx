import { useTranslation } from 'react-i18next'

import { DilemmaList } from '../../components/dilemmas/DilemmaList'
import { Screen } from '../../components/ui/Screen'
import { useBrowseFeedAction } from '../../hooks/dilemmas/useBrowseFeedAction'
import { useSavedDilemmas } from '../../hooks/dilemmas/useDilemmaLists'

export default function SavedScreen() {
  const { t } = useTranslation('dilemmas')
  const query = useSavedDilemmas()
  const action = useBrowseFeedAction()

  return (
    <Screen title={t('saved.title')}>
      <DilemmaList
        query={query}
        empty={{
          icon: 'bookmark-outline',
          title: t('saved.emptyTitle'),
          message: t('saved.emptyMessage'),
          action,
        }}
      />
    </Screen>
  )
}
