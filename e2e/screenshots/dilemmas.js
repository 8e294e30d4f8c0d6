import { castVotes, getCard, recordOutcome } from '../support/dilemmas'
import { createMediaFiles } from '../support/mediaFiles'
import { setOffline } from '../support/network'
import {
  ALL_STATES,
  defineScreenshots,
  pressButtons,
  setUpNewUser,
  showEmptyList,
} from '../support/screenshots'

const LONG_SENTENCE = 'Should I take the job in another city or stay close to everyone I know? '

const repeatToLength = (text, length) => text.repeat(length).slice(0, length).trim()

/** Returns a `setUp` that opens a new dilemma as its author, a voter, or a user yet to vote. */
function setUpDilemma({
  viewer,
  counts = [],
  photoNames = [],
  hasPictureOptions = true,
  authorProfile,
  prepare,
  ...fields
}) {
  return async (backend) => {
    const author = await backend.createUser({ displayName: 'Theo', ...authorProfile })
    const photos = await Promise.all(
      createMediaFiles(photoNames).map((file) => backend.uploadMedia(author, file)),
    )
    const labels = fields.options ?? ['Lisbon', 'Copenhagen', 'Stay home']
    const dilemma = await backend.createDilemma(author, {
      text: 'One free week in May. Where to?',
      tags: ['travel'],
      ...fields,
      options: labels.map((label, index) => ({
        label,
        mediaId: hasPictureOptions ? photos[index]?.id : null,
      })),
      mediaIds: photos.map(({ id }) => id),
    })
    await castVotes(backend, dilemma, counts)
    const user = viewer === 'author' ? author : await backend.createUser()
    if (viewer === 'voter') await backend.castVote(user, dilemma)
    await prepare?.(author, dilemma, backend)
    return { user, dilemma, path: `/dilemmas/${dilemma.id}` }
  }
}

const closeDilemma = (author, { id }) => author.api.closeDilemma({ id })
async function hideDilemma(_author, { id }, backend) {
  const target = { targetKind: 'dilemma', targetId: id }
  await (await backend.createUser()).api.post('/reports', { ...target, reason: 'spam' })
  await (
    await backend.signInTestAccount('moderator')
  ).api.post('/moderation/actions', { ...target, action: 'hide' })
}
const openFollowing = (page) => page.getByRole('tab', { name: 'Following' }).click()

defineScreenshots('feed', { path: '/', states: ALL_STATES })
defineScreenshots('feed-empty', {
  path: '/',
  interact: showEmptyList('/feed'),
  states: ['default'],
})
defineScreenshots('feed-voted', {
  path: '/',
  setUp: setUpNewUser,
  async interact(page) {
    await page.getByRole('button', { name: 'Rust', exact: true }).click()
    await page.getByRole('img', { name: /^Rust, .*your vote/ }).waitFor()
  },
  states: ['default'],
})
defineScreenshots('feed-spanish', { path: '/', appOptions: { locale: 'es-ES' } })
defineScreenshots('feed-following-empty', {
  path: '/',
  setUp: setUpNewUser,
  interact: openFollowing,
})
defineScreenshots('feed-menu', {
  path: '/',
  interact: pressButtons('More actions'),
  states: ['default'],
})

defineScreenshots('dilemma-outcome', {
  setUp: setUpDilemma({
    viewer: 'voter',
    counts: [8, 2, 1],
    prepare: (author, dilemma) =>
      recordOutcome(author, dilemma, 'Flights booked. Thanks, everyone!'),
  }),
  async interact(page, { state }) {
    if (state === 'longest') await page.getByText(/^Flights booked/).scrollIntoViewIfNeeded()
  },
  states: ALL_STATES,
})
defineScreenshots('dilemma-verdict', {
  setUp: setUpDilemma({ viewer: 'voter', counts: [1, 2] }),
  interact: pressButtons(/^Too early to tell/),
  states: ['default'],
})
defineScreenshots('dilemma-pending', {
  setUp: setUpDilemma({ visibility: 'unlisted' }),
  async interact(page, { dilemma }) {
    await getCard(page, dilemma).waitFor()
    await setOffline(page, true)
    await pressButtons('Copenhagen')(page)
  },
  states: ['default'],
})
defineScreenshots('dilemma-pictures', {
  setUp: setUpDilemma({
    viewer: 'voter',
    counts: [1, 3, 1],
    text: 'Which one for the birthday?',
    tags: ['food'],
    options: ['Strawberry', 'Chocolate and cherry', 'Lemon'],
    photoNames: ['cake-strawberry', 'cake-chocolate', 'cake-lemon'],
  }),
})
defineScreenshots('dilemma-pager', {
  setUp: setUpDilemma({
    photoNames: ['landscape-city', 'landscape-lake'],
    hasPictureOptions: false,
  }),
})
defineScreenshots('dilemma-longest', {
  setUp: setUpDilemma({
    viewer: 'voter',
    counts: [0, 1],
    authorProfile: { displayName: repeatToLength('Maximiliana Wolfeschlegelstein ', 50) },
    text: repeatToLength(LONG_SENTENCE, 500),
    tags: ['a'.repeat(50), 'work', 'moving', 'family', 'career'],
    options: [1, 2, 3, 4, 5].map((number) => repeatToLength(`${number}. ${LONG_SENTENCE}`, 80)),
  }),
})
defineScreenshots('dilemma-author', { setUp: setUpDilemma({ viewer: 'author', counts: [2, 1] }) })
defineScreenshots('dilemma-end-voting', {
  setUp: setUpDilemma({ viewer: 'author' }),
  interact: pressButtons(/^End voting now/),
  states: ['default'],
})
defineScreenshots('dilemma-delete', {
  setUp: setUpDilemma({ viewer: 'author' }),
  interact: pressButtons('More actions', 'Delete dilemma'),
  states: ['default'],
})
defineScreenshots('dilemma-outcome-invitation', {
  setUp: setUpDilemma({ viewer: 'author', counts: [2, 1], prepare: closeDilemma }),
  states: ['default'],
})
defineScreenshots('dilemma-outcome-sheet', {
  setUp: setUpDilemma({ viewer: 'author', prepare: closeDilemma }),
  async interact(page) {
    await pressButtons('Share your decision')(page)
    await page.getByRole('radio', { name: 'Lisbon' }).click()
  },
})
defineScreenshots('dilemma-hidden', {
  setUp: setUpDilemma({ viewer: 'author', counts: [1, 1], prepare: hideDilemma }),
  states: ['default'],
})
defineScreenshots('dilemma-not-found', {
  path: '/dilemmas/00000000-0000-4000-8000-000000000000',
  states: ['default'],
})

defineScreenshots('saved', { path: '/saved', states: ALL_STATES })
defineScreenshots('saved-empty', { path: '/saved', setUp: setUpNewUser, states: ['default'] })
defineScreenshots('my-votes', { path: '/my-votes', states: ALL_STATES })
defineScreenshots('my-votes-empty', { path: '/my-votes', setUp: setUpNewUser, states: ['default'] })
defineScreenshots('not-found', { path: '/no/such/screen', states: ['default'] })
