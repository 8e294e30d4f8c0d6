import { getButton } from './support/buttons'
import { castVotes, getCard, makeUnique } from './support/dilemmas'
import { expect, test } from './support/fixtures'
import { setOffline } from './support/network'

test('acceptance check 3: vote and reveal', async ({ backend, openApp }) => {
  const dilemma = await backend.createDilemma(await backend.createUser(), {
    text: makeUnique('Tea or coffee?'),
  })
  await castVotes(backend, dilemma, [1, 2])
  const card = getCard(await openApp(await backend.createUser()), dilemma)
  await expect(card.getByText('3 votes')).toBeVisible()
  await expect(card.getByText('%')).toHaveCount(0)
  const option = getButton(card, 'Coffee')
  const pillBounds = await option.boundingBox()

  await option.click()

  const bar = card.getByRole('img', { name: 'Coffee, 75%, your vote' })
  await expect(bar).toBeVisible()
  await expect(card.getByRole('img', { name: 'Tea, 25%' })).toBeVisible()
  await expect(card.getByText('4 votes')).toBeVisible()
  await expect(card.getByText('You sided with the majority')).toBeVisible()
  expect(await bar.boundingBox()).toEqual(pillBounds)
})

test('acceptance check 4: poll closing', async ({ backend, openApp }) => {
  const dilemma = await backend.createDilemma(await backend.createUser(), {
    text: makeUnique('Tea or coffee?'),
    durationHours: 1,
  })
  const voter = await backend.createUser()
  const page = await openApp(voter, `/dilemmas/${dilemma.id}`)
  const option = getCard(page, dilemma).getByRole('button', { name: 'Tea', exact: true })
  await expect(option).toBeEnabled()
  // Offline, the app cannot learn that the server's clock has moved before it casts the vote.
  await setOffline(page, true)
  await option.click()

  await backend.advanceClock(61 * 60)
  await setOffline(page, false)

  await expect(page.getByRole('alert').filter({ hasText: 'Voting has ended' })).toBeVisible()
  await expect(getCard(page, dilemma).getByText('Ended')).toBeVisible()
  const { data } = await voter.api.getDilemma({ id: dilemma.id })
  expect(data).toMatchObject({ state: 'closed', voteCount: 0 })
  await expect(backend.castVote(voter, dilemma)).rejects.toThrow('Voting has ended')
})
