import { i18n } from '../../i18n'

export const isGroup = (conversation) => conversation.kind === 'group'

/** Returns the other member of a direct conversation. A deleted account leaves none. */
export function getPeer(conversation, viewerId) {
  return isGroup(conversation) ? undefined : conversation.members.find(({ id }) => id !== viewerId)
}

/** Returns who sent a request: the peer, or the owner of the group. */
export function getRequester(conversation, viewerId) {
  return (
    getPeer(conversation, viewerId) ??
    conversation.members.find(({ id }) => id === conversation.ownerId && id !== viewerId)
  )
}

export function getConversationTitle(conversation, viewerId) {
  return (
    conversation.name ??
    getPeer(conversation, viewerId)?.displayName ??
    i18n.t('chat:deletedAccount')
  )
}

/** The members whom a block or suspension hides from the viewer. */
export function countHiddenMembers(conversation) {
  return conversation.memberCount - conversation.members.length
}

/** Returns one line for a message, quote or preview: its text, or else what it holds. */
export function describeMessage({ status, body, media, dilemmaId }) {
  if (status !== 'visible') return i18n.t(`chat:placeholder.${status}`)
  return body || i18n.t(`chat:attachment.${dilemmaId ? 'dilemma' : (media?.kind ?? 'photo')}`)
}

/** Returns the second line of a conversation's row, such as "June: navy, obviously". */
export function formatPreview(conversation, viewerId) {
  const message = conversation.lastMessage
  if (!message) return i18n.t('chat:preview.empty')
  if (message.status !== 'visible') return describeMessage(message)

  const kind = message.dilemmaId ? 'dilemma' : (message.media?.kind ?? 'photo')
  const text = message.body.replace(/\s+/g, ' ') || i18n.t(`chat:preview.${kind}`)
  if (message.sender.id === viewerId) return i18n.t('chat:preview.own', { text })
  if (!isGroup(conversation)) return text
  return i18n.t('chat:preview.named', { name: message.sender.displayName, text })
}

/** Returns "typing…", with names in a group, or null while no member in `userIds` is typing. */
export function formatTyping(conversation, userIds = []) {
  const typists = conversation.members.filter(({ id }) => userIds.includes(id))
  if (typists.length === 0) return null
  if (!isGroup(conversation)) return i18n.t('chat:typing.direct')
  return i18n.t('chat:typing.group', { count: typists.length, name: typists[0].displayName })
}

/** Returns "Sent", "Seen" or "Seen by 2" for the viewer's message with `sequence`. */
export function formatReadState(conversation, viewerId, sequence) {
  const count = conversation.members.filter(
    ({ id, lastReadSequence }) => id !== viewerId && lastReadSequence >= sequence,
  ).length
  if (count === 0) return i18n.t('chat:status.sent')
  return isGroup(conversation)
    ? i18n.t('chat:status.seenBy', { count })
    : i18n.t('chat:status.seen')
}
