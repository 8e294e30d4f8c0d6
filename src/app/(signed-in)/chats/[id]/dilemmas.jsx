import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DilemmaPickerRow } from '../../../../components/chat/DilemmaPickerRow'
import { PagedList } from '../../../../components/ui/PagedList'
import { RowSkeleton } from '../../../../components/ui/RowSkeleton'
import { Screen } from '../../../../components/ui/Screen'
import { SegmentedControl } from '../../../../components/ui/SegmentedControl'
import { useChatAttachments } from '../../../../hooks/chat/useChatAttachments'
import { DILEMMA_SOURCES, useSendableDilemmas } from '../../../../hooks/chat/useSendableDilemmas'
import { useEmptyStateActions } from '../../../../hooks/useEmptyStateActions'
import { useGoBack } from '../../../../hooks/useGoBack'

export default function DilemmaPickerScreen() {
  const { t } = useTranslation('chat')
  const { id } = useLocalSearchParams()
  const goBack = useGoBack()
  const { browseFeedAction } = useEmptyStateActions()
  const { setDilemma } = useChatAttachments(id)
  const [source, setSource] = useState(DILEMMA_SOURCES[0])
  const query = useSendableDilemmas(source)

  function attachDilemma(dilemma) {
    setDilemma(dilemma)
    goBack()
  }

  return (
    <Screen title={t('dilemmaPicker.title')}>
      <PagedList
        grouped
        query={query}
        header={
          <SegmentedControl
            label={t('dilemmaPicker.source')}
            options={DILEMMA_SOURCES.map((value) => ({
              value,
              label: t(`dilemmaPicker.${value}`),
            }))}
            value={source}
            onChange={setSource}
          />
        }
        renderItem={({ item }) => (
          <DilemmaPickerRow dilemma={item} onPress={() => attachDilemma(item)} />
        )}
        skeleton={<RowSkeleton />}
        empty={{
          icon: 'help-circle-outline',
          title: t('dilemmaPicker.emptyTitle'),
          message: t('dilemmaPicker.emptyMessage'),
          action: browseFeedAction,
        }}
      />
    </Screen>
  )
}
