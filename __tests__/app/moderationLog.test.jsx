import { screen } from '@testing-library/react-native'

import { moderationKeys } from '../../src/api/queryKeys/moderation'
import ModerationLogScreen from '../../src/app/(signed-in)/moderation/log'
import { buildLogEntry, buildUndoneEntry } from '../support/factories/moderation'
import { buildAccount } from '../support/factories/users'
import { finishAnimations, pressByRole } from '../support/interactions'
import { buildPage, network } from '../support/network'
import { renderScreen } from '../support/render'

async function renderLog(...entries) {
  network.on('listModerationActions', buildPage(entries))
  const account = buildAccount({ role: 'moderator' })
  const result = await renderScreen(<ModerationLogScreen />, { account })
  await finishAnimations()
  return result
}

test('shows what was decided, why and by whom', async () => {
  await renderLog(buildLogEntry({ action: 'suspend', reason: 'Fake shop' }))

  for (const text of ['User suspended', 'Dilemma by @ben_o', 'Reason: Fake shop', /^By @robin/]) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

test('Undo marks the entry and leaves it in the log', async () => {
  const entry = buildLogEntry()
  network.on('undoModerationAction', buildUndoneEntry(entry))
  await renderLog(entry)

  await pressByRole('button', 'Undo')

  expect(network.requests('undoModerationAction')[0].params).toEqual({ id: entry.id })
  expect(screen.getByText(/^Undone by @nia/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull()
})

test('Undo makes a loaded queue fetch the reopened item', async () => {
  const entry = buildLogEntry()
  network.on('undoModerationAction', buildUndoneEntry(entry))
  const { queryClient } = await renderLog(entry)
  queryClient.setQueryData(moderationKeys.queue(), { pages: [buildPage([])], pageParams: [null] })

  await pressByRole('button', 'Undo')

  expect(queryClient.getQueryState(moderationKeys.queue()).isInvalidated).toBe(true)
})

test('explains a purged snapshot and a deleted moderator', async () => {
  await renderLog(buildLogEntry({ preview: null, moderatorHandle: null }))

  expect(screen.getByText(/The copy was erased/)).toBeOnTheScreen()
  expect(screen.getByText(/^By a deleted account/)).toBeOnTheScreen()
})

test('an empty log leads to the queue', async () => {
  await renderLog()

  await pressByRole('button', 'Open the queue')

  expect(screen).toHavePathname('/moderation')
})
