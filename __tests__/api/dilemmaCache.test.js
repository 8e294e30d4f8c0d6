import { QueryClient } from '@tanstack/react-query'

import { updateCachedDilemma } from '../../src/api/dilemmaCache'
import { addResults, buildDilemma } from '../support/factories/dilemmas'

const QUERY_KEY = ['dilemma']

function applyUpdate(cached, update) {
  const queryClient = new QueryClient()
  queryClient.setQueryData(QUERY_KEY, cached)
  updateCachedDilemma(queryClient, update)
  return queryClient.getQueryData(QUERY_KEY)
}

test('a response that was read before the vote does not take the vote back', () => {
  const unvoted = buildDilemma({ voteCount: 9 })
  const voted = addResults(unvoted, { counts: [6, 4] })

  expect(applyUpdate(voted, unvoted)).toEqual(voted)
})

test('a vote response reveals results even when a higher total arrived first', () => {
  const unvoted = buildDilemma({ voteCount: 12 })
  const voted = addResults(unvoted, { counts: [6, 4] })

  expect(applyUpdate(unvoted, voted)).toEqual({ ...voted, voteCount: 12 })
})

test('a late response does not reopen a closed dilemma', () => {
  const dilemma = buildDilemma()

  expect(applyUpdate({ ...dilemma, state: 'closed' }, dilemma).state).toBe('closed')
})

test('a response does not undo a save that is still being sent', () => {
  const dilemma = buildDilemma()

  expect(applyUpdate({ ...dilemma, isSaved: true }, dilemma).isSaved).toBe(true)
})
