import { randomUUID } from 'node:crypto'

const TIMESTAMP = '2026-03-01T10:00:00Z'

export function buildSnapshot(overrides) {
  return {
    authorHandle: 'ben_o',
    authorDisplayName: 'Ben',
    text: 'Cheap sneakers, message me',
    media: [],
    options: [],
    tags: [],
    outcomeNote: null,
    dilemmaText: null,
    ...overrides,
  }
}

export function buildReport(overrides) {
  return {
    id: randomUUID(),
    reason: 'spam',
    note: null,
    createdAt: TIMESTAMP,
    changedPreview: null,
    ...overrides,
  }
}

export function buildQueueItem({ authorHistory, ...overrides } = {}) {
  return {
    id: randomUUID(),
    targetKind: 'dilemma',
    targetId: randomUUID(),
    isUnderage: false,
    reporterCount: 1,
    openedAt: TIMESTAMP,
    preview: buildSnapshot(),
    reasonCounts: [{ reason: 'spam', count: 1 }],
    reports: [buildReport()],
    authorHistory: {
      userId: randomUUID(),
      status: 'active',
      joinedAt: TIMESTAMP,
      otherOpenCount: 0,
      dismissedCount: 0,
      hiddenCount: 0,
      suspendedCount: 0,
      ...authorHistory,
    },
    ...overrides,
  }
}

export function buildLogEntry(overrides) {
  return {
    id: randomUUID(),
    targetKind: 'dilemma',
    targetId: randomUUID(),
    action: 'hide',
    reason: null,
    preview: buildSnapshot(),
    moderatorHandle: 'robin',
    createdAt: TIMESTAMP,
    undoneByHandle: null,
    undoneAt: null,
    ...overrides,
  }
}

export function buildUndoneEntry(entry) {
  return { ...entry, undoneByHandle: 'nia', undoneAt: TIMESTAMP }
}
