import { createUserWith49Aura } from '../support/aura'
import { castVotes, recordOutcome } from '../support/dilemmas'
import { ALL_STATES, defineScreenshots, setUpNewUser } from '../support/screenshots'

const CELEBRATION_DURATION_MS = 1200

/** Opens the Insights of the first test account's dilemma whose text starts with `textPrefix`. */
const setUpSeededInsights = (textPrefix) => async (backend) => {
  const user = await backend.signInTestAccount()
  const { items } = (await user.api.listUserDilemmas({ handle: user.handle })).data
  const dilemma = items.find(({ text }) => text.startsWith(textPrefix))
  return { user, path: `/dilemmas/${dilemma.id}/insights` }
}

async function setUpEveryNotification(backend) {
  const { user, dilemma, followers } = await createUserWith49Aura(backend)
  const friend = await backend.createUser({ displayName: 'Theo' })
  const commenter = await backend.createUser({
    displayName: 'Maximiliana Featherstonehaugh-Oyelaran',
  })
  await user.api.markNotificationsRead(null, { until: '2100-01-01T00:00:00Z' })

  const options = ['Lisbon', 'Copenhagen']
  const trip = await backend.createDilemma(friend, { text: 'A long weekend. Where to?', options })
  await backend.castVote(user, trip)
  const comment = await backend.createComment(
    user,
    trip,
    'Lisbon. Take the tram and eat everything.',
  )
  await followers[0].api.likeComment({ id: comment.id })
  await friend.api.likeComment({ id: comment.id })
  await backend.createComment(
    commenter,
    trip,
    `@${user.handle} which neighbourhood would you stay in?`,
  )
  await recordOutcome(friend, trip)
  await castVotes(backend, dilemma, [2, 1])
  return { user, path: '/notifications' }
}

defineScreenshots('ladder', { path: '/ladder', states: ALL_STATES })
defineScreenshots('ladder-all-time-spanish', {
  path: '/ladder',
  setUp: setUpNewUser,
  appOptions: { locale: 'es-ES' },
  interact: (page) => page.getByRole('tab', { name: 'Desde siempre' }).click(),
  states: ['small'],
})
defineScreenshots('aura-sheet', {
  path: '/ladder',
  interact: (page) => page.getByRole('button', { name: /How Aura works/ }).click(),
})
defineScreenshots('rank-up', {
  path: '/ladder',
  setUp: createUserWith49Aura,
  async interact(page, { backend, dilemma, followers }) {
    await page.getByRole('button', { name: /^49 Aura/ }).waitFor()
    await backend.castVote(followers[0], dilemma)
    await page.getByRole('heading', { name: 'Noticed' }).waitFor()
    await page.waitForTimeout(CELEBRATION_DURATION_MS)
  },
  // The account ranks up only once.
  states: ['small'],
})

defineScreenshots('insights', { setUp: setUpSeededInsights('Cut it short'), states: ALL_STATES })
defineScreenshots('insights-below-threshold', {
  setUp: setUpSeededInsights('Night train'),
  interact: (page) => page.getByText(/Gender and age appear/).scrollIntoViewIfNeeded(),
})
defineScreenshots('insights-empty', {
  async setUp(backend) {
    const user = await backend.createUser()
    return { user, path: `/dilemmas/${(await backend.createDilemma(user)).id}/insights` }
  },
  states: ['default'],
})

defineScreenshots('notifications', {
  setUp: setUpEveryNotification,
  appOptions: { settings: { pushPermission: 'granted' } },
  states: ALL_STATES,
})
defineScreenshots('notifications-push-invitation', { path: '/notifications', states: ['default'] })
defineScreenshots('notifications-empty', {
  path: '/notifications',
  setUp: setUpNewUser,
  states: ['default'],
})
defineScreenshots('notification-settings', {
  path: '/settings/notifications',
  appOptions: { settings: { pushPermission: 'denied' } },
  states: ['default', 'longest'],
})

defineScreenshots('share-link-signed-out', {
  setUp: async () => ({ user: null, path: '/s/unknown' }),
})
defineScreenshots('share-link-unavailable', {
  path: '/s/unknown',
  interact: (page) => page.getByText('This link doesn’t work anymore').waitFor(),
  states: ['default'],
})
defineScreenshots('share-link', { path: '/s/unknown', states: ['loading', 'error'] })
defineScreenshots('ladder-empty', {
  path: '/ladder',
  setUp: setUpNewUser,
  async interact(page, { backend }) {
    await page.route(`${backend.url}/ladder*`, async (route) => {
      const response = await route.fetch()
      await route.fulfill({ response, json: { ...(await response.json()), items: [] } })
    })
    await page.getByRole('tab', { name: 'All time' }).click()
  },
  states: ['default'],
})
