import { act, fireEvent, screen } from '@testing-library/react-native'
import { ScrollView } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { ChatEffects } from '../../src/components/chat/ChatEffects'
import { ChatScreen } from '../../src/components/chat/ChatScreen'
import { buildConversation, buildOwnMessage, viewer } from './factories/chat'
import { finishAnimations, pressByRole } from './interactions'
import { network } from './network'
import { renderScreen } from './render'
import { socket } from './socket'

const ROW_HEIGHT = 100
const VIEWPORT_HEIGHT = 900

/** Renders `element` for `viewer`, with the socket events applied to the cache. */
export async function renderWithChatEffects(element, options) {
  const content = (
    <>
      <ChatEffects />
      {element}
    </>
  )
  const result = await renderScreen(content, { account: viewer, ...options })
  await finishAnimations()
  return result
}

/** Answers `listMessages` from `messages`, whose sequences are 1 to n. */
export function serveMessages(messages) {
  network.on('listMessages', ({ params: { limit, before, after, around } }) => {
    const ends = [before - 1, after + limit, around + limit / 2, messages.length]
    const end = Math.min(...ends.filter(Number.isFinite))
    const start = after ?? Math.max(0, end - limit)
    return {
      items: messages.slice(start, end).reverse(),
      nextCursor: start > 0 ? 'older' : null,
      hasNewer: end < messages.length,
      version: messages.length,
    }
  })
}

export function renderChat(messages, { conversation = buildConversation(), ...options } = {}) {
  network.on('getConversation', conversation)
  network.on('markConversationRead', null)
  network.on('listMessageChanges', { items: [], version: messages.length, isComplete: true })
  serveMessages(messages)
  return renderWithChatEffects(<ChatScreen conversationId={conversation.id} />, options)
}

/** Acknowledges each `message:send`, with sequences from `firstSequence`. */
export function acknowledgeMessages(firstSequence = 1) {
  let sequence = firstSequence
  socket.on('message:send', ({ body, idempotencyKey }) => ({
    data: buildOwnMessage(sequence++, { body, idempotencyKey }),
  }))
}

export const getInput = () => screen.getByPlaceholderText('Message…')

export async function sendText(text) {
  fireEvent.changeText(getInput(), text)
  await pressByRole('button', 'Send')
}

export async function performGesture(name, message, event = {}) {
  const gesture = getByGestureTestId(`${name}:${message.id}`)
  await act(async () => fireGestureHandler(gesture, [{}, {}, event, event]))
  await finishAnimations()
}

/** Scrolls a list of `rowCount` rows so that the row at `index` is at the top. */
export async function scrollToRow(index, rowCount) {
  const nativeEvent = {
    contentOffset: { x: 0, y: index * ROW_HEIGHT },
    contentSize: { width: 400, height: rowCount * ROW_HEIGHT },
    layoutMeasurement: { width: 400, height: VIEWPORT_HEIGHT },
  }
  fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView)[0], { nativeEvent })
  await finishAnimations()
}
