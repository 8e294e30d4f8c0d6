import { screen } from '@testing-library/react-native'

import { buildDilemma } from '../support/factories/dilemmas'
import { buildListedUser, buildProfile } from '../support/factories/social'
import { buildAccount } from '../support/factories/users'
import { pressByRole } from '../support/interactions'
import { apiError, buildPage, network } from '../support/network'
import { renderApp } from '../support/render'

const account = buildAccount()
const profile = buildProfile()

function renderProfile(shownProfile = profile, dilemmas = []) {
  network.on('getProfile', shownProfile)
  network.on('listUserDilemmas', buildPage(dilemmas))
  return renderApp(`/users/${shownProfile.handle}`, { account })
}

test('a profile shows the bio and the dilemmas', async () => {
  const dilemma = buildDilemma({ author: profile })

  await renderProfile(profile, [dilemma])

  expect(await screen.findByText(dilemma.text)).toBeOnTheScreen()
  expect(screen.getByText('New job, old jackets.')).toBeOnTheScreen()
})

test('Follow changes the button and the count before the server answers', async () => {
  await renderProfile()

  await pressByRole('button', 'Follow Mara')

  expect(screen.getByRole('button', { name: /^Following Mara/ })).toBeOnTheScreen()
  expect(screen.getByRole('link', { name: '13 Followers' })).toBeOnTheScreen()
})

test('a refused follow rolls back and names the limit', async () => {
  network.on('followUser', apiError(429, 'rate_limited', { limit: 'follows' }))
  await renderProfile()

  await pressByRole('button', 'Follow Mara')

  expect(screen.getByRole('link', { name: '12 Followers' })).toBeOnTheScreen()
  expect(screen.getByText(/You can follow 500 people a day/)).toBeOnTheScreen()
})

test('blocking leaves the profile and removes the person from the cached feed', async () => {
  const dilemma = buildDilemma({ author: profile })
  network.on('getFeed', buildPage([dilemma]))
  network.on('getProfile', profile)
  network.on('blockUser', { ...profile, isBlocked: true })
  await renderApp('/', { account })
  await pressByRole('link', /Mara/)
  network.on('getFeed', () => new Promise(() => {}))

  await pressByRole('button', 'More')
  await pressByRole('button', 'Block @mara_k')
  await pressByRole('button', 'Block')

  expect(screen).toHavePathname('/')
  expect(screen.queryByText(dilemma.text)).toBeNull()
})

test('Report opens the report form for the person', async () => {
  await renderProfile()

  await pressByRole('button', 'More')
  await pressByRole('button', 'Report @mara_k')

  expect(screen).toHaveSearchParams({
    targetKind: 'user',
    targetId: profile.id,
    handle: 'mara_k',
    leavesOnBlock: 'true',
  })
})

test.each([
  ['Saved', '/saved'],
  ['My votes', '/my-votes'],
  ['Settings', '/settings'],
  ['Post a dilemma', '/compose'],
])('one’s own profile leads to %s', async (name, expectedPath) => {
  await renderProfile(buildProfile(account))
  expect(screen.queryByRole('button', { name: /^Follow/ })).toBeNull()

  await pressByRole('button', name)

  expect(screen).toHavePathname(expectedPath)
})

test.each([
  ['getProfile', '/users/missing'],
  ['listFollowers', '/users/missing/followers'],
])('a 404 from %s says that the profile is unavailable', async (operationId, path) => {
  network.on(operationId, apiError(404, 'not_found'))

  await renderApp(path)

  expect(await screen.findByText('This profile isn’t available')).toBeOnTheScreen()
})

test('the follower count opens a list in which everyone else can be followed', async () => {
  const theo = buildListedUser({ handle: 'theo', displayName: 'Theo', isFollowing: true })
  network.on('listFollowers', buildPage([buildListedUser(account), theo]))
  network.on('unfollowUser', {})
  await renderProfile()

  await pressByRole('link', '12 Followers')
  await pressByRole('button', /^Following Theo/)

  expect(network.requests('unfollowUser')[0].params).toEqual({ handle: 'theo' })
  expect(screen.getByRole('button', { name: 'Follow Theo' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Follow Nia' })).toBeNull()
})

test('an empty following list says so', async () => {
  network.on('listFollowing', buildPage([]))
  await renderProfile()

  await pressByRole('link', '7 Following')

  expect(screen.getByText('Not following anyone yet')).toBeOnTheScreen()
})
