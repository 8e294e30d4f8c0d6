import { useCallback, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { spacing } from '../../constants/theme'
import { useMessageActions } from '../../hooks/chat/useMessageActions'
import { useMessageWindow } from '../../hooks/chat/useMessageWindow'
import { useQuoteJump } from '../../hooks/chat/useQuoteJump'
import { useQueuedItems } from '../../hooks/offlineQueue/useQueuedItems'
import { useSession } from '../../hooks/session/useSession'
import { useGoBack } from '../../hooks/useGoBack'
import { getPeer, isGroup } from '../../lib/chat/conversations'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { QueryState } from '../ui/QueryState'
import { ScreenFooter } from '../ui/ScreenFooter'
import { Text } from '../ui/Text'
import { ChatComposer } from './ChatComposer'
import { ChatContext } from './ChatContext'
import { ChatSkeleton } from './ChatSkeleton'
import { MessageList } from './MessageList'
import { RequestActions } from './RequestActions'

const EMPTY_WINDOW = { messages: [], hasOlder: false, hasNewer: false }

/**
 * The messages of a conversation above its input bar.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').ConversationDetail} props.conversation
 */
export function ChatThread({ conversation }) {
  const { t } = useTranslation('chat')
  const goBack = useGoBack()
  const { accountId } = useSession()
  const inputRef = useRef(null)
  const listRef = useRef(null)
  const [replyTarget, setReplyTarget] = useState(null)
  const messageWindow = useMessageWindow(conversation)
  const { query, window = EMPTY_WINDOW } = messageWindow
  const queuedItems = useQueuedItems('message', conversation.id)
  const messageActions = useMessageActions({ isDirectChat: !isGroup(conversation) })
  const { jumpTarget, jumpToMessage } = useQuoteJump(messageWindow)
  // Fixed when the chat opens, so that the marker stays while the messages are being read.
  const [firstUnreadSequence] = useState(
    conversation.unreadCount > 0 ? conversation.lastReadSequence + 1 : null,
  )

  const peer = getPeer(conversation, accountId)
  const isGroupChat = isGroup(conversation)
  const isRequest = conversation.state === 'request'
  const canSend = isGroupChat || Boolean(peer)
  const { members } = conversation

  const reply = useCallback((message) => {
    setReplyTarget(message)
    inputRef.current?.focus()
  }, [])

  const context = useMemo(
    () => ({
      ...messageActions,
      isGroup: isGroupChat,
      isRequest,
      canSend,
      members,
      viewerId: accountId,
      reply,
      jumpToMessage,
    }),
    [accountId, canSend, isGroupChat, isRequest, jumpToMessage, members, messageActions, reply],
  )

  function handleSent() {
    setReplyTarget(null)
    listRef.current?.showLatest()
  }

  // The loaded copy shows a deletion that happens while the reply is being written.
  const quotedMessage =
    replyTarget && (window.messages.find(({ id }) => id === replyTarget.id) ?? replyTarget)

  return (
    <ChatContext value={context}>
      {window === EMPTY_WINDOW && queuedItems.length === 0 ? (
        <QueryState query={query} skeleton={<ChatSkeleton />} />
      ) : (
        <MessageList
          key={window.anchorSequence ?? window === EMPTY_WINDOW}
          ref={listRef}
          conversation={conversation}
          messageWindow={{ ...messageWindow, window }}
          queuedItems={queuedItems}
          firstUnreadSequence={firstUnreadSequence}
          jumpTarget={jumpTarget}
        />
      )}
      {isRequest && (
        <Card style={styles.request} contentStyle={styles.requestContent}>
          <Text variant="caption" color="textSecondary" align="center">
            {peer ? t('requests.direct', { name: peer.displayName }) : t('requests.group')}
          </Text>
          <RequestActions conversation={conversation} onDismissed={goBack} />
        </Card>
      )}
      {canSend ? (
        <ChatComposer
          conversationId={conversation.id}
          quotedMessage={quotedMessage}
          inputRef={inputRef}
          onCancelReply={() => setReplyTarget(null)}
          onSent={handleSent}
        />
      ) : (
        <ScreenFooter>
          <Notice text={t('chat.peerDeleted')} />
        </ScreenFooter>
      )}
    </ChatContext>
  )
}

const styles = StyleSheet.create({
  request: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  requestContent: { gap: spacing.md, padding: spacing.md },
})
