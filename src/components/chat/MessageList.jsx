import { FlashList } from '@shopify/flash-list'
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { useChatScroll } from '../../hooks/chat/useChatScroll'
import { useMarkRead } from '../../hooks/chat/useMarkRead'
import { useSession } from '../../hooks/session/useSession'
import { formatReadState } from '../../lib/chat/conversations'
import { buildMessageRows, convertQueuedItem } from '../../lib/chat/messageRows'
import { ListCell } from '../ui/ListCell'
import { ChatIntro } from './ChatIntro'
import { TimeSeparator, UnreadSeparator } from './ChatSeparators'
import { JumpToLatestButton } from './JumpToLatestButton'
import { MessageRow } from './MessageRow'
import { PageStatus } from './PageStatus'
import { TypingIndicator } from './TypingIndicator'

const SCROLL_ANCHORING = { startRenderingFromBottom: true }
/** In screen heights. */
const PAGING_THRESHOLD = 1

const getRowKey = (row) => row.key

function getRowType({ type, message }) {
  if (message?.dilemmaId) return 'dilemma'
  return message?.media ? 'media' : type
}

/**
 * @param {object} props
 * @param {import('react').Ref<{ showLatest: () => void }>} props.ref
 * @param {import('../../api/generated/types').ConversationDetail} props.conversation
 * @param {ReturnType<typeof import('../../hooks/chat/useMessageWindow').useMessageWindow>} props.messageWindow
 * @param {import('../../store/offlineQueue/slice').QueueItem[]} props.queuedItems
 * @param {number | null} props.firstUnreadSequence
 * @param {{ id: string } | null} props.jumpTarget - The message to scroll to and highlight.
 */
export function MessageList({
  ref,
  conversation,
  messageWindow,
  queuedItems,
  firstUnreadSequence,
  jumpTarget,
}) {
  const { t } = useTranslation('chat')
  const { accountId: viewerId } = useSession()
  const { window, loadPage, hasPageFailed, discardHistory } = messageWindow
  const { messages, hasOlder, hasNewer, anchorSequence } = window
  const [isLoaded, setIsLoaded] = useState(false)
  const { isFollowing, scrollToEnd, scrollToRow, listProps } = useChatScroll({
    hasNewer,
    startsAtEnd: anchorSequence === undefined,
  })

  const rows = useMemo(() => {
    const storedKeys = new Set(messages.map((message) => message.idempotencyKey))
    const unsentMessages = queuedItems
      .filter((item) => !hasNewer && !storedKeys.has(item.id))
      .map((item) => convertQueuedItem(item, { id: viewerId }, messages))
    const options = { viewerId, hasOlder, firstUnreadSequence }
    return buildMessageRows([...messages, ...unsentMessages], options)
  }, [firstUnreadSequence, hasNewer, hasOlder, messages, queuedItems, viewerId])

  const [initialIndex] = useState(() =>
    anchorSequence === undefined
      ? undefined
      : rows.findIndex(({ message }) => message?.sequence === anchorSequence),
  )

  const showJumpTarget = useEffectEvent(() => {
    const index = rows.findIndex(({ message }) => message?.id === jumpTarget.id)
    if (index >= 0) scrollToRow(index)
  })
  useEffect(() => {
    if (jumpTarget && isLoaded) showJumpTarget()
  }, [isLoaded, jumpTarget])

  const showLatest = hasNewer ? discardHistory : scrollToEnd
  useImperativeHandle(ref, () => ({ showLatest }))
  useMarkRead(conversation, isFollowing ? (messages.at(-1)?.sequence ?? 0) : 0)

  function renderRow({ item: { type, key, ...row }, index }) {
    if (type === 'time') return <TimeSeparator timestamp={row.timestamp} />
    if (type === 'unread') return <UnreadSeparator />

    const { message } = row
    const showsReadState =
      row.isOwn && index === rows.length - 1 && !hasNewer && message.status === 'visible'
    return (
      <MessageRow
        {...row}
        isHighlighted={message.id === jumpTarget?.id}
        readState={showsReadState && formatReadState(conversation, viewerId, message.sequence)}
      />
    )
  }

  const renderPageStatus = (direction, hasMore) => (
    <PageStatus
      hasMore={hasMore}
      hasFailed={hasPageFailed(direction)}
      onRetry={() => loadPage(direction)}
    />
  )

  return (
    <View role="region" aria-label={t('common:navigation.messages')} style={styles.container}>
      <FlashList
        {...listProps}
        data={rows}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListEmptyComponent={<ChatIntro conversation={conversation} />}
        ListHeaderComponent={rows.length > 0 ? renderPageStatus('older', hasOlder) : null}
        ListFooterComponent={
          hasNewer ? (
            renderPageStatus('newer', true)
          ) : (
            <TypingIndicator conversation={conversation} />
          )
        }
        onLoad={() => setIsLoaded(true)}
        onStartReached={() => loadPage('older')}
        onStartReachedThreshold={PAGING_THRESHOLD}
        onEndReached={() => loadPage('newer')}
        onEndReachedThreshold={PAGING_THRESHOLD}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isFollowing && (
        <JumpToLatestButton unreadCount={conversation.unreadCount} onPress={showLatest} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.md },
})
