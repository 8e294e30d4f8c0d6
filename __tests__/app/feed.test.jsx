import { act, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import FeedScreen from '../../src/app/(signed-in)/(tabs)/index'
import { setOnline } from '../support/device'
import { addResults, buildDilemma } from '../support/factories/dilemmas'
import { finishAnimations, pressByRole } from '../support/interactions'
import { apiError, buildPage, network } from '../support/network'
import { renderScreen } from '../support/render'

async function renderFeed() {
  await renderScreen(<FeedScreen />)
  await finishAnimations()
}

test('a skeleton shows while the feed loads', async () => {
  await renderFeed()

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
})

test('an empty feed invites the viewer to post', async () => {
  network.on('getFeed', buildPage([]))
  await renderFeed()
  expect(screen.getByText('No dilemmas yet — post one')).toBeOnTheScreen()

  await pressByRole('button', 'Post a dilemma')

  expect(screen).toHavePathname('/compose')
})

test('Retry loads a feed that failed', async () => {
  network.on('getFeed', apiError(403, 'forbidden'))
  await renderFeed()
  network.on('getFeed', buildPage([buildDilemma({ text: 'Drums or piano?' })]))

  await pressByRole('button', 'Retry')

  expect(screen.getByText('Drums or piano?')).toBeOnTheScreen()
})

test('a tab with nothing cached says that the phone is offline', async () => {
  network.on('getFeed', buildPage([]))
  await renderFeed()
  await setOnline(false)

  await pressByRole('tab', 'Following')

  expect(screen.getByText('You’re offline')).toBeOnTheScreen()
  expect(screen.getByRole('alert', { name: 'Offline' })).toBeOnTheScreen()
})

test('the Following tab shows its own dilemmas', async () => {
  network.on('getFeed', ({ params }) => buildPage([buildDilemma({ text: `From ${params.tab}` })]))
  await renderFeed()

  await pressByRole('tab', 'Following')

  expect(screen.getByRole('tab', { name: 'Following' })).toBeSelected()
  expect(screen.getByText('From following')).toBeOnTheScreen()
  expect(screen.queryByText('From for_you')).toBeNull()
})

test('the next page loads at the end of the list, and can be retried', async () => {
  const firstPage = buildPage([buildDilemma({ text: 'First page' })], 'next')
  network.on('getFeed', ({ params }) => (params.cursor ? apiError(403, 'forbidden') : firstPage))
  await renderFeed()
  expect(screen.getByText('Couldn’t load more')).toBeOnTheScreen()
  network.on('getFeed', buildPage([buildDilemma({ text: 'Second page' })]))

  await pressByRole('button', 'Retry')

  expect(screen.getAllByText(/ page$/)).toHaveLength(2)
})

test('pulling down refreshes the feed and the Needs votes row', async () => {
  network.on('getFeed', buildPage([]))
  network.on('listDilemmasNeedingVotes', buildPage([]))
  await renderFeed()
  network.on('getFeed', buildPage([buildDilemma({ text: 'Just posted' })]))
  network.on('listDilemmasNeedingVotes', buildPage([buildDilemma({ text: 'Still waiting' })]))

  await act(async () => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh())
  await finishAnimations()

  expect(screen.getByText('Just posted')).toBeOnTheScreen()
  expect(screen.getByText('Still waiting')).toBeOnTheScreen()
})

test('a dilemma leaves the Needs votes row once the viewer votes on it', async () => {
  const dilemma = buildDilemma()
  network.on('getFeed', buildPage([dilemma]))
  network.on(
    'listDilemmasNeedingVotes',
    buildPage([dilemma, buildDilemma({ text: 'Still waiting' })]),
  )
  network.on('castVote', addResults(dilemma))
  await renderFeed()
  expect(screen.getAllByText(dilemma.text)).toHaveLength(2)

  await pressByRole('button', 'Lisbon')

  expect(screen.getAllByText(dilemma.text)).toHaveLength(1)
  expect(screen.getByText('Still waiting')).toBeOnTheScreen()
})

test('the Needs votes row stays in position after the last vote', async () => {
  const dilemma = buildDilemma()
  network.on('getFeed', buildPage([dilemma]))
  network.on('listDilemmasNeedingVotes', buildPage([dilemma]))
  network.on('castVote', addResults(dilemma))
  await renderFeed()

  await pressByRole('button', 'Lisbon')

  expect(screen.getByText('You’ve answered them all. Thank you!')).toBeOnTheScreen()
})

test('a refused save rolls back', async () => {
  network.on('getFeed', buildPage([buildDilemma()]))
  network.on('saveDilemma', apiError(404, 'not_found'))
  await renderFeed()

  await pressByRole('button', 'Save')

  expect(network.requests('saveDilemma')).toHaveLength(1)
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen()
})
