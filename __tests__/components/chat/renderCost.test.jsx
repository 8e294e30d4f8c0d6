import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen } from '@testing-library/react-native'

import { MESSAGE_PAGE_SIZE } from '../../../src/api/chatCache'
import { getCacheStorageKey } from '../../../src/api/persistedCache'
import { getInput, renderChat, scrollToRow } from '../../support/chat'
import { buildMessage, buildMessages, mara, viewer } from '../../support/factories/chat'
import { finishAnimations } from '../../support/interactions'
import { network } from '../../support/network'
import { clearRenderedTexts, listRenderedTexts } from '../../support/profiledText'
import { socket } from '../../support/socket'
import { advanceTime } from '../../support/time'

jest.mock('../../../src/components/ui/Text', () => require('../../support/profiledText'))

test('typing re-renders only the input', async () => {
  await renderChat(buildMessages(5))
  clearRenderedTexts()

  fireEvent.changeText(getInput(), 'Hello')
  await finishAnimations()

  expect(getInput()).toHaveDisplayValue('Hello')
  expect(listRenderedTexts()).toEqual([])
})

test('a reaction re-renders one message', async () => {
  await renderChat(buildMessages(5))
  clearRenderedTexts()

  const reactions = [{ userId: mara.id, emoji: '👍' }]
  await socket.receive('reaction:changed', buildMessage(3, { version: 6, reactions }))

  expect(listRenderedTexts().filter((text) => text.startsWith('Message'))).toEqual(['Message 3'])
})

test('a 10,000-message chat keeps its mounted rows and its stored cache bounded', async () => {
  const messages = buildMessages(10_000)
  await renderChat(messages)
  const olderMessages = messages.slice(0, -MESSAGE_PAGE_SIZE)
  network.on('listMessages', {
    items: olderMessages,
    nextCursor: null,
    hasNewer: true,
    version: 10_000,
  })
  await scrollToRow(0, MESSAGE_PAGE_SIZE)

  await scrollToRow(5000, 10_000)
  await scrollToRow(5001, 10_000)
  await advanceTime(2000)

  expect(screen.getAllByText(/^Message [45]\d{3}$/).length).toBeGreaterThan(0)
  expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(40)
  const storedCache = await AsyncStorage.getItem(getCacheStorageKey(viewer.id))
  expect(storedCache.match(/"idempotencyKey"/g).length).toBeLessThanOrEqual(MESSAGE_PAGE_SIZE + 1)
})
