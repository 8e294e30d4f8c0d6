import { act, fireEvent, screen, userEvent } from '@testing-library/react-native'

import {
  acknowledgeMessages,
  getInput,
  renderChat,
  sendText,
  serveMessages,
} from '../../support/chat'
import { setOnline } from '../../support/device'
import {
  buildConversation,
  buildMember,
  buildMessage,
  buildOwnMessage,
  CONVERSATION_ID,
  viewer,
} from '../../support/factories/chat'
import { buildDilemma } from '../../support/factories/dilemmas'
import { finishAnimations, pressByRole, pressSheetButton } from '../../support/interactions'
import { apiError, buildPage, network } from '../../support/network'
import { killApp, renderApp } from '../../support/render'
import { socket } from '../../support/socket'
import { advanceTime } from '../../support/time'

const PHOTO = { uri: 'file:///a.gif', type: 'image', mimeType: 'image/gif', width: 80, height: 60 }
const services = { mediaPicker: { pickAssets: async () => [PHOTO] } }

const listSent = (field) => socket.requests('message:send').map((payload) => payload[field])
const refuseMessages = (error) => socket.on('message:send', { error: { message: '', ...error } })

async function attachPhoto() {
  await pressByRole('button', 'Attach')
  await pressByRole('button', 'Photo or GIF')
}

test('a message is pending until it is acknowledged', async () => {
  let acknowledge
  socket.on('message:send', () => new Promise((resolve) => (acknowledge = resolve)))
  await renderChat([])

  await sendText(' Hello ')
  expect(screen.getByText('Pending')).toBeOnTheScreen()
  expect(getInput()).toHaveDisplayValue('')

  await act(async () =>
    acknowledge({ data: buildOwnMessage(1, socket.requests('message:send')[0]) }),
  )
  await finishAnimations()
  expect(screen.getByText('Hello')).toBeOnTheScreen()
  expect(screen.getByText('Sent')).toBeOnTheScreen()
})

test('a lost acknowledgement repeats the key and shows the message once', async () => {
  await renderChat([])
  await sendText('Hello')
  await socket.receive('message:new', buildOwnMessage(1, socket.requests('message:send')[0]))
  expect(screen.getAllByText('Hello')).toHaveLength(1)

  acknowledgeMessages()
  await advanceTime(30_000)

  const [key] = listSent('idempotencyKey')
  expect(listSent('idempotencyKey')).toEqual([key, key])
  expect(screen.getAllByText('Hello')).toHaveLength(1)
})

test('messages written offline survive a restart and are sent in order', async () => {
  await renderChat([buildMessage(1)])
  await setOnline(false)
  await sendText('First')
  await sendText('Second')
  await killApp()

  await renderChat([buildMessage(1)])
  expect(screen.getByText('Message 1')).toBeOnTheScreen()
  expect(screen.getAllByText('Pending')).toHaveLength(2)

  acknowledgeMessages(2)
  await setOnline(true)
  await advanceTime(5000)
  expect(listSent('body')).toEqual(['First', 'Second'])
})

test('a rate-limited message stays pending until the limit ends', async () => {
  refuseMessages({ code: 'rate_limited', limit: 'messages', retryAfterSeconds: 30 })
  await renderChat([])
  await sendText('Hello')
  acknowledgeMessages()

  await advanceTime(20_000)
  expect(screen.getByText('Pending')).toBeOnTheScreen()

  await advanceTime(15_000)
  expect(screen.getByText('Sent')).toBeOnTheScreen()
})

test('a rejected message keeps its text and can be retried', async () => {
  refuseMessages({ code: 'not_found' })
  await renderChat([])
  await sendText('Hello')
  expect(screen.getByText('Not sent. This is no longer available.')).toBeOnTheScreen()

  acknowledgeMessages()
  await pressByRole('button', 'Retry')

  expect(screen.getByText('Sent')).toBeOnTheScreen()
})

test('a message to a chat that answers 404 stays until it is discarded', async () => {
  await renderChat([])
  refuseMessages({ code: 'not_found' })
  network.on('getConversation', apiError(404, 'not_found'))
  await sendText('Hello')
  expect(screen.getByText('This chat isn’t available')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Copy text: Hello' })).toBeOnTheScreen()

  await pressByRole('button', 'Discard')
  await pressSheetButton('Discard')

  expect(screen.queryByText('Hello')).toBeNull()
})

test('a picture is uploaded once across retries, and its local copy is removed', async () => {
  network.on('uploadMedia', { id: 'upload' })
  refuseMessages({ code: 'internal_error' })
  const { localFiles } = (await renderChat([], { services })).services
  await attachPhoto()
  await pressByRole('button', 'Send')
  expect(localFiles.remove).not.toHaveBeenCalled()

  acknowledgeMessages()
  await advanceTime(10_000)

  expect(network.requests('uploadMedia')).toHaveLength(1)
  expect(listSent('mediaId').at(-1)).toBe('upload')
  expect(localFiles.remove).toHaveBeenCalledWith('a.gif')
})

test('a picture whose upload has expired is uploaded again', async () => {
  network.on('uploadMedia', { id: 'expired' })
  await renderChat([], { services })
  await attachPhoto()
  await pressByRole('button', 'Send')

  network.on('uploadMedia', { id: 'fresh' })
  socket.on('message:send', (payload) =>
    payload.mediaId === 'fresh'
      ? { data: buildOwnMessage(1, payload) }
      : { error: { code: 'media_not_found' } },
  )
  await advanceTime(30_000)

  expect(listSent('mediaId')).toEqual(['expired', 'expired', 'fresh'])
  expect(screen.getByText('Sent')).toBeOnTheScreen()
})

test('removing an attached picture deletes its local copy', async () => {
  const { localFiles } = (await renderChat([], { services })).services
  await attachPhoto()

  await pressByRole('button', 'Remove picture 1')

  expect(localFiles.remove).toHaveBeenCalledWith('a.gif')
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
})

test('a picked dilemma is sent with the typed text', async () => {
  const dilemma = buildDilemma()
  network.on('listUserDilemmas', buildPage([]))
  network.on('listSavedDilemmas', buildPage([dilemma]))
  network.on('getConversation', buildConversation())
  serveMessages([])
  await renderApp(`/chats/${CONVERSATION_ID}`, { account: viewer })
  await finishAnimations()

  await pressByRole('button', 'Attach')
  await pressByRole('button', 'Dilemma')
  await pressByRole('tab', 'Saved')
  await userEvent.press(screen.getByText(dilemma.text))
  await finishAnimations()
  await sendText('Help')

  expect(socket.requests('message:send')).toMatchObject([{ dilemmaId: dilemma.id, body: 'Help' }])
})

test('typing is announced once per interval', async () => {
  await renderChat([])

  for (const text of ['H', 'He', 'Hey']) fireEvent.changeText(getInput(), text)

  expect(socket.requests('typing')).toEqual([{ conversationId: CONVERSATION_ID }])
})

test('a chat with a deleted account has no input', async () => {
  await renderChat([], { conversation: buildConversation({ members: [buildMember(viewer)] }) })

  expect(screen.getByRole('heading', { name: 'Deleted account' })).toBeOnTheScreen()
  expect(screen.queryByPlaceholderText('Message…')).toBeNull()
})
