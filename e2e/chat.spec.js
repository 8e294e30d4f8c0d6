import { getButton } from './support/buttons'
import {
  createChat,
  createUsers,
  getBubble,
  openMessageMenu,
  sendMessages,
  sendText,
  swipeMessage,
} from './support/chat'
import { expect, test } from './support/fixtures'
import { chooseFiles, createMediaFiles } from './support/mediaFiles'
import { setOffline } from './support/network'

test('acceptance check 8: block works both ways', async ({ backend, openApp }) => {
  const [ana, ben] = await createUsers(backend, ['Ana', 'Ben'])
  const chat = await createChat(backend, ana, [ben])
  const benPage = await openApp(ben, '/search')
  const searchForAna = () => benPage.getByRole('searchbox').fill(ana.handle)
  await searchForAna()
  await getButton(benPage, `Ana, @${ana.handle}`).click()
  await expect(getButton(benPage, 'Message')).toBeVisible()

  const anaPage = await openApp(ana, `/users/${ben.handle}`)
  await getButton(anaPage, 'More').click()
  await getButton(anaPage, `Block @${ben.handle}`).click()
  await getButton(anaPage, 'Block').click()
  await expect(anaPage.getByText(/blocked/i).first()).toBeVisible()

  await getButton(benPage, 'Message').click()
  await expect(benPage.getByText('This is no longer available.')).toBeVisible()
  await benPage.goto(`/chats/${chat.id}`)
  await expect(benPage.getByText('This chat isn’t available')).toBeVisible()
  await benPage.goto('/search')
  await searchForAna()
  await expect(benPage.getByText('No people found')).toBeVisible()
})

test('acceptance check 9: message requests', async ({ backend, openApp }) => {
  const [cy, dee] = await createUsers(backend, ['Cy', 'Dee'])
  const deePage = await openApp(dee, '/messages')
  const cyPage = await openApp(cy, `/users/${dee.handle}`)
  const conversationRow = deePage.getByRole('button', { name: /^Cy, .*Hello from Cy$/ })

  await getButton(cyPage, 'Message').click()
  await sendText(cyPage, 'Hello from Cy')

  await expect(getButton(deePage, 'Requests (1)')).toBeVisible()
  await expect(deePage.getByText('No messages yet')).toBeVisible()
  await getButton(deePage, 'Requests (1)').click()
  await expect(deePage.getByRole('article', { name: 'Cy' })).toContainText('Hello from Cy')

  await getButton(deePage, 'Accept').click()
  await getButton(deePage, 'Back to Messages').click()

  await expect(conversationRow).toBeVisible()
  await expect(deePage.getByRole('button', { name: /^Requests/ })).toBeHidden()
  await conversationRow.click()
  await expect(cyPage.getByText('Seen', { exact: true })).toBeVisible()
})

test('acceptance check 10: delete for everyone', async ({ backend, openApp }) => {
  const users = await createUsers(backend, ['Ana', 'Ben', 'Cy'])
  const group = await createChat(backend, users[0], users.slice(1), 'Crew')
  await sendMessages(backend, users[0], group, ['Wrong chat'])
  const pages = await Promise.all(users.map((user) => openApp(user, `/chats/${group.id}`)))
  for (const page of pages) await expect(getBubble(page, 'Wrong chat')).toBeVisible()

  await openMessageMenu(pages[0], 'Wrong chat')
  await getButton(pages[0], 'Delete for everyone').click()
  await pages[0]
    .getByRole('dialog', { name: 'Delete this message?' })
    .getByRole('button', { name: 'Delete for everyone' })
    .click()

  await Promise.all(
    pages.map((page) => expect(getBubble(page, 'Message deleted')).toBeVisible({ timeout: 5000 })),
  )
  for (const page of pages) await expect(page.getByText('Wrong chat')).toHaveCount(0)
})

