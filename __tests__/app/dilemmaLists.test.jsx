import { screen } from '@testing-library/react-native'

import MyVotesScreen from '../../src/app/(signed-in)/my-votes'
import SavedScreen from '../../src/app/(signed-in)/saved'
import { buildDilemma, buildVotedDilemma } from '../support/factories/dilemmas'
import { pressByRole } from '../support/interactions'
import { buildPage, network } from '../support/network'
import { renderApp, renderScreen } from '../support/render'

test('Saved says "Nothing saved" and leads to the feed', async () => {
  network.on('listSavedDilemmas', buildPage([]))
  await renderApp('/saved')
  expect(screen.getByText('Nothing saved')).toBeOnTheScreen()

  await pressByRole('button', 'Browse the feed')

  expect(screen).toHavePathname('/')
})

test('removing a bookmark takes the dilemma off Saved', async () => {
  network.on('listSavedDilemmas', buildPage([buildDilemma({ isSaved: true })]))
  network.on('unsaveDilemma', null)
  await renderScreen(<SavedScreen />)
  network.on('listSavedDilemmas', buildPage([]))

  await pressByRole('button', 'Remove from saved')

  expect(screen.getByText('Nothing saved')).toBeOnTheScreen()
})

test('My votes shows the viewer’s vote and what became of it', async () => {
  const dilemma = buildVotedDilemma({ state: 'closed', viewerIndex: 1 })
  const outcome = { optionId: dilemma.options[0].id, note: null }
  network.on('listVotedDilemmas', buildPage([{ ...dilemma, outcome }]))

  await renderScreen(<MyVotesScreen />)

  expect(screen.getByRole('img', { name: 'Copenhagen, 40%, your vote' })).toBeOnTheScreen()
  expect(screen.getByText('Theo went with Lisbon')).toBeOnTheScreen()
})
