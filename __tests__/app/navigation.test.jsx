import { screen } from '@testing-library/react-native'

import { pressByRole } from '../support/interactions'
import { apiError, network } from '../support/network'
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
