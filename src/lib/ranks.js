/**
 * Returns the rank after `rank` and the progress towards it. `nextRank` is null at the highest rank.
 *
 * @param {import('../api/generated/types').RankThreshold[]} thresholds - Lowest first.
 * @param {{ aura: number, rank: string }} user
 */
export function calculateRankProgress(thresholds, { aura, rank }) {
  const index = findRankIndex(thresholds, rank)
  const [current, next] = thresholds.slice(index, index + 2)
  if (!next) return { nextRank: null, remainingAura: 0, fraction: 1 }

  const remainingAura = Math.max(0, next.minimumAura - aura)
  const fraction = 1 - remainingAura / (next.minimumAura - current.minimumAura)
  return { nextRank: next.rank, remainingAura, fraction }
}

export function findRankIndex(thresholds, rank) {
  return thresholds.findIndex((threshold) => threshold.rank === rank)
}
