import { screen } from '@testing-library/react-native'

import RequestsScreen from '../../../src/app/(signed-in)/requests'
import { renderChat, renderWithChatEffects } from '../../support/chat'
import {
  buildConversation,
  buildGroup,
  buildMessage,
  CONVERSATION_ID,
  june,
} from '../../support/factories/chat'
import { buildDilemma } from '../../support/factories/dilemmas'
import { pressByRole, pressSheetButton } from '../../support/interactions'
import { buildPage, network } from '../../support/network'

const request = buildConversation({ state: 'request' })

async function renderRequests(conversation = request) {
  network.on('listConversations', buildPage([conversation]))
  await renderWithChatEffects(<RequestsScreen />)
  network.on('listConversations', buildPage([]))
}

test('Accept removes the request and offers to open the chat', async () => {
  network.on('acceptRequest', buildConversation())
  await renderRequests()

  await pressByRole('button', 'Accept')
  expect(screen.getByText('No requests')).toBeOnTheScreen()

  await pressByRole('button', 'Open chat')
  expect(screen).toHavePathname(`/chats/${CONVERSATION_ID}`)
})

test('Delete asks first', async () => {
  network.on('leaveConversation', null)
  await renderRequests()

  await pressByRole('button', 'Delete')
  expect(network.requests('leaveConversation')).toEqual([])

  await pressByRole('button', 'Delete request')
  expect(screen.getByText('No requests')).toBeOnTheScreen()
})

test('Block on a group invitation blocks its owner and leaves', async () => {
  network.on('blockUser', june)
  network.on('leaveConversation', null)
  await renderRequests(buildGroup({ state: 'request', ownerId: june.id }))

  await pressByRole('button', 'Block')
  await pressSheetButton('Block')

  expect(network.requests('blockUser')[0].params).toEqual({ handle: 'june' })
  expect(network.requests('leaveConversation')).toHaveLength(1)
})

test('a picture in a request is shown only after a press', async () => {
  const media = { id: 'a', kind: 'photo', url: '/media/private.jpg', width: 4, height: 3 }
  await renderChat([buildMessage(1, { media })], { conversation: request })
  expect(screen.UNSAFE_queryByProps({ recyclingKey: media.url })).toBeNull()

  await pressByRole('button', 'Photo · Tap to view')

  expect(screen.getByRole('button', { name: 'Photo' })).toBeOnTheScreen()
})

test('a dilemma in a request is loaded only after a press', async () => {
  const dilemma = buildDilemma()
  network.on('getDilemma', dilemma)
  await renderChat([buildMessage(1, { dilemmaId: dilemma.id })], { conversation: request })
  expect(network.requests('getDilemma')).toEqual([])

  await pressByRole('button', 'Dilemma · Tap to view')

  expect(screen.getByText(dilemma.text)).toBeOnTheScreen()
})

test('a link in a request is plain text', async () => {
  await renderChat([buildMessage(1, { body: 'https://example.com' })], { conversation: request })

  expect(screen.getByText('https://example.com')).not.toHaveProp('role', 'link')
})
