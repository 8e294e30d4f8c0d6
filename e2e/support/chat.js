import { randomUUID } from 'node:crypto'

import { io } from 'socket.io-client'

import { getButton } from './buttons'

/** Sends each of `drafts` (a text, or fields of `message:send`) in order. Returns the messages. */
export async function sendMessages(backend, sender, conversation, drafts) {
  const socket = io(backend.url, {
    auth: { token: sender.token },
    transports: ['websocket'],
    forceNew: true,
  })
  try {
    const messages = []
    for (const draft of drafts) {
      const { data, error } = await socket.timeout(15_000).emitWithAck('message:send', {
        conversationId: conversation.id,
        idempotencyKey: randomUUID(),
        ...(typeof draft === 'string' ? { body: draft } : draft),
      })
      if (error) throw new Error(`message:send failed: ${JSON.stringify(error)}`)
      messages.push(data)
    }
    return messages
  } finally {
    socket.disconnect()
  }
}

/** Starts a conversation between users who follow each other. Several `members` need a `name`. */
export async function createChat(backend, owner, members, name) {
  for (const member of members) {
    await backend.followUser(owner, member)
    await backend.followUser(member, owner)
  }
  const memberIds = members.map(({ id }) => id)
  return (await owner.api.createConversation(null, { memberIds, name })).data
}

export const createUsers = (backend, displayNames) =>
  Promise.all(displayNames.map((displayName) => backend.createUser({ displayName })))

/** Locates the bubble whose text is `text`. */
export const getBubble = (page, text) =>
  page.getByRole('group').filter({ has: page.getByText(text, { exact: true }) })

export async function sendText(page, text) {
  await page.getByRole('textbox', { name: 'Message…' }).fill(text)
  await getButton(page, 'Send').click()
}

export async function openMessageMenu(page, text) {
  await getBubble(page, text).hover()
  await page.mouse.down()
  await page.getByRole('button', { name: 'Copy text' }).waitFor()
  await page.mouse.up()
}

export async function swipeMessage(page, text) {
  await getBubble(page, text).hover()
  const { x, y, width, height } = await getBubble(page, text).boundingBox()
  await page.mouse.down()
  await page.mouse.move(x + width / 2 + 110, y + height / 2, { steps: 4 })
  await page.mouse.up()
}
