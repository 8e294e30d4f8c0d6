import { useCallback, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { spacing } from '../../constants/theme'
import { useComments } from '../../hooks/comments/useComments'
import { useScrollToRow } from '../../hooks/comments/useScrollToRow'
import { BottomInsetAppliedContext } from '../../hooks/theme/useBottomInset'
import { Card } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { KeyboardAvoidingContainer } from '../ui/KeyboardAvoidingContainer'
import { Notice } from '../ui/Notice'
import { PagedList } from '../ui/PagedList'
import { RowSkeleton } from '../ui/RowSkeleton'
import { ScrollContainer } from '../ui/ScrollContainer'
import { Text } from '../ui/Text'
import { CommentComposer } from './CommentComposer'
import { CommentRow } from './CommentRow'
import { MoreRepliesRow } from './MoreRepliesRow'
import { QueuedCommentRow } from './QueuedCommentRow'

const TITLE_ROW = { id: 'title', type: 'title' }
const getRowType = ({ type }) => type

/**
 * The scrolling content of a dilemma's screen: `header`, the comments and the composer.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').DilemmaCard} props.dilemma
 * @param {import('react').ReactNode} props.header
 * @param {string} [props.focusedCommentId] - Shown first, highlighted and scrolled to.
 * @param {boolean} [props.startsAtComments] - Scrolls to the first comments once they load.
 */
export function CommentThread({ dilemma, header, ...listProps }) {
  if (dilemma.state === 'hidden') return <ScrollContainer>{header}</ScrollContainer>
  return (
    <CommentList
      dilemmaId={dilemma.id}
      askerId={dilemma.author.id}
      header={header}
      {...listProps}
    />
  )
}

function CommentList({ dilemmaId, askerId, header, focusedCommentId, startsAtComments }) {
  const { t } = useTranslation('comments')
  const listRef = useRef(null)
  const composerRef = useRef(null)
  const [sentItemId, setSentItemId] = useState(null)
  const { rows, query, isFocusedCommentLoaded, isFocusedCommentNotFound } = useComments(
    dilemmaId,
    focusedCommentId,
  )
  const items = useMemo(() => (rows.length > 0 ? [TITLE_ROW, ...rows] : rows), [rows])
  const focusedRowId = isFocusedCommentLoaded ? focusedCommentId : null
  useScrollToRow(
    listRef,
    items,
    sentItemId ?? focusedRowId ?? (startsAtComments ? TITLE_ROW.id : null),
  )

  const startReply = useCallback((comment) => composerRef.current.startReply(comment), [])
  const renderRow = useCallback(
    ({ item: row }) => {
      if (row.type === 'title') return <Title />
      if (row.type === 'more') return <MoreRepliesRow row={row} />
      if (row.type === 'queued') return <QueuedCommentRow item={row.item} isReply={row.isReply} />
      return (
        <CommentRow
          comment={row.comment}
          isByAsker={row.comment.author?.id === askerId}
          isFocused={row.id === focusedCommentId}
          onReply={startReply}
        />
      )
    },
    [askerId, focusedCommentId, startReply],
  )

  return (
    <KeyboardAvoidingContainer>
      <BottomInsetAppliedContext value>
        <PagedList
          ref={listRef}
          grouped
          compactError
          query={query}
          items={items}
          renderItem={renderRow}
          getItemType={getRowType}
          keyboardDismissMode="interactive"
          header={
            <>
              {isFocusedCommentNotFound && <Notice tone="aura" text={t('notFound')} />}
              {header}
            </>
          }
          skeleton={<RowSkeleton rowCount={3} />}
          empty={
            <Card padded={false}>
              <EmptyState
                compact
                icon="chatbubbles-outline"
                title={t('empty.title')}
                message={t('empty.message')}
              />
            </Card>
          }
        />
      </BottomInsetAppliedContext>
      <CommentComposer ref={composerRef} dilemmaId={dilemmaId} onSent={setSentItemId} />
    </KeyboardAvoidingContainer>
  )
}

function Title() {
  const { t } = useTranslation('comments')
  return (
    <Text role="heading" variant="subheading" style={styles.title}>
      {t('title')}
    </Text>
  )
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
})
