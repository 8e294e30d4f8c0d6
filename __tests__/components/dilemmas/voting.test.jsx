import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { Feed } from '../../../src/components/dilemmas/Feed'
import { setOnline } from '../../support/device'
import { addResults, buildDilemma } from '../../support/factories/dilemmas'
import { finishAnimations, pressByRole } from '../../support/interactions'
import { apiError, buildPage, network } from '../../support/network'
import { renderScreen } from '../../support/render'
import { advanceTime } from '../../support/time'

function renderFeed(dilemma) {
  network.on('getFeed', buildPage([dilemma]))
  return renderScreen(<Feed tab="following" onTabChange={jest.fn()} />)
}

test('one tap votes and turns the options into bars', async () => {
  const dilemma = buildDilemma({ voteCount: 9 })
  network.on('castVote', addResults(dilemma, { counts: [4, 6], viewerIndex: 1 }))
  await renderFeed(dilemma)

  await pressByRole('button', 'Copenhagen')

  expect(network.requests('castVote')).toMatchObject([
    { params: { id: dilemma.id }, body: { optionId: dilemma.options[1].id } },
  ])
  expect(screen.getByRole('img', { name: 'Lisbon, 40%' })).toBeOnTheScreen()
  expect(screen.getByRole('img', { name: 'Copenhagen, 60%, your vote' })).toBeOnTheScreen()
  expect(screen.getByText('You sided with the majority')).toBeOnTheScreen()
  expect(screen.getByText('10 votes')).toBeOnTheScreen()
})

test('a vote plays a haptic and announces the results', async () => {
  const dilemma = buildDilemma()
  network.on('castVote', addResults(dilemma, { counts: [4, 6], viewerIndex: 0 }))
  const { services } = await renderFeed(dilemma)

  await pressByRole('button', 'Lisbon')

  expect(services.haptics.playImpact).toHaveBeenCalledTimes(1)
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'You went against the crowd. Lisbon, 40%. Copenhagen, 60%',
  )
})

test('an offline vote is pending, blocks a second vote, and is confirmed on reconnection', async () => {
  const dilemma = buildDilemma()
  network.on('castVote', addResults(dilemma, { counts: [1, 0] }))
  await renderFeed(dilemma)
  await setOnline(false)

  await pressByRole('button', 'Lisbon')
  expect(screen.getByText('Vote pending')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Copenhagen' })).toBeDisabled()

  await setOnline(true)
  await finishAnimations()
  expect(screen.getByRole('img', { name: 'Lisbon, 100%, your vote' })).toBeOnTheScreen()
  expect(screen.queryByText('Vote pending')).toBeNull()
})

test('a vote that arrives too late is explained, and the final results load', async () => {
  const dilemma = buildDilemma()
  network.on('castVote', apiError(403, 'voting_ended'))
  network.on('getDilemma', addResults(dilemma, { state: 'closed', viewerIndex: null }))
  await renderFeed(dilemma)

  await pressByRole('button', 'Copenhagen')

  expect(screen.getByRole('alert', { name: /Voting has ended/ })).toBeOnTheScreen()
  expect(screen.getByText('Lisbon came first')).toBeOnTheScreen()
})

test('a vote on a deleted dilemma removes its card', async () => {
  network.on('castVote', apiError(404, 'not_found'))
  network.on('getDilemma', apiError(404, 'not_found'))
  await renderFeed(buildDilemma())

  await pressByRole('button', 'Lisbon')

  expect(screen.queryByText('Lisbon')).toBeNull()
})

test('a card whose countdown runs out stops taking votes and loads the final results', async () => {
  const dilemma = buildDilemma({ closesAt: new Date(Date.now() + 5000).toISOString() })
  network.on('getDilemma', addResults(dilemma, { state: 'closed', viewerIndex: null }))
  await renderFeed(dilemma)
  expect(screen.getByText('5s left')).toBeOnTheScreen()

  await advanceTime(6000)
  await finishAnimations()

  expect(screen.getByText('Ended')).toBeOnTheScreen()
  expect(screen.getByRole('img', { name: 'Lisbon, 60%' })).toBeOnTheScreen()
})
