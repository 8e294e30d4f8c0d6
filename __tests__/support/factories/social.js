import { randomUUID } from 'node:crypto'

import { buildUserSummary } from './users'

export function buildListedUser(overrides) {
  return { ...buildUserSummary(), isFollowing: false, ...overrides }
}

export function buildProfile(overrides) {
  return {
    ...buildListedUser(),
    bio: 'New job, old jackets.',
    aura: 300,
    followerCount: 12,
    followingCount: 7,
    isFollowedBy: false,
    ...overrides,
  }
}

export function buildComment(overrides) {
  return {
    id: randomUUID(),
    dilemmaId: randomUUID(),
    parentId: null,
    state: 'visible',
    author: buildUserSummary({ handle: 'june', displayName: 'June' }),
    text: 'May is perfect there',
    mentions: [],
    likeCount: 0,
    isLiked: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  }
}

/** A top-level comment. `replies` are overrides for `buildComment`. */
export function buildThread({ replies = [], ...overrides } = {}) {
  const comment = buildComment(overrides)
  return {
    replyCount: replies.length,
    repliesCursor: null,
    replies: replies.map((reply) =>
      buildComment({ dilemmaId: comment.dilemmaId, parentId: comment.id, ...reply }),
    ),
    ...comment,
  }
}
