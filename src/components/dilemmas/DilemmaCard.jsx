import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { useDilemma } from '../../hooks/dilemmas/useDilemma'
import { useDilemmaStatus } from '../../hooks/dilemmas/useDilemmaStatus'
import { useOpenDilemma } from '../../hooks/dilemmas/useOpenDilemma'
import { useVote } from '../../hooks/dilemmas/useVote'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'
import { CountdownCaption } from './Countdown'
import { DilemmaActions } from './DilemmaActions'
import { DilemmaHeader } from './DilemmaHeader'
import { DilemmaMedia } from './DilemmaMedia'
import { DilemmaOptions } from './DilemmaOptions'
import { DilemmaQuestion } from './DilemmaQuestion'
import { PendingVoteLabel } from './PendingVoteLabel'
import { ResultSummary } from './ResultSummary'

const OVERDUE_REFETCH_INTERVAL_MS = 5000

/**
 * @param {object} props
 * @param {import('../../api/generated/types').DilemmaCard} props.dilemma
 * @param {string} [props.shareId] - The share link to credit for a vote.
 * @param {'feed' | 'detail' | 'chat'} [props.variant]
 */
export const DilemmaCard = memo(function DilemmaCard({ dilemma, shareId, variant = 'feed' }) {
  const { t } = useTranslation('dilemmas')
  const { isAuthor, isOpen, isHidden, isOverdue } = useDilemmaStatus(dilemma)
  const { pendingOptionId, castVote } = useVote(dilemma.id, shareId)
  const openDilemma = useOpenDilemma()

  const isChat = variant === 'chat'
  const isVotePending = Boolean(pendingOptionId)
  const canVote = isOpen && !isAuthor && !dilemma.viewerOptionId && !isVotePending
  const createOpenHandler = (section) =>
    variant === 'detail' ? undefined : () => openDilemma(dilemma, { shareId, section })
  const handleOpen = createOpenHandler()

  const chosenOption = dilemma.options.find(({ id }) => id === dilemma.outcome?.optionId)
  const outcomeBand = chosenOption && {
    icon: 'flag',
    title: t(isAuthor ? 'card.ownOutcome' : 'card.outcome', {
      name: dilemma.author.displayName,
      label: chosenOption.label,
    }),
    text: dilemma.outcome.note,
  }

  return (
    <Card
      role="article"
      band={outcomeBand}
      contentStyle={isChat ? styles.chatContent : styles.content}
    >
      <View style={isChat ? styles.chatBody : styles.body}>
        {isChat ? (
          <Pressable
            role="link"
            accessibilityHint={t('card.openHint')}
            hitSlop={spacing.md}
            onPress={handleOpen}
          >
            <Text variant="bodyStrong" numberOfLines={4}>
              {dilemma.text}
            </Text>
          </Pressable>
        ) : (
          <>
            <DilemmaHeader dilemma={dilemma} />
            <DilemmaQuestion dilemma={dilemma} onPress={handleOpen} />
          </>
        )}
        {isHidden ? (
          <Notice tone="aura" icon="eye-off-outline" text={t('card.hidden')} />
        ) : (
          <DilemmaMedia dilemma={dilemma} />
        )}
        {dilemma.visibility === 'unlisted' && !isHidden && (
          <Notice icon="link-outline" text={t('card.unlisted')} />
        )}
        <DilemmaOptions
          key={dilemma.id}
          dilemma={isHidden ? { ...dilemma, media: [] } : dilemma}
          onVote={canVote ? castVote : undefined}
          pendingOptionId={pendingOptionId}
          compact={isChat}
        />
        {isChat && (isVotePending ? <PendingVoteLabel /> : <CountdownCaption dilemma={dilemma} />)}
      </View>
      {!isChat && (
        <>
          <ResultSummary key={dilemma.id} dilemma={dilemma} />
          <DilemmaActions
            dilemma={dilemma}
            isVotePending={isVotePending}
            onOpenComments={createOpenHandler('comments')}
          />
        </>
      )}
      {isOverdue && <FinalResultsLoader dilemmaId={dilemma.id} />}
    </Card>
  )
})

/** Fetches a dilemma whose deadline has passed until the server answers `closed` or 404. */
function FinalResultsLoader({ dilemmaId }) {
  useDilemma(dilemmaId, {
    refetchInterval: ({ state }) => state.error?.status !== 404 && OVERDUE_REFETCH_INTERVAL_MS,
  })
  return null
}

const styles = StyleSheet.create({
  content: { paddingTop: 14, paddingBottom: spacing.xs },
  body: { gap: 10, paddingBottom: 2 },
  chatContent: { padding: spacing.md },
  chatBody: { gap: spacing.sm },
})
