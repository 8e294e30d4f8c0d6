import sum from 'lodash/sum'
import { randomUUID } from 'node:crypto'

import { buildUserSummary } from './users'

const HOUR_MS = 3_600_000

/** An open dilemma that the viewer has not voted on. `labels` sets its options. */
export function buildDilemma({ labels = ['Lisbon', 'Copenhagen'], ...overrides } = {}) {
  return {
    id: randomUUID(),
    author: buildUserSummary({ handle: 'theo', displayName: 'Theo' }),
    text: 'One free week in May. Where to?',
    tags: [],
    media: [],
    options: labels.map((label) => ({ id: randomUUID(), label, mediaId: null })),
    visibility: 'public',
    state: 'open',
    durationHours: 24,
    createdAt: new Date(Date.now() - 2 * HOUR_MS).toISOString(),
    closesAt: new Date(Date.now() + 22 * HOUR_MS).toISOString(),
    voteCount: 0,
    commentCount: 0,
    viewerOptionId: null,
    isSaved: false,
    outcome: null,
    results: null,
    ...overrides,
  }
}

function getViewerAgreement(viewerOptionId, leadingOptionIds) {
  if (viewerOptionId === null) return null
  if (!leadingOptionIds.includes(viewerOptionId)) return 'minority'
  return leadingOptionIds.length === 1 ? 'majority' : 'tied'
}

/** A dilemma with results. `viewerIndex` is the viewer's option, or null if they did not vote. */
export function buildVotedDilemma({
  counts = [6, 4],
  viewerIndex = 0,
  significance = 'none',
  ...overrides
} = {}) {
  const dilemma = buildDilemma(overrides)
  const voteCount = sum(counts)
  const viewerOptionId = dilemma.options[viewerIndex]?.id ?? null
  const options = dilemma.options.map(({ id }, index) => ({
    id,
    voteCount: counts[index],
    percent: Math.round((100 * counts[index]) / Math.max(1, voteCount)),
  }))
  const leadingOptionIds = options
    .filter((option) => option.voteCount === Math.max(1, ...counts))
    .map(({ id }) => id)
  const viewerAgreement = getViewerAgreement(viewerOptionId, leadingOptionIds)

  return {
    ...dilemma,
    voteCount,
    viewerOptionId,
    results: { options, significance, leadingOptionIds, viewerAgreement },
  }
}

/** `dilemma` as the server returns it with `counts` votes; takes the options of buildVotedDilemma. */
export function addResults(dilemma, resultOptions) {
  return buildVotedDilemma({ ...dilemma, ...resultOptions })
}
