import { fireEvent, screen } from '@testing-library/react-native'

import SendDilemmaScreen from '../../../src/app/(signed-in)/dilemmas/[id]/send'
import { renderWithChatEffects } from '../../support/chat'
import { setOnline } from '../../support/device'
import { buildConversation, CONVERSATION_ID, june, mara } from '../../support/factories/chat'
import { buildDilemma } from '../../support/factories/dilemmas'
import { pressByRole } from '../../support/interactions'
import { apiError, buildPage, network } from '../../support/network'
import { socket } from '../../support/socket'

const dilemma = buildDilemma()

async function renderForm() {
  network.on('getDilemma', dilemma)
  network.on('listConversations', buildPage([buildConversation()]))
  network.on('searchFollowing', buildPage([mara, june]))
  await renderWithChatEffects(<SendDilemmaScreen />, { params: { id: dilemma.id } })
}

async function sendTo(...names) {
  for (const name of names) await pressByRole('checkbox', new RegExp(`^${name}`))
  fireEvent.changeText(screen.getByPlaceholderText('Add a message…'), 'Help')
  await pressByRole('button', 'Send')
}

test('a person with a conversation is listed once', async () => {
  await renderForm()

  expect(screen.getAllByRole('checkbox')).toHaveLength(2)
})

test('the dilemma goes to a conversation and to a person without one', async () => {
  network.on('createConversation', buildConversation({ id: 'with-june' }))
  await renderForm()

  await sendTo('Mara', 'June')

  expect(socket.requests('message:send')).toMatchObject(
    [CONVERSATION_ID, 'with-june'].map((conversationId) => ({
      conversationId,
      dilemmaId: dilemma.id,
      body: 'Help',
    })),
  )
  expect(screen.getByText('Sent to 2 chats')).toBeOnTheScreen()
})

test('nothing is sent, and the note is kept, when a conversation cannot be opened', async () => {
  network.on('createConversation', apiError(404, 'not_found'))
  await renderForm()

  await sendTo('Mara', 'June')

  expect(socket.requests('message:send')).toEqual([])
  expect(screen.getByDisplayValue('Help')).toBeOnTheScreen()
})

test('offline, the dilemma is queued for an existing conversation', async () => {
  await renderForm()
  await setOnline(false)

  await sendTo('Mara')

  expect(screen.getByText('It will be sent when you’re back online')).toBeOnTheScreen()
})
