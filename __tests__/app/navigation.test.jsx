import { screen } from '@testing-library/react-native'

import { buildDilemma } from '../support/factories/dilemmas'
import { buildLogEntry, buildQueueItem } from '../support/factories/moderation'
import { buildAccount } from '../support/factories/users'
import { finishAnimations, pressByRole } from '../support/interactions'
import { apiError, buildPage, network } from '../support/network'
import { renderApp } from '../support/render'

test.each([
  ['tab', 'Search', '/search'],
  ['tab', 'Ladder', '/ladder'],
  ['tab', 'Messages', '/messages'],
  ['button', 'New dilemma', '/compose'],
  ['button', 'Your profile', '/users/nia'],
])('the %s "%s" opens %s', async (role, name, expectedPath) => {
  await renderApp('/')

  await pressByRole(role, name)

  expect(screen).toHavePathname(expectedPath)
})

test('a signed-out visitor to a private route sees Welcome', async () => {
  await renderApp('/saved', { account: null })

  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen()
})

test('a signed-in user cannot open Sign-in', async () => {
  await renderApp('/sign-in')

  expect(screen).toHavePathname('/')
})

test('a suspended account is held on the Suspended screen', async () => {
  network.on('getFeed', apiError(403, 'account_suspended'))

  await renderApp('/')

  expect(screen).toHavePathname('/suspended')
})

test('an unknown path leads back into the app', async () => {
  await renderApp('/no/such/screen')

  await pressByRole('button', 'Go to Tossup')

  expect(screen).toHavePathname('/')
})

test('the Messages tab counts unread messages and requests', async () => {
  network.on('getConversationCounts', { unreadCount: 2, requestCount: 1 })

  await renderApp('/')

  expect(await screen.findByRole('tab', { name: 'Messages, 3 unread' })).toBeOnTheScreen()
})

test('a card’s comment button opens the dilemma at its comments', async () => {
  const dilemma = buildDilemma({ commentCount: 2 })
  network.on('getFeed', buildPage([dilemma]))
  await renderApp('/')

  await pressByRole('button', '2 comments')

  expect(screen).toHavePathnameWithParams(`/dilemmas/${dilemma.id}?section=comments`)
})

test('an unused tag leads to a draft that has it', async () => {
  network.on('searchDilemmas', buildPage([]))
  await renderApp('/tags/porto')

  await pressByRole('button', 'Post a dilemma')

  expect(screen.getByRole('button', { name: 'Remove #porto' })).toBeOnTheScreen()
})

test('leaving moderation refreshes the feed that a decision changed', async () => {
  const dilemma = buildDilemma()
  network.on('getFeed', buildPage([dilemma]))
  network.on('listModerationQueue', buildPage([buildQueueItem()]))
  network.on('applyModerationAction', ({ body }) => buildLogEntry(body))
  await renderApp('/moderation', { account: buildAccount({ role: 'moderator' }) })
  await finishAnimations()
  await pressByRole('button', 'Hide content')
  network.on('getFeed', buildPage([]))

  await pressByRole('button', 'Back')

  expect(screen.getByText('No dilemmas yet — post one')).toBeOnTheScreen()
})
