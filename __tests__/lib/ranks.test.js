import { calculateRankProgress } from '../../src/lib/ranks'
import { AURA_RULES } from '../support/factories/aura'

test.each([
  [0, 'unknown', { nextRank: 'noticed', remainingAura: 50, fraction: 0 }],
  [50, 'noticed', { nextRank: 'known', remainingAura: 200, fraction: 0 }],
  [4000, 'respected', { nextRank: 'influential', remainingAura: 1000, fraction: 0.75 }],
  [90_000, 'mythic', { nextRank: null, remainingAura: 0, fraction: 1 }],
])('calculates the progress of %i Aura at rank %s', (aura, rank, expectedProgress) => {
  expect(calculateRankProgress(AURA_RULES.ranks, { aura, rank })).toEqual(expectedProgress)
})
