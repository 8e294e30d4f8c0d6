import { randomUUID } from 'node:crypto'

import { createChat, getBubble, sendMessages, sendText } from './support/chat'
import { expect, test } from './support/fixtures'
import { blockServer, setOffline } from './support/network'
import { getOfflineBanner, readStorage, waitUntilStored } from './support/offline'
import { signIn } from './support/onboarding'

let author
let voter
let dilemma

const getCard = (page) => page.getByRole('article').filter({ hasText: dilemma.text, visible: true })
const getConfirmedVote = (page) => getCard(page).getByLabel('Coffee, 100%, your vote')
const getVoteCount = async () => (await author.api.getDilemma({ id: dilemma.id })).data.voteCount

async function queueVote(page) {
  await expect(getOfflineBanner(page)).toBeVisible()
  await getCard(page).getByRole('button', { name: 'Coffee' }).click()
  await expect(getCard(page).getByText('Vote pending')).toBeVisible()
}

async function openFeed(openApp) {
  const page = await openApp(voter)
  await expect(getCard(page)).toBeVisible()
  return page
}

test.beforeEach(async ({ backend }) => {
  author = await backend.createUser()
  voter = await backend.createUser()
  dilemma = await backend.createDilemma(author, { text: `Which one? ${randomUUID()}` })
})

test('acceptance check 12: offline vote', async ({ openApp }) => {
  const page = await openFeed(openApp)
  await setOffline(page, true)

  await queueVote(page)
  await expect(getCard(page).getByText('%')).toHaveCount(0)
  expect(await getVoteCount()).toBe(0)
  await setOffline(page, false)

  await expect(getConfirmedVote(page)).toBeVisible()
  await expect(getCard(page).getByText('Vote pending')).toBeHidden()
  await expect(getOfflineBanner(page)).toBeHidden()
  expect(await getVoteCount()).toBe(1)
})

test('a restart while the server is unreachable keeps the cache and the queue', async ({
  backend,
  openApp,
}) => {
  const page = await openFeed(openApp)
  await waitUntilStored(page, dilemma.text)
  const unblockServer = await blockServer(page, backend)
  await page.reload()
  await queueVote(page)
  await waitUntilStored(page, 'optionId')

  await page.reload()
  await getCard(page).getByText(dilemma.text).click()
  await page.waitForURL(`/dilemmas/${dilemma.id}`)

  await expect(getOfflineBanner(page)).toBeVisible()
  await expect(getCard(page).getByText('Vote pending')).toBeVisible()
  unblockServer()
  await expect(getConfirmedVote(page)).toBeVisible()
  expect(await getVoteCount()).toBe(1)
})

test('a restart while the server is unreachable keeps a chat and its queued messages', async ({
  backend,
  openApp,
}) => {
  const chat = await createChat(backend, author, [voter])
  await sendMessages(backend, author, chat, ['Are you coming?'])
  const page = await openApp(voter, `/chats/${chat.id}`)
  await expect(getBubble(page, 'Are you coming?')).toBeVisible()
  await waitUntilStored(page, 'Are you coming?')
  const unblockServer = await blockServer(page, backend)
  await page.reload()
  await sendText(page, 'On the train')
  await sendText(page, 'Ten minutes')
  await waitUntilStored(page, 'Ten minutes')

  await page.reload()

  await expect(getOfflineBanner(page)).toBeVisible()
  await expect(getBubble(page, 'Are you coming?')).toBeVisible()
  await expect(getBubble(page, 'Ten minutes')).toBeVisible()
  unblockServer()
  await expect
    .poll(async () => (await author.api.listMessages({ id: chat.id })).data.items)
    .toMatchObject([{ body: 'Ten minutes' }, { body: 'On the train' }, { body: 'Are you coming?' }])
})

test('a queued vote on a dilemma that closed meanwhile is removed with a toast', async ({
  openApp,
}) => {
  const page = await openFeed(openApp)
  await setOffline(page, true)
  await queueVote(page)
  await author.api.closeDilemma({ id: dilemma.id })

  await setOffline(page, false)

  await expect(page.getByRole('alert').filter({ hasText: 'Voting has ended' })).toBeVisible()
  await expect(page.getByText('Vote pending')).toBeHidden()
  expect(await getVoteCount()).toBe(0)
})

test('a vote whose response is lost after the commit is stored once', async ({ openApp }) => {
  const page = await openFeed(openApp)
  const statuses = []
  await page.route(`**/dilemmas/${dilemma.id}/vote`, async (route) => {
    const response = await route.fetch()
    statuses.push(response.status())
    await (statuses.length === 1 ? route.abort() : route.fulfill({ response }))
  })

  await getCard(page).getByRole('button', { name: 'Coffee' }).click()

  await expect(getConfirmedVote(page)).toBeVisible()
  expect(statuses).toEqual([200, 200])
  expect(await getVoteCount()).toBe(1)
})

test('after a 401 the queue waits for the same account', async ({ openApp }) => {
  const page = await openFeed(openApp)
  await setOffline(page, true)
  await queueVote(page)
  await voter.api.signOut()

  await setOffline(page, false)
  await expect(page.getByText(/You were signed out/)).toBeVisible()
  expect(await getVoteCount()).toBe(0)
  await signIn(page, voter)

  await expect(getConfirmedVote(page)).toBeVisible()
})

test('a change of account leaves nothing of the first account', async ({ backend, openApp }) => {
  const secondUser = await backend.createUser()
  const page = await openFeed(openApp)
  await waitUntilStored(page, voter.email)
  const unblockServer = await blockServer(page, backend)
  await page.reload()
  await queueVote(page)
  await waitUntilStored(page, 'optionId')

  await page.goto('/settings')
  await page.getByRole('button', { name: 'Sign out' }).click()
  await expect(page.getByText(/1 vote, comment or message hasn’t been sent/)).toBeVisible()
  await page.getByRole('button', { name: 'Discard and sign out' }).click()
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible()
  unblockServer()
  await signIn(page, secondUser)

  await expect(getCard(page).getByRole('button', { name: 'Coffee', exact: true })).toBeEnabled()
  await waitUntilStored(page, secondUser.email)
  expect(await readStorage(page)).not.toContain(voter.id)
  expect(await getVoteCount()).toBe(0)
})

test('the countdown is right on a device whose clock is two days ahead', async ({ openApp }) => {
  const beforeLoad = (page) => page.clock.install({ time: Date.now() + 2 * 86_400_000 })

  const page = await openApp(voter, '/', { beforeLoad })

  await expect(getCard(page).getByText(/^(1d|24h) left$/)).toBeVisible()
})
