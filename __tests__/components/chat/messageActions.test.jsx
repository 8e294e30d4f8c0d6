import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'

import { getCacheStorageKey } from '../../../src/api/persistedCache'
import { performGesture, renderChat, sendText } from '../../support/chat'
import {
  buildDeletedMessage,
  buildGroup,
  buildMessage,
  buildOwnMessage,
  mara,
  viewer,
} from '../../support/factories/chat'
import { addResults, buildDilemma } from '../../support/factories/dilemmas'
import { pressByRole } from '../../support/interactions'
import { apiError, network } from '../../support/network'
import { socket } from '../../support/socket'
import { advanceTime } from '../../support/time'

jest.mock('expo-clipboard')

const message = buildMessage(1)
const openMenu = (target) => performGesture('longPress', target)

test('a swipe quotes the message in the reply', async () => {
  await renderChat([message])

  await performGesture('swipe', message, { translationX: 80 })
  expect(screen.getByText('Replying to Mara')).toBeOnTheScreen()
  await sendText('Yes')

  expect(socket.requests('message:send')).toMatchObject([{ quotedId: message.id }])
  expect(screen.getByRole('button', { name: 'Reply to Mara: Message 1' })).toBeOnTheScreen()
  expect(screen.queryByText('Replying to Mara')).toBeNull()
})

test('a short swipe starts no reply', async () => {
  await renderChat([message])

  await performGesture('swipe', message, { translationX: 30 })

  expect(screen.queryByText('Replying to Mara')).toBeNull()
})

test('a screen reader has an action for every gesture', async () => {
  await renderChat([message])
  const bubble = screen.getByLabelText(/^Mara: Message 1/)

  fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName: 'Reply' } })

  expect(bubble.props.accessibilityActions.map(({ label }) => label)).toEqual([
    'Reply',
    'Copy text',
    'Report message',
    'React',
  ])
  expect(screen.getByText('Replying to Mara')).toBeOnTheScreen()
})

test('a reaction from the menu appears as a chip', async () => {
  socket.on('reaction:set', ({ emoji }) => ({
    data: { ...message, version: 2, reactions: [{ userId: viewer.id, emoji }] },
  }))
  await renderChat([message])

  await openMenu(message)
  await pressByRole('button', 'More reactions')
  await pressByRole('button', 'React with 🔥')

  expect(screen.getByRole('button', { name: '🔥 from You' })).toBeOnTheScreen()
})

test('pressing one’s own reaction removes it', async () => {
  const reactions = [mara, viewer].map(({ id }) => ({ userId: id, emoji: '😂' }))
  await renderChat([{ ...message, reactions }])

  await pressByRole('button', '😂 from Mara, You')

  expect(socket.requests('reaction:set')).toEqual([{ messageId: message.id, emoji: null }])
})

test('Copy text copies the message', async () => {
  await renderChat([message])

  await openMenu(message)
  await pressByRole('button', 'Copy text')

  expect(setStringAsync).toHaveBeenCalledWith('Message 1')
})

test('another person’s message can be reported, and not deleted', async () => {
  await renderChat([message])

  await openMenu(message)
  expect(screen.queryByRole('button', { name: 'Delete for everyone' })).toBeNull()
  await pressByRole('button', 'Report message')

  expect(screen).toHavePathnameWithParams(
    `/report?targetKind=message&targetId=${message.id}&handle=mara_k&leavesOnBlock=true`,
  )
})

test('one’s own message is deleted after a confirmation', async () => {
  const ownMessage = buildOwnMessage(1)
  socket.on('message:delete', { data: buildDeletedMessage(ownMessage) })
  await renderChat([ownMessage])

  await openMenu(ownMessage)
  await pressByRole('button', 'Delete for everyone')
  expect(socket.requests('message:delete')).toEqual([])
  await pressByRole('button', 'Delete for everyone')

  expect(screen.getByText('Message deleted')).toBeOnTheScreen()
})

test('a deletion removes the text from the chat, quotes, reply bar and stored cache', async () => {
  await renderChat([message, buildMessage(2, { quote: message })])
  await performGesture('swipe', message, { translationX: 80 })
  network.on('getConversation', () => new Promise(() => {}))

  await socket.receive('message:deleted', buildDeletedMessage(message))
  await advanceTime(2000)

  expect(screen.getAllByText('Message deleted')).toHaveLength(3)
  const storedCache = await AsyncStorage.getItem(getCacheStorageKey(viewer.id))
  expect(storedCache).toContain('Message 2')
  expect(storedCache).not.toContain('Message 1')
})

test('a blocked member’s message is a placeholder without actions', async () => {
  const placeholder = buildMessage(1, { status: 'unavailable', sender: null, body: '' })

  await renderChat([placeholder], { conversation: buildGroup() })

  expect(screen.getByLabelText('Message unavailable')).toHaveProp('accessibilityActions', [])
})

describe('a dilemma card', () => {
  const dilemma = buildDilemma()
  const card = buildMessage(1, { body: '', dilemmaId: dilemma.id, shareId: 'sender-link' })

  test('takes a vote that credits the sender’s link', async () => {
    network.on('getDilemma', dilemma)
    network.on('castVote', addResults(dilemma))
    await renderChat([card])

    await pressByRole('button', 'Lisbon')

    expect(network.requests('castVote')[0].body).toMatchObject({ shareId: 'sender-link' })
    expect(screen.getByRole('img', { name: /^Lisbon, .*your vote/ })).toBeOnTheScreen()
  })

  test('says when the dilemma answers 404', async () => {
    network.on('getDilemma', apiError(404, 'not_found'))

    await renderChat([card])

    expect(screen.getByText('This dilemma is no longer available')).toBeOnTheScreen()
  })
})
