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
import {
  ALL_STATES,
  defineScreenshots,
  pressButtons,
  setUpNewUser,
  showEmptyList,
} from '../support/screenshots'

const LONG_PRESS_MS = 1000
const LONG_NAME = 'The extremely official Saturday lake committee 🏊'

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

defineScreenshots('messages', {
  path: '/messages',
  states: ALL_STATES,
})
defineScreenshots('messages-empty', {
  path: '/messages',
  setUp: setUpNewUser,
  states: ['default'],
})
defineScreenshots('requests', { path: '/requests', states: ALL_STATES })
defineScreenshots('requests-empty', {
  path: '/requests',
  setUp: setUpNewUser,
  states: ['default'],
})
defineScreenshots('request-chat', {
  setUp: openSeededChat(({ lastMessage }) => lastMessage.media, { state: 'request' }),
})

defineScreenshots('group-chat', {
  setUp: openSeededChat(isGroup),
  requests: /\/messages$/,
  states: ALL_STATES,
})
defineScreenshots('direct-chat', {
  setUp: openSeededChat(isDirectWith('mara_k')),
  states: ['default'],
})
defineScreenshots('chat-offline', {
  setUp: openSeededChat(isDirectWith('theo')),
  async interact(page) {
    await page.getByRole('article').waitFor()
    await setOffline(page, true)
    await sendText(page, 'Piano. Final answer')
  },
  states: ['default'],
})
defineScreenshots('message-menu', {
  setUp: openSeededChat(isGroup),
  async interact(page, { state }) {
    await openMessageMenu(page, 'Wear both')
    if (state === 'small') await pressButtons('More reactions')(page)
  },
})
defineScreenshots('message-delete', {
  setUp: openSeededChat(isDirectWith('omar')),
  async interact(page) {
    await openMessageMenu(page, 'see you at eight')
    await pressButtons('Delete for everyone')(page)
  },
  states: ['default'],
})
defineScreenshots('chat-composer', {
  setUp: openSeededChat(isDirectWith('omar')),
  async interact(page) {
    await swipeMessage(page, 'Still on for dinner?')
    await pressButtons('Attach')(page)
    const files = createMediaFiles(['landscape-city', 'cake-lemon'])
    await chooseFiles(page, page.getByRole('button', { name: 'Photo or GIF' }), files)
    await page.getByRole('button', { name: 'Remove picture 2' }).waitFor()
    await page.getByRole('textbox').fill('Which of these two places?')
  },
  states: ['default'],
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
  states: ['default'],
})

defineScreenshots('members', {
  setUp: openSeededChat(isGroup, { suffix: '/members' }),
  states: ALL_STATES,
})
defineScreenshots('add-members', {
  setUp: openSeededChat(isGroup, { suffix: '/add-members' }),
  states: ALL_STATES,
})
defineScreenshots('group-menu', {
  setUp: openSeededChat(isGroup),
  interact: pressButtons('Chat options'),
  states: ['default'],
})
defineScreenshots('direct-chat-menu', {
  setUp: openSeededChat(isDirectWith('theo')),
  interact: pressButtons('Chat options'),
  states: ['default'],
})
defineScreenshots('conversation-menu', {
  path: '/messages',
  async interact(page) {
    await page.getByRole('button', { name: /^Theo/ }).click({ delay: LONG_PRESS_MS })
  },
  states: ['default'],
})
defineScreenshots('chat-delete', {
  setUp: openSeededChat(isDirectWith('theo')),
  interact: pressButtons('Chat options', 'Delete chat'),
  states: ['default'],
})
defineScreenshots('request-delete', {
  path: '/requests',
  interact: pressButtons('Delete'),
  states: ['default'],
})
defineScreenshots('message-discard', {
  async setUp(backend) {
    const [user, peer] = await createUsers(backend, ['Ana', 'Ben'])
    const chat = await createChat(backend, user, [peer])
    return { user, path: `/chats/${chat.id}` }
  },
  async interact(page) {
    // The server refuses a control character, which leaves the message unsent.
    const text = 'See you there\u0007'
    await sendText(page, text)
    await page.getByRole('button', { name: 'Retry' }).waitFor()
    await openMessageMenu(page, text)
    await pressButtons('Discard')(page)
  },
  states: ['default'],
})
defineScreenshots('member-remove', {
  setUp: openSeededChat(isGroup, { suffix: '/members' }),
  interact: pressButtons('Remove June'),
  states: ['default'],
})
defineScreenshots('dilemma-picker-empty', {
  setUp: openSeededChat(isGroup, { suffix: '/dilemmas' }),
  interact: showEmptyList('/users/'),
  states: ['default'],
})
defineScreenshots('group-rename', {
  setUp: openSeededChat(isGroup),
  interact: pressButtons('Chat options', 'Rename'),
})
defineScreenshots('group-leave', {
  setUp: openSeededChat(isGroup, { suffix: '/members' }),
  interact: pressButtons('Leave group'),
  states: ['default'],
})
defineScreenshots('chat-attach-menu', {
  setUp: openSeededChat(isGroup),
  interact: pressButtons('Attach'),
  states: ['default'],
})
defineScreenshots('chat-not-found', {
  path: '/chats/00000000-0000-4000-8000-000000000000',
  states: ['default'],
})
defineScreenshots('dilemma-picker', {
  setUp: openSeededChat(isGroup, { suffix: '/dilemmas' }),
  states: ALL_STATES,
})
defineScreenshots('new-chat', { path: '/chats/new', states: ALL_STATES })
defineScreenshots('new-chat-empty', {
  path: '/chats/new',
  setUp: setUpNewUser,
  states: ['default'],
})
defineScreenshots('new-group', {
  path: '/chats/new',
  async interact(page, { state }) {
    await page.getByRole('checkbox').nth(0).click()
    await page.getByRole('checkbox').nth(1).click()
    if (state === 'small') await pressButtons('Name your group')(page)
  },
})
defineScreenshots('send-to-chat', {
  async setUp(backend) {
    const user = await backend.signInTestAccount()
    const { data } = await user.api.getFeed({ tab: 'for_you' })
    return { user, path: `/dilemmas/${data.items[0].id}/send` }
  },
  async interact(page, { state }) {
    if (!['loading', 'error'].includes(state)) await page.getByRole('checkbox').first().click()
  },
  states: ALL_STATES,
})
