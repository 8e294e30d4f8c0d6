import deburr from 'lodash/deburr'
import uniqBy from 'lodash/uniqBy'

import { getPeer, isGroup } from '../../lib/chat/conversations'
import { useSession } from '../session/useSession'
import { useContacts } from './useContacts'
import { useConversations } from './useConversations'

const foldText = (text) => deburr(text).toLowerCase()

function convertConversation(conversation, viewerId) {
  const { id, name, memberCount } = conversation
  if (isGroup(conversation)) return { id, displayName: name, memberCount, conversationId: id }
  const peer = getPeer(conversation, viewerId)
  return peer && { ...peer, conversationId: id }
}

/**
 * A paged query of recent conversations, then followed people. An item is a user summary or a
 * group's `{ id, displayName, memberCount }`, with `conversationId` if the conversation is known.
 */
export function useRecipients(searchText) {
  const { accountId } = useSession()
  const conversations = useConversations('active')
  const contacts = useContacts(searchText)
  const pattern = foldText(searchText.trim().replace(/^@/, ''))
  const recentRecipients = conversations.items
    .map((conversation) => convertConversation(conversation, accountId))
    .filter(
      (item) => item && foldText(`${item.displayName} ${item.handle ?? ''}`).includes(pattern),
    )

  // People follow the last conversation, so that no row is inserted above one on screen.
  if (conversations.isPending && !conversations.isPaused) return conversations
  if (conversations.hasNextPage && pattern === '')
    return { ...conversations, items: recentRecipients }
  return { ...contacts, items: uniqBy([...recentRecipients, ...contacts.items], 'id') }
}