test('acceptance check 11: presence switch', async ({ backend, openApp }) => {
  const [ana, ben] = await createUsers(backend, ['Ana', 'Ben'])
  await sendMessages(backend, ana, await createChat(backend, ana, [ben]), ['Hi'])
  const anaPage = await openApp(ana, '/settings')
  const benPage = await openApp(ben, '/messages')
  const getDot = (page) => page.getByRole('img', { name: 'Online' })
  await expect(getDot(benPage)).toBeVisible()

  await anaPage.getByRole('switch', { name: 'Show when I’m online' }).click()

  await expect(getDot(benPage)).toBeHidden()
  await anaPage.goto('/messages')
  await expect(anaPage.getByRole('button', { name: /^Ben/ })).toBeVisible()
  await expect(getDot(anaPage)).toBeHidden()
})

test.describe('a chat of 111 messages', () => {
  const listNumbers = (prefix) => Array.from({ length: 55 }, (_, index) => `${prefix} ${index}`)

  async function openLongChat({ backend, openApp }) {
    const [ana, ben] = await createUsers(backend, ['Ana', 'Ben'])
    const chat = await createChat(backend, ana, [ben])
    const messages = await sendMessages(backend, ana, chat, listNumbers('Early'))
    const reply = { body: 'About that', quotedId: messages[25].id }
    await sendMessages(backend, ben, chat, [...listNumbers('Late'), reply])
    const page = await openApp(ana, `/chats/${chat.id}`)
    await expect(getBubble(page, 'About that')).toBeInViewport()
    return page
  }

  test('a quote jumps to an original that is not loaded, and back', async ({
    backend,
    openApp,
  }) => {
    const page = await openLongChat({ backend, openApp })

    await getButton(page, 'Reply to You: Early 25').click()

    await expect(page.getByTestId('highlighted-message')).toHaveText('Early 25')
    await expect(page.getByTestId('highlighted-message')).toBeHidden()
    await expect(getBubble(page, 'Early 25')).toBeInViewport()
    await page.getByRole('button', { name: /^Jump to latest/ }).click()
    await expect(getBubble(page, 'About that')).toBeInViewport()
  })

  test('an older page loads without moving the messages on screen', async ({
    backend,
    openApp,
  }) => {
    const page = await openLongChat({ backend, openApp })
    let releasePage
    const release = new Promise((resolve) => (releasePage = resolve))
    await page.route(/before=/, (route) => release.then(() => route.continue()))
    const oldestLoaded = getBubble(page, 'Late 16')
    await getBubble(page, 'About that').hover()
    await expect(async () => {
      await page.mouse.wheel(0, -3000)
      await expect(page.getByRole('progressbar')).toBeInViewport({ timeout: 500 })
    }).toPass()
    const { y } = await oldestLoaded.boundingBox()

    releasePage()

    await expect(getBubble(page, 'Late 15')).toBeInViewport()
    await expect
      .poll(async () => Math.abs((await oldestLoaded.boundingBox()).y - y))
      .toBeLessThan(10)
  })
})

test('a reply with a photo is queued offline, and sent on reconnect', async ({
  backend,
  openApp,
}) => {
  const [ana, ben] = await createUsers(backend, ['Ana', 'Ben'])
  const chat = await createChat(backend, ana, [ben])
  await sendMessages(backend, ben, chat, ['Where are you?'])
  const anaPage = await openApp(ana, `/chats/${chat.id}`)
  await expect(getBubble(anaPage, 'Where are you?')).toBeVisible()
  await setOffline(anaPage, true)

  await swipeMessage(anaPage, 'Where are you?')
  await getButton(anaPage, 'Attach').click()
  await chooseFiles(
    anaPage,
    getButton(anaPage, 'Photo or GIF'),
    createMediaFiles(['landscape-lake']),
  )
  await getButton(anaPage, 'Remove picture 1').waitFor()
  await sendText(anaPage, 'Here')
  await expect(anaPage.getByText('Pending')).toBeInViewport()
  await setOffline(anaPage, false)

  await expect(anaPage.getByText('Sent', { exact: true })).toBeInViewport()
  const { data } = await ben.api.listMessages({ id: chat.id })
  expect(data.items).toMatchObject([
    { body: 'Here', media: { kind: 'photo' }, quote: { body: 'Where are you?' } },
    { body: 'Where are you?' },
  ])
})
