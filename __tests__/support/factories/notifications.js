import { randomUUID } from 'node:crypto'

export function buildNotification(overrides) {
  return {
    id: randomUUID(),
    kind: 'vote',
    refId: randomUUID(),
    actor: null,
    count: 1,
    dilemmaId: null,
    dilemmaText: null,
    isOwnDilemma: false,
    commentId: null,
    commentText: null,
    isReply: false,
    optionLabel: null,
    rank: null,
    read: true,
    updatedAt: '2027-01-04T10:00:00Z',
    ...overrides,
  }
}
