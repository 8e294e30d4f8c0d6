import { LONGEST_NAME } from '../support/longestText'
import { setOffline } from '../support/network'
import { ALL_STATES, defineScreenshots, pressButtons, setUpNewUser } from '../support/screenshots'

const TEXT_WITH_11_MENTIONS = '@nina @theo @june @omar @ines @kofi @sana @leo @zoe @wen @tess help!'

const search = (text) => async (page) => {
  await page.getByRole('searchbox').fill(text)
  await page.getByText('Popular tags').waitFor({ state: 'hidden' })
}

async function setUpDiscussion(backend) {
  const user = await backend.signInTestAccount()
  const { data } = await user.api.listUserDilemmas({ handle: user.handle })
  const { id } = data.items.find(({ text }) => text.startsWith('Cut it short'))
  const [thread] = (await user.api.listComments({ id })).data.items
  return { user, path: `/dilemmas/${id}?commentId=${thread.replies[1].id}` }
}

async function setUpNewDilemma(backend) {
  const user = await backend.createUser({ displayName: LONGEST_NAME })
  const { id } = await backend.createDilemma(user)
  return { user, id, path: `/dilemmas/${id}` }
}

async function setUpBlockedUsers(backend) {
  const user = await backend.createUser()
  for (const handle of ['ben_o', 'ines']) await user.api.blockUser({ handle })
  return { user }
}

async function sendComment(page, text) {
  await page.getByRole('textbox').fill(text)
  await page.getByRole('button', { name: 'Send comment' }).click()
}

defineScreenshots('comments', { setUp: setUpDiscussion, states: ['default', 'small', 'longest'] })
defineScreenshots('comment-menu', {
  setUp: setUpDiscussion,
  interact: pressButtons('More actions for June’s comment'),
  states: ['default'],
})
defineScreenshots('comment-delete', {
  setUp: setUpDiscussion,
  interact: pressButtons('More actions for Nina’s comment', 'Delete'),
  states: ['default'],
})
defineScreenshots('comments-empty', {
  setUp: setUpNewDilemma,
  states: ['default', 'loading', 'error'],
  requests: /\/comments$/,
  appOptions: { settings: { pushPermission: 'granted' } },
})
defineScreenshots('comments-reply', {
  setUp: setUpDiscussion,
  async interact(page) {
    await page.getByRole('button', { name: 'Reply to June' }).click()
    await page.keyboard.type('ask @')
    await page
      .getByRole('button', { name: /^Mention/ })
      .first()
      .waitFor()
  },
})
defineScreenshots('comments-queued', {
  states: ['default'],
  async setUp(backend) {
    const { user, id, path } = await setUpNewDilemma(backend)
    const parent = await backend.createComment(user, { id }, 'Never mind')
    await backend.createComment(user, { id }, 'It’s decaf, if that helps', parent)
    await user.api.deleteComment({ id: parent.id })
    return { user, path }
  },
  async interact(page) {
    await sendComment(page, TEXT_WITH_11_MENTIONS)
    await page.getByText('Not sent').waitFor()
    await setOffline(page, true)
    await sendComment(page, 'Leaning towards tea')
  },
})
defineScreenshots('comment-discard', {
  states: ['default'],
  setUp: setUpNewDilemma,
  async interact(page) {
    await sendComment(page, TEXT_WITH_11_MENTIONS)
    await pressButtons('Discard')(page)
  },
})

defineScreenshots('profile', { path: '/users/theo', states: ALL_STATES })
defineScreenshots('profile-own', { path: '/users/nina' })
defineScreenshots('profile-longest', {
  appOptions: { locale: 'es-ES' },
  states: ['small'],
  async setUp(backend) {
    const user = await backend.createUser({ displayName: LONGEST_NAME })
    await user.api.updateAccount(null, { bio: 'Undecided about most things. '.repeat(5) })
    return { user, path: `/users/${user.handle}` }
  },
})
defineScreenshots('profile-menu', {
  path: '/users/theo',
  interact: pressButtons(/^More$/),
  states: ['default'],
})
defineScreenshots('profile-block', {
  path: '/users/theo',
  interact: pressButtons(/^More$/, 'Block @theo'),
  states: ['default'],
})
defineScreenshots('profile-missing', { path: '/users/nobody', states: ['default'] })
defineScreenshots('followers', { path: '/users/theo/followers', states: ALL_STATES })
defineScreenshots('following', { path: '/users/theo/following', states: ALL_STATES })
for (const list of ['followers', 'following']) {
  defineScreenshots(`${list}-empty`, {
    async setUp(backend) {
      const user = await backend.createUser()
      return { user, path: `/users/${user.handle}/${list}` }
    },
    states: ['default'],
  })
}

defineScreenshots('search', { path: '/search', states: ALL_STATES })
defineScreenshots('search-mixed', { path: '/search', interact: search('m'), states: ['default'] })
defineScreenshots('search-tag', {
  path: '/search',
  interact: search('#travel'),
  states: ['default'],
})
defineScreenshots('search-empty', { path: '/search', interact: search('xyz'), states: ['default'] })
defineScreenshots('tag', { path: '/tags/travel', states: ALL_STATES })
defineScreenshots('tag-empty', { path: '/tags/knots', states: ['default'] })

defineScreenshots('settings', { path: '/settings', states: ['default', 'longest', 'offline'] })
defineScreenshots('settings-account', { path: '/settings/account', states: ['default', 'longest'] })
defineScreenshots('settings-edit-profile', {
  path: '/settings/edit-profile',
  states: ['default', 'longest'],
})
defineScreenshots('settings-photo-menu', {
  path: '/settings/edit-profile',
  interact: pressButtons(/^(Add|Change) photo/),
  states: ['default'],
})
defineScreenshots('settings-discard-changes', {
  path: '/settings/account',
  async interact(page) {
    await pressButtons('Edit profile')(page)
    await page.getByRole('textbox', { name: 'Bio' }).fill('Decisive, lately.')
    await page.getByRole('button', { name: 'Back' }).last().click()
    await page.getByText('Discard your changes?').waitFor()
  },
  states: ['default'],
})
defineScreenshots('settings-sign-out', {
  path: '/settings',
  interact: pressButtons(/Sign out/),
  states: ['default'],
})
defineScreenshots('settings-other-devices', {
  path: '/settings/account',
  async setUp(backend) {
    await backend.signInTestAccount()
  },
  interact: pressButtons('Sign out of other devices'),
  states: ['default'],
})
defineScreenshots('settings-language', { path: '/settings/language', states: ['default'] })
defineScreenshots('settings-blocked-empty', {
  path: '/settings/blocked',
  setUp: setUpNewUser,
  states: ['default'],
})
defineScreenshots('settings-appearance', { path: '/settings/appearance', states: ['default'] })
defineScreenshots('settings-blocked', {
  path: '/settings/blocked',
  states: ALL_STATES,
  setUp: setUpBlockedUsers,
})
defineScreenshots('settings-unblock', {
  path: '/settings/blocked',
  setUp: setUpBlockedUsers,
  interact: pressButtons('Unblock @ines'),
  states: ['default'],
})
