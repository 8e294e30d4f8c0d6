import { useTranslation } from 'react-i18next'

import { useChatNotFoundState } from '../../hooks/chat/useChatNotFoundState'
import { useConversation } from '../../hooks/chat/useConversation'
import { KeyboardAvoidingContainer } from '../ui/KeyboardAvoidingContainer'
import { QueryState } from '../ui/QueryState'
import { Screen } from '../ui/Screen'
import { ChatHeader } from './ChatHeader'
import { ChatSkeleton } from './ChatSkeleton'
import { ChatThread } from './ChatThread'
import { UnsentMessages } from './UnsentMessages'

/**
 * @param {object} props
 * @param {string} props.conversationId
 */
export function ChatScreen({ conversationId }) {
  const { t } = useTranslation('chat')
  const query = useConversation(conversationId)
  const notFoundState = useChatNotFoundState()
  const isNotFound = query.error?.status === 404

  return (
    <Screen
      title={t('chat.title')}
      header={query.data && !isNotFound ? <ChatHeader conversation={query.data} /> : undefined}
    >
      <KeyboardAvoidingContainer>
        <QueryState query={query} skeleton={<ChatSkeleton />} notFound={notFoundState}>
          {(conversation) => <ChatThread conversation={conversation} />}
        </QueryState>
        {isNotFound && <UnsentMessages conversationId={conversationId} />}
      </KeyboardAvoidingContainer>
    </Screen>
  )
}
