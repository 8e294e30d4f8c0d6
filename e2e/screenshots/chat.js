import {
  createChat,
  createUsers,
  openMessageMenu,
  sendMessages,
  sendText,
  swipeMessage,
} from '../support/chat'
import { chooseFiles, createMediaFiles } from '../support/mediaFiles'
import { setOffline } from '../support/network'
import { defineScreenshots } from '../support/screenshots'

const ONLY_DEFAULT = ['default']
const LONG_NAME = 'The extremely official Saturday lake committee 🏊'

const pressButton = (page, name) => page.getByRole('button', { name }).click()

/** Opens the first seeded conversation in `state` that matches `predicate`. */
function openSeededChat(predicate, { state = 'active', suffix = '' } = {}) {
  return async (backend) => {
    const user = await backend.signInTestAccount()
    const { data } = await user.api.listConversations({ state })
    return { user, path: `/chats/${data.items.find(predicate).id}${suffix}` }
  }
}

const isGroup = ({ kind }) => kind === 'group'
const isDirectWith = (handle) => (chat) =>
  !isGroup(chat) && chat.members.some((member) => member.handle === handle)
const createNewUser = async (backend) => ({ user: await backend.createUser() })

defineScreenshots('messages', {
  path: '/messages',
  states: ['default', 'small', 'loading', 'error'],
})
defineScreenshots('messages-empty', {
  path: '/messages',
  setUp: createNewUser,
  states: ONLY_DEFAULT,
})
defineScreenshots('requests', { path: '/requests' })
defineScreenshots('requests-empty', {
  path: '/requests',
  setUp: createNewUser,
  states: ONLY_DEFAULT,
})
defineScreenshots('request-chat', {
  setUp: openSeededChat(({ lastMessage }) => lastMessage.media, { state: 'request' }),
})

defineScreenshots('group-chat', {
  setUp: openSeededChat(isGroup),
  requests: /\/messages$/,
  states: ['default', 'small', 'loading', 'error'],
})
defineScreenshots('direct-chat', {
  setUp: openSeededChat(isDirectWith('mara_k')),
  states: ONLY_DEFAULT,
})
defineScreenshots('chat-offline', {
  setUp: openSeededChat(isDirectWith('theo')),
  async interact(page) {
    await page.getByRole('article').waitFor()
    await setOffline(page, true)
    await sendText(page, 'Piano. Final answer')
  },
  states: ONLY_DEFAULT,
})
defineScreenshots('message-menu', {
  setUp: openSeededChat(isGroup),
  async interact(page, { state }) {
    await openMessageMenu(page, 'Wear both')
    if (state === 'small') await pressButton(page, 'More reactions')
  },
})
defineScreenshots('chat-composer', {
  setUp: openSeededChat(isDirectWith('omar')),
  async interact(page) {
    await swipeMessage(page, 'Still on for dinner?')
    await pressButton(page, 'Attach')
    const files = createMediaFiles(['landscape-city', 'cake-lemon'])
    await chooseFiles(page, page.getByRole('button', { name: 'Photo or GIF' }), files)
    await page.getByRole('button', { name: 'Remove picture 2' }).waitFor()
    await page.getByRole('textbox').fill('Which of these two places?')
  },
  states: ONLY_DEFAULT,
})
defineScreenshots('chat-long-text', {
  async setUp(backend) {
    const [user, ...members] = await createUsers(backend, ['Ana', LONG_NAME, 'Cy'])
    const group = await createChat(backend, user, members, LONG_NAME)
    const dilemma = await backend.createDilemma(members[0])
    const [, original] = await sendMessages(backend, members[0], group, [
      { dilemmaId: dilemma.id },
      `${'ha'.repeat(40)} see https://example.com/a/very/long/address/that/wraps`,
    ])
    await members[0].api.deleteDilemma({ id: dilemma.id })
    await sendMessages(backend, user, group, [{ body: 'Ok', quotedId: original.id }])
    return { user, path: `/chats/${group.id}` }
  },
})
defineScreenshots('chat-empty', {
  async setUp(backend) {
    const [user, peer] = await createUsers(backend, ['Ana', 'Ben'])
    return { user, path: `/chats/${(await createChat(backend, user, [peer])).id}` }
  },
  states: ONLY_DEFAULT,
})

defineScreenshots('members', { setUp: openSeededChat(isGroup, { suffix: '/members' }) })
defineScreenshots('dilemma-picker', {
  setUp: openSeededChat(isGroup, { suffix: '/dilemmas' }),
  states: ONLY_DEFAULT,
})
defineScreenshots('new-chat', {
  path: '/chats/new',
  async interact(page, { state }) {
    await page.getByRole('checkbox').nth(0).click()
    await page.getByRole('checkbox').nth(1).click()
    if (state === 'small') await pressButton(page, 'Name your group')
  },
})
defineScreenshots('send-to-chat', {
  async setUp(backend) {
    const user = await backend.signInTestAccount()
    const { data } = await user.api.getFeed({ tab: 'for_you' })
    return { user, path: `/dilemmas/${data.items[0].id}/send` }
  },
  interact: (page) => page.getByRole('checkbox').first().click(),
  states: ONLY_DEFAULT,
})
