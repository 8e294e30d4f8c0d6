import { buildUserSummary } from './users'

export const AURA_RULES = {
  sources: [
    { kind: 'vote_received', points: 1 },
    { kind: 'comment_received', points: 2 },
    { kind: 'like_received', points: 1 },
    { kind: 'follow_received', points: 5 },
    { kind: 'share_vote', points: 3 },
  ],
  ranks: [
    { rank: 'unknown', minimumAura: 0 },
    { rank: 'noticed', minimumAura: 50 },
    { rank: 'known', minimumAura: 250 },
    { rank: 'respected', minimumAura: 1000 },
    { rank: 'influential', minimumAura: 5000 },
    { rank: 'legendary', minimumAura: 20_000 },
    { rank: 'mythic', minimumAura: 75_000 },
  ],
}

export function buildLadderEntry(position, displayName, aura) {
  const user = buildUserSummary({ displayName, handle: displayName.toLowerCase() })
  return { position, aura, user }
}
