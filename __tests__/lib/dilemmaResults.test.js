import { getDisplayOptions, getStanding } from '../../src/lib/dilemmaResults'
import { buildVotedDilemma } from '../support/factories/dilemmas'

const labels = ['Lisbon', 'Copenhagen', 'Stay home']

test.each([
  [[6, 3, 1], 0, 'open', { kind: 'majority' }],
  [[4, 3, 3], 0, 'open', { kind: 'plurality' }],
  [[6, 3, 1], 1, 'open', { kind: 'minority' }],
  [[4, 4, 1], 0, 'open', { kind: 'tied' }],
  [[4, 4, 1], 2, 'open', { kind: 'minority' }],
  [[1, 0, 0], 0, 'open', { kind: 'onlyVoter' }],
  [[1, 5, 0], null, 'open', { kind: 'leading', label: 'Copenhagen' }],
  [[1, 5, 0], null, 'closed', { kind: 'won', label: 'Copenhagen' }],
  [[0, 0, 0], null, 'open', { kind: 'noVotesYet' }],
  [[0, 0, 0], null, 'closed', { kind: 'noVotes' }],
])('counts %j with viewer index %s while %s give %j', (counts, viewerIndex, state, expected) => {
  expect(getStanding(buildVotedDilemma({ labels, counts, viewerIndex, state }))).toEqual(expected)
})

test('bar width comes from counts and not from rounded percentages', () => {
  const options = getDisplayOptions(buildVotedDilemma({ counts: [1, 7] }))

  expect(options.map(({ result }) => result.fraction)).toEqual([0.125, 0.875])
})
