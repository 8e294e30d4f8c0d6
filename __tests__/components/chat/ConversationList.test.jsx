import { FlashList } from '@shopify/flash-list'
import { fireEvent, screen } from '@testing-library/react-native'
import { Switch } from 'react-native'

import { ConversationList } from '../../../src/components/chat/ConversationList'
import { PresenceSwitch } from '../../../src/components/chat/PresenceSwitch'
import { renderWithChatEffects } from '../../support/chat'
import {
  buildConversation,
  buildDeletedMessage,
  buildGroup,
  buildMessage,
  buildOwnMessage,
  CONVERSATION_ID,
  june,
  mara,
  viewer,
} from '../../support/factories/chat'
import { finishAnimations, pressByRole } from '../../support/interactions'
import { apiError, buildPage, network } from '../../support/network'
import { socket } from '../../support/socket'
import { advanceTime } from '../../support/time'

const OTHER_ID = 'other-conversation'

function renderList(conversations, counts = { unreadCount: 0, requestCount: 0 }) {
  network.on('listConversations', buildPage(conversations))
  network.on('getConversationCounts', counts)
  return renderWithChatEffects(<ConversationList />)
}

const listRowLabels = () =>
  screen
    .getAllByRole('button', { name: /^(Mara|Weekend crew), / })
    .map((row) => row.props.accessibilityLabel)

test.each([
  ['Mara, You: Message 1', buildConversation({ lastMessage: buildOwnMessage(1) })],
  ['Weekend crew, Mara: Message 1', buildGroup()],
  ['Weekend crew, No messages yet', buildGroup({ lastMessage: null })],
  [
    'Mara, Message deleted',
    buildConversation({ lastMessage: buildDeletedMessage(buildMessage(1)) }),
  ],
  [
    'Mara, 2 unread messages, Sent a dilemma',
    buildConversation({
      unreadCount: 2,
      lastMessage: buildMessage(1, { body: '', dilemmaId: 'a' }),
    }),
  ],
])('a row reads “%s” and opens its chat', async (name, conversation) => {
  await renderList([conversation])

  await pressByRole('button', name)

  expect(screen).toHavePathname(`/chats/${CONVERSATION_ID}`)
})

test('a direct chat without messages leaves the list empty', async () => {
  await renderList([buildConversation({ lastMessage: null })])

  await pressByRole('button', 'New chat')

  expect(screen).toHavePathname('/chats/new')
})

test('the requests row shows their number and opens them', async () => {
  await renderList([], { unreadCount: 0, requestCount: 2 })

  await pressByRole('button', 'Requests (2)')

  expect(screen).toHavePathname('/requests')
})

test('a repeated new message updates the preview and counts once', async () => {
  await renderList([buildGroup({ id: OTHER_ID }), buildConversation()])

  await socket.receive('message:new', buildMessage(2))
  await socket.receive('message:new', buildMessage(2))

  expect(listRowLabels().sort()).toEqual([
    'Mara, 1 unread message, Message 2',
    'Weekend crew, Mara: Message 1',
  ])
})

test('a new message moves its conversation to the top', async () => {
  await renderList([buildGroup({ id: OTHER_ID }), buildConversation()])

  await socket.receive('message:new', buildMessage(2))

  const { data } = screen.UNSAFE_getByType(FlashList).props
  expect(data.map(({ id }) => id)).toEqual([CONVERSATION_ID, OTHER_ID])
})

test('a message in an unknown conversation reloads the list', async () => {
  await renderList([])
  network.on('listConversations', buildPage([buildConversation()]))

  await socket.receive('message:new', buildMessage(1))

  expect(await screen.findByText('Message 1')).toBeOnTheScreen()
})

test('reading on another device clears the unread count', async () => {
  await renderList([buildConversation({ unreadCount: 1 })])

  await socket.receive('conversation:read', {
    conversationId: CONVERSATION_ID,
    userId: viewer.id,
    sequence: 1,
  })

  expect(listRowLabels()).toEqual(['Mara, Message 1'])
})

test('typing replaces the preview until it stops', async () => {
  await renderList([buildGroup()])

  await socket.receive('typing', { conversationId: CONVERSATION_ID, userId: june.id })
  expect(screen.getByText('June is typing…')).toBeOnTheScreen()

  await advanceTime(6000)
  expect(screen.getByText('Mara: Message 1')).toBeOnTheScreen()
})

test('a presence event shows the online dot', async () => {
  await renderList([buildConversation()])

  await socket.receive('presence:changed', { userId: mara.id, online: true })

  expect(listRowLabels()).toEqual(['Mara, Online, Message 1'])
})

test('presence is reported every minute', async () => {
  await renderList([])

  await advanceTime(120_000)

  expect(socket.requests('presence:ping')).toHaveLength(2)
})

test('a long press deletes the chat after a confirmation', async () => {
  network.on('leaveConversation', null)
  await renderList([buildConversation()])

  fireEvent(screen.getByRole('button', { name: /^Mara/ }), 'longPress')
  await finishAnimations()
  await pressByRole('button', 'Delete chat')
  await pressByRole('button', 'Delete chat')

  expect(screen.getByText('No messages yet')).toBeOnTheScreen()
})

test.each([
  ['stays off once saved', { ...viewer, showOnline: false }, false],
  ['turns back on when saving fails', apiError(500, 'internal_error'), true],
])('the presence switch %s', async (_name, response, expectedValue) => {
  network.on('updateAccount', response)
  await renderWithChatEffects(<PresenceSwitch />)

  // The testing library does not recognise the role of Android's native switch.
  fireEvent(screen.getByLabelText('Show when I’m online'), 'valueChange', false)
  await finishAnimations()

  expect(network.requests('updateAccount')[0].body).toEqual({ showOnline: false })
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(expectedValue)
})
