import { randomUUID } from 'node:crypto'

import { buildAccount, buildUserSummary } from './users'

export const CONVERSATION_ID = randomUUID()
export const viewer = buildAccount()
export const mara = buildUserSummary()
export const june = buildUserSummary({ handle: 'june', displayName: 'June' })

export function buildMember({ id, handle, displayName, avatarUrl, rank }, overrides) {
  const summary = { id, handle, displayName, avatarUrl, rank }
  return { ...summary, online: false, hasAccepted: true, lastReadSequence: 0, ...overrides }
}

/** A direct conversation between `viewer` and `mara`. */
export function buildConversation(overrides) {
  return {
    id: CONVERSATION_ID,
    kind: 'direct',
    name: null,
    ownerId: null,
    state: 'active',
    members: [buildMember(viewer), buildMember(mara)],
    memberCount: 2,
    lastMessage: buildMessage(1),
    lastReadSequence: 0,
    unreadCount: 0,
    version: 0,
    lastActivityAt: new Date(Date.now() - 60_000).toISOString(),
    ...overrides,
  }
}

/** A group of `viewer`, who owns it, `mara` and `june`. */
export function buildGroup(overrides) {
  return buildConversation({
    kind: 'group',
    name: 'Weekend crew',
    ownerId: viewer.id,
    members: [viewer, mara, june].map((user) => buildMember(user)),
    memberCount: 3,
    ...overrides,
  })
}

/** A message from `mara`. Equal sequences give equal ids. */
export function buildMessage(sequence, overrides) {
  return {
    id: `message-${sequence}`,
    conversationId: CONVERSATION_ID,
    sequence,
    version: sequence,
    status: 'visible',
    deletedForAll: false,
    sender: mara,
    body: `Message ${sequence}`,
    media: null,
    dilemmaId: null,
    shareId: null,
    idempotencyKey: null,
    quote: null,
    reactions: [],
    createdAt: new Date().toISOString(),
    ...overrides,
  }
}

export function buildOwnMessage(sequence, overrides) {
  return buildMessage(sequence, { sender: viewer, idempotencyKey: randomUUID(), ...overrides })
}

export function buildMessages(count) {
  return Array.from({ length: count }, (_, index) => buildMessage(index + 1))
}

export function buildDeletedMessage(message) {
  const version = message.version + 1000
  return { ...message, version, status: 'deleted', deletedForAll: true, body: '', media: null }
}
