import {
  applyMessages,
  createWindow,
  hasGapBefore,
  refreshSummary,
} from '../lib/chat/messageWindow'
import { flattenPages } from '../lib/pages'
import { updateCachedQueries } from './entityCache'
import { chatKeys } from './queryKeys/chat'

export const MESSAGE_PAGE_SIZE = 40

/** Returns the options of the query for a conversation's newest messages. */
export function createLatestMessagesOptions(api, id) {
  return {
    queryKey: chatKeys.latestMessages(id),
    async queryFn() {
      const { data: page } = await api.listMessages({ id, limit: MESSAGE_PAGE_SIZE })
      return createWindow(page, { maxLength: MESSAGE_PAGE_SIZE })
    },
    staleTime: 0,
  }
}

/** Applies `update` to every cached conversation, in the lists and on its own. */
export function updateCachedConversations(queryClient, update) {
  const updatePage = (page) => ({ ...page, items: page.items.map(update) })
  updateCachedQueries(queryClient, chatKeys.conversations(), (data) =>
    data.pages ? { ...data, pages: data.pages.map(updatePage) } : update(data),
  )
}

function updateCachedConversation(queryClient, id, update) {
  updateCachedConversations(queryClient, (conversation) =>
    conversation.id === id ? update(conversation) : conversation,
  )
}

export function updateMember(conversation, userId, update) {
  if (!conversation.members.some(({ id }) => id === userId)) return conversation
  const members = conversation.members.map((member) =>
    member.id === userId ? { ...member, ...update(member) } : member,
  )
  return { ...conversation, members }
}

export function findListedConversation(queryClient, id) {
  return queryClient
    .getQueriesData({ queryKey: chatKeys.lists() })
    .flatMap(([, data]) => flattenPages(data))
    .find((conversation) => conversation.id === id)
}

export function invalidateConversations(queryClient) {
  queryClient.invalidateQueries({ queryKey: chatKeys.conversations() })
  queryClient.invalidateQueries({ queryKey: chatKeys.counts() })
}

/** Stores the conversation that a command returned. */
export function storeConversation(queryClient, conversation) {
  queryClient.setQueryData(chatKeys.detail(conversation.id), conversation)
  updateCachedConversation(queryClient, conversation.id, () => conversation)
  queryClient.invalidateQueries({ queryKey: chatKeys.lists() })
  queryClient.invalidateQueries({ queryKey: chatKeys.counts() })
}

/** Drops a conversation that the viewer has left or lost access to, with its messages. */
export function removeConversation(queryClient, id) {
  const removeFromPage = (page) => ({ ...page, items: page.items.filter((item) => item.id !== id) })
  updateCachedQueries(queryClient, chatKeys.lists(), (data) => ({
    ...data,
    pages: data.pages.map(removeFromPage),
  }))
  queryClient.removeQueries({ queryKey: chatKeys.messages(id) })
  queryClient.removeQueries({ queryKey: chatKeys.detail(id), type: 'inactive' })
  queryClient.invalidateQueries({ queryKey: chatKeys.counts() })
}

/** Applies the current state of a message to the chat, the quotes of it and the preview. */
export function applyMessageChange(queryClient, message) {
  updateCachedQueries(
    queryClient,
    chatKeys.messages(message.conversationId),
    (window) => window && applyMessages(window, [message]),
  )
  updateCachedConversation(queryClient, message.conversationId, (conversation) =>
    conversation.lastMessage?.id === message.id && message.status !== 'visible'
      ? { ...conversation, lastMessage: refreshSummary(conversation.lastMessage, message) }
      : conversation,
  )
}

/** Adds a message. It may be called twice for one message: by its event and its acknowledgement. */
export function applyNewMessage(queryClient, message) {
  const { conversationId } = message
  const queryKey = chatKeys.messages(conversationId)
  const hasGap = queryClient
    .getQueriesData({ queryKey })
    .some(([, window]) => window && hasGapBefore(window, message))
  applyMessageChange(queryClient, message)
  if (hasGap) queryClient.invalidateQueries({ queryKey })

  // The server gives the idempotency key to the sender alone.
  const isUnread = message.status === 'visible' && !message.idempotencyKey
  updateCachedConversation(queryClient, conversationId, (conversation) =>
    conversation.lastMessage?.sequence >= message.sequence
      ? conversation
      : {
          ...conversation,
          lastMessage: message,
          lastActivityAt: message.createdAt,
          unreadCount: conversation.unreadCount + Number(isUnread),
        },
  )
  if (!findListedConversation(queryClient, conversationId)) {
    queryClient.invalidateQueries({ queryKey: chatKeys.lists() })
  }
}

export function applyReadPosition(queryClient, { conversationId, userId, sequence }, viewerId) {
  const advance = (reader) => ({
    lastReadSequence: Math.max(reader.lastReadSequence ?? 0, sequence),
  })
  updateCachedConversation(queryClient, conversationId, (conversation) => {
    if (userId !== viewerId) return updateMember(conversation, userId, advance)
    const laterMessageCount = Math.max(0, (conversation.lastMessage?.sequence ?? 0) - sequence)
    return {
      ...conversation,
      ...advance(conversation),
      unreadCount: Math.min(conversation.unreadCount, laterMessageCount),
    }
  })
}
