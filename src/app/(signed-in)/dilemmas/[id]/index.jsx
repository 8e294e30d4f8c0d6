import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { CommentThread } from '../../../../components/comments/CommentThread'
import { AuthorTools } from '../../../../components/dilemmas/AuthorTools'
import { DilemmaCard } from '../../../../components/dilemmas/DilemmaCard'
import { DilemmaHeaderActions } from '../../../../components/dilemmas/DilemmaHeaderActions'
import { DilemmaSkeleton } from '../../../../components/dilemmas/DilemmaSkeleton'
import { QueryState } from '../../../../components/ui/QueryState'
import { Screen } from '../../../../components/ui/Screen'
import { useDilemma } from '../../../../hooks/dilemmas/useDilemma'
import { useLiveResults } from '../../../../hooks/dilemmas/useLiveResults'
import { useEmptyStateActions } from '../../../../hooks/useEmptyStateActions'

export default function DilemmaScreen() {
  const { t } = useTranslation('dilemmas')
  const { id, shareId, commentId, section } = useLocalSearchParams()
  const query = useDilemma(id)
  const { browseFeedAction } = useEmptyStateActions()
  const dilemma = query.error?.status === 404 ? undefined : query.data
  useLiveResults(dilemma)

  function renderContent() {
    const header = (
      <>
        <DilemmaCard dilemma={dilemma} shareId={shareId} variant="detail" />
        <AuthorTools dilemma={dilemma} />
      </>
    )
    return (
      <CommentThread
        dilemma={dilemma}
        header={header}
        focusedCommentId={commentId}
        startsAtComments={section === 'comments'}
      />
    )
  }

  return (
    <Screen title={t('title')} actions={dilemma && <DilemmaHeaderActions dilemma={dilemma} />}>
      <QueryState
        query={query}
        skeleton={<DilemmaSkeleton cardCount={1} />}
        notFound={{
          icon: 'eye-off-outline',
          title: t('notFound.title'),
          message: t('notFound.message'),
          action: browseFeedAction,
        }}
      >
        {renderContent}
      </QueryState>
    </Screen>
  )
}
