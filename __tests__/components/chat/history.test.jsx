import { screen } from '@testing-library/react-native'

import { MESSAGE_PAGE_SIZE } from '../../../src/api/chatCache'
import { chatKeys } from '../../../src/api/queryKeys/chat'
import {
  renderChat,
  renderWithChatEffects,
  scrollToRow,
  sendText,
  serveMessages,
} from '../../support/chat'
import {
  buildConversation,
  buildDeletedMessage,
  buildGroup,
  buildMessage,
  buildMessages,
  buildOwnMessage,
  CONVERSATION_ID,
  mara,
} from '../../support/factories/chat'
import { finishAnimations, pressByRole } from '../../support/interactions'
import { apiError, buildPage, network } from '../../support/network'
import { killApp } from '../../support/render'
import { socket } from '../../support/socket'
import { advanceTime } from '../../support/time'

const listPositions = (name) =>
  network.requests('listMessages').flatMap(({ params }) => params[name] ?? [])

async function scrollToTop(rowCount) {
  await scrollToRow(rowCount - 9, rowCount)
  await scrollToRow(0, rowCount)
}

test('the newest message on screen is marked as read', async () => {
  await renderChat(buildMessages(2))

  await socket.receive('message:new', buildMessage(3))

  expect(network.requests('markConversationRead').map(({ body }) => body.sequence)).toEqual([2, 3])
})

test('a message that arrives while scrolled up stays unread until the jump to it', async () => {
  await renderChat(buildMessages(30), { conversation: buildConversation({ lastReadSequence: 30 }) })
  await scrollToTop(30)

  await socket.receive('message:new', buildMessage(31))
  expect(network.requests('markConversationRead')).toEqual([])

  await pressByRole('button', 'Jump to latest, 1 unread message')
  expect(network.requests('markConversationRead')[0].body).toEqual({ sequence: 31 })
})

test('a marker precedes the first unread message', async () => {
  const conversation = buildConversation({ lastReadSequence: 1, unreadCount: 1 })

  await renderChat(buildMessages(2), { conversation })

  expect(screen.getByText('New messages')).toBeOnTheScreen()
})

test.each([
  ['Seen', buildConversation()],
  ['Seen by 1', buildGroup()],
])('a read position shows “%s”', async (expectedText, conversation) => {
  await renderChat([buildOwnMessage(1)], { conversation })

  await socket.receive('conversation:read', {
    conversationId: CONVERSATION_ID,
    userId: mara.id,
    sequence: 1,
  })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('the typing indicator ends with the message', async () => {
  await renderChat(buildMessages(1))
  await socket.receive('typing', { conversationId: CONVERSATION_ID, userId: mara.id })
  expect(screen.getByLabelText('typing…')).toBeOnTheScreen()

  await socket.receive('message:new', buildMessage(2))

  expect(screen.queryByLabelText('typing…')).toBeNull()
})

test('a gap in the sequence loads the missed message', async () => {
  await renderChat(buildMessages(1))
  serveMessages(buildMessages(3))

  await socket.receive('message:new', buildMessage(3))

  expect(await screen.findByText('Message 2')).toBeOnTheScreen()
})

test('a reconnection catches up on messages, deletions and reactions', async () => {
  await renderChat(buildMessages(2))
  await socket.disconnect()
  serveMessages([
    buildDeletedMessage(buildMessage(1)),
    buildMessage(2, { reactions: [{ userId: mara.id, emoji: '👍' }] }),
    buildMessage(3),
  ])

  await socket.reconnect()
  await finishAnimations()

  for (const text of ['Message deleted', '👍', 'Message 3']) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

test('a reconnection catches up on older pages too', async () => {
  await renderChat(buildMessages(100))
  await scrollToTop(MESSAGE_PAGE_SIZE)
  expect(listPositions('before')).toEqual([61])
  await socket.disconnect()
  const items = [buildDeletedMessage(buildMessage(60))]
  network.on('listMessageChanges', { items, version: 101, isComplete: true })

  await socket.reconnect()
  await finishAnimations()

  expect(network.requests('listMessageChanges').at(-1).params.afterVersion).toBe(100)
  expect(screen.getByText('Message deleted')).toBeOnTheScreen()
})

test('a message deleted while the app was closed leaves the cache of a closed chat', async () => {
  await renderChat(buildMessages(1))
  await advanceTime(2000)
  await killApp()
  const lastMessage = buildDeletedMessage(buildMessage(1))
  serveMessages([lastMessage])
  network.on('listConversations', buildPage([buildConversation({ lastMessage, version: 2 })]))

  const { queryClient } = await renderWithChatEffects(null)

  expect(queryClient.getQueryData(chatKeys.latestMessages(CONVERSATION_ID)).messages).toEqual([
    lastMessage,
  ])
})

test('an older page that fails to load offers Retry', async () => {
  const messages = buildMessages(100)
  await renderChat(messages)
  network.on('listMessages', apiError(500, 'internal_error'))
  await scrollToTop(MESSAGE_PAGE_SIZE)
  serveMessages(messages)

  await pressByRole('button', 'Retry')

  expect(screen.getByText('Message 60')).toBeOnTheScreen()
})

describe('a quote', () => {
  function renderChatWithQuote(messageCount, quotedSequence) {
    const reply = buildMessage(messageCount, { quote: buildMessage(quotedSequence) })
    return renderChat([...buildMessages(messageCount - 1), reply])
  }

  test('highlights a loaded original without a request', async () => {
    await renderChatWithQuote(3, 1)

    await pressByRole('button', 'Reply to Mara: Message 1')

    expect(screen.getByTestId('highlighted-message')).toHaveTextContent(/^Message 1$/)
    expect(listPositions('around')).toEqual([])
  })

  test('loads an original that is far back', async () => {
    await renderChatWithQuote(500, 100)

    await pressByRole('button', 'Reply to Mara: Message 100')

    expect(screen.getByTestId('highlighted-message')).toHaveTextContent(/^Message 100$/)
  })

  test('leaves a window that sending returns from', async () => {
    await renderChatWithQuote(500, 100)
    await pressByRole('button', 'Reply to Mara: Message 100')

    await sendText('Back here')

    expect(screen.getByText('Back here')).toBeOnTheScreen()
    expect(screen.getByText('Message 499')).toBeOnTheScreen()
  })
})
