import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { Ladder } from '../../../src/components/aura/Ladder'
import { buildLadderEntry } from '../../support/factories/aura'
import { finishAnimations, pressByRole } from '../../support/interactions'
import { apiError, network } from '../../support/network'
import { renderScreen } from '../../support/render'

const ladder = {
  items: [
    buildLadderEntry(1, 'June', 1046),
    buildLadderEntry(2, 'Theo', 812),
    buildLadderEntry(2, 'Omar', 812),
    buildLadderEntry(5, 'Mara', 512),
  ],
  viewerEntry: buildLadderEntry(141, 'Nia', 96),
}

const getEntryLabels = () =>
  screen.getAllByRole('button', { name: /Aura$/ }).map((button) => button.props.accessibilityLabel)

test('shows the server’s positions, with the viewer’s own pinned last', async () => {
  network.on('getLadder', ladder)

  await renderScreen(<Ladder />)

  expect(getEntryLabels()).toEqual([
    'Number 2, Theo, Known, 812 Aura',
    'Number 1, June, Known, 1,046 Aura',
    'Number 2, Omar, Known, 812 Aura',
    'Number 5, Mara, Known, 512 Aura',
    'Number 141, You, Known, 96 Aura',
  ])
})

test.each([2, 3])('shows all of %i entries and no empty state', async (entryCount) => {
  network.on('getLadder', { ...ladder, items: ladder.items.slice(0, entryCount) })

  await renderScreen(<Ladder />)

  expect(getEntryLabels()).toHaveLength(entryCount + 1)
  expect(screen.queryByText('Post a dilemma')).not.toBeOnTheScreen()
})

test('All time loads the other period', async () => {
  const allTimeLadder = { ...ladder, items: [buildLadderEntry(1, 'Ines', 80_000)] }
  network.on('getLadder', ({ params }) => (params.period === 'week' ? ladder : allTimeLadder))
  await renderScreen(<Ladder />)

  await pressByRole('tab', 'All time')

  expect(screen.getByText('Ines')).toBeOnTheScreen()
  expect(screen.queryByText('June')).not.toBeOnTheScreen()
})

test('an entry opens its profile, and the ladder is current on return', async () => {
  network.on('getLadder', ladder)
  await renderScreen(<Ladder />)

  await pressByRole('button', /Mara/)
  expect(screen).toHavePathname('/users/mara')

  network.on('getLadder', { ...ladder, items: ladder.items.slice(0, 3) })
  act(() => router.back())
  await finishAnimations()
  expect(screen.queryByText('Mara')).not.toBeOnTheScreen()
})

test('an empty week gives the viewer no position and leads to Compose', async () => {
  network.on('getLadder', { items: [], viewerEntry: buildLadderEntry(1, 'Nia', 0) })
  await renderScreen(<Ladder />)
  expect(getEntryLabels()).toEqual(['You, not on the ladder yet, 0 Aura'])

  await pressByRole('button', 'Post a dilemma')

  expect(screen).toHavePathname('/compose')
})

test('a failure offers Retry', async () => {
  network.on('getLadder', apiError(400, 'bad_request'))
  await renderScreen(<Ladder />)

  network.on('getLadder', ladder)
  await pressByRole('button', 'Retry')

  expect(screen.getByText('June')).toBeOnTheScreen()
})
