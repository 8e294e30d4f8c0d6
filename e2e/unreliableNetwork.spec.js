import { randomUUID } from 'node:crypto'

import { map, range, sortBy } from 'lodash'

import { createRandom, injectFaults, pickRandom, planFaults } from './support/faultInjection'
import { expect, test } from './support/fixtures'

const SEED = 20_260_101
const QUEUE_STORAGE_KEY = 'persist:offlineQueue'
// 200 actions that stay under the limits of 20 dilemmas a day and 60 messages a minute.
const AUTHOR_COUNT = 4
const DILEMMAS_PER_AUTHOR = 10
const COMMENT_COUNT = 115
const MESSAGE_COUNT = 45
const COMMENTED_DILEMMA_COUNT = 8

async function createTargets(backend, user) {
  const dilemmas = []
  const conversations = []
  for (const author of await Promise.all(range(AUTHOR_COUNT).map(() => backend.createUser()))) {
    const creations = range(DILEMMAS_PER_AUTHOR).map(() =>
      backend.createDilemma(author, { visibility: 'unlisted' }),
    )
    dilemmas.push(...(await Promise.all(creations)))
    await backend.followUser(author, user)
    conversations.push((await user.api.createConversation(null, { memberIds: [author.id] })).data)
  }
  return { dilemmas, conversations }
}

function buildQueueItems(random, user, { dilemmas, conversations }) {
  const votes = dilemmas.map(({ id, options }) => ({
    kind: 'vote',
    laneId: id,
    payload: { dilemmaId: id, optionId: pickRandom(random, options).id },
  }))
  const comments = range(COMMENT_COUNT).map((index) => {
    const { id } = pickRandom(random, dilemmas.slice(0, COMMENTED_DILEMMA_COUNT))
    return { kind: 'comment', laneId: id, payload: { dilemmaId: id, text: `Comment ${index}` } }
  })
  const messages = range(MESSAGE_COUNT).map((index) => {
    const { id } = pickRandom(random, conversations)
    return { kind: 'message', laneId: id, payload: { conversationId: id, body: `Text ${index}` } }
  })
  return sortBy([...votes, ...comments, ...messages], random).map((action) => ({
    ...action,
    id: randomUUID(),
    accountId: user.id,
    createdAt: new Date().toISOString(),
    status: 'pending',
    errorCode: null,
  }))
}

/** Gives the first page load the stored queue that 200 offline actions leave behind. */
function storeQueue(page, items) {
  const value = JSON.stringify({ items: JSON.stringify(items), _persist: '{"version":1}' })
  return page.addInitScript(
    ({ key, value }) => localStorage.getItem(key) ?? localStorage.setItem(key, value),
    { key: QUEUE_STORAGE_KEY, value },
  )
}

async function countQueuedItems(page) {
  const value = await page.evaluate((key) => localStorage.getItem(key), QUEUE_STORAGE_KEY)
  return JSON.parse(JSON.parse(value).items).length
}

/** Returns every item of a list that is sorted newest first, oldest first. */
async function listOldestFirst(requestPage, cursor) {
  const { items, nextCursor } = (await requestPage(cursor)).data
  const olderItems = nextCursor ? await listOldestFirst(requestPage, nextCursor) : []
  return [...olderItems, ...items.reverse()]
}

test('200 actions through drops, delays, lost responses and a restart are stored once, in order', async ({
  backend,
  openApp,
}) => {
  test.slow()
  const random = createRandom(SEED)
  const user = await backend.createUser()
  const targets = await createTargets(backend, user)
  const items = buildQueueItems(random, user, targets)
  const faultPlans = new Map(
    items.map(({ id, payload }) => [payload.optionId ?? id, planFaults(random)]),
  )
  const listRemainingFaults = () => [...faultPlans.values()].flat()
  const plannedFaultCount = listRemainingFaults().length
  expect(items).toHaveLength(200)
  expect(plannedFaultCount).toBeGreaterThan(50)

  const page = await openApp(user, '/', {
    async beforeLoad(newPage) {
      await storeQueue(newPage, items)
      await injectFaults(newPage, backend, (key) => faultPlans.get(key).shift())
    },
  })
  await expect.poll(() => countQueuedItems(page), { timeout: 60_000 }).toBeLessThan(120)
  await page.reload()
  await expect.poll(() => countQueuedItems(page), { timeout: 180_000 }).toBe(0)

  expect(listRemainingFaults().length).toBeLessThan(plannedFaultCount / 10)
  const getQueuedValues = (kind, laneId, field) =>
    items
      .filter((item) => item.kind === kind && item.laneId === laneId)
      .map(({ payload }) => payload[field])
  for (const { id } of targets.dilemmas) {
    const { data: dilemma } = await user.api.getDilemma({ id })
    const comments = await listOldestFirst((cursor) => user.api.listComments({ id, cursor }))
    expect(dilemma.voteCount).toBe(1)
    expect([dilemma.viewerOptionId]).toEqual(getQueuedValues('vote', id, 'optionId'))
    expect(map(comments, 'text')).toEqual(getQueuedValues('comment', id, 'text'))
  }
  for (const { id } of targets.conversations) {
    const messages = await listOldestFirst((cursor) => user.api.listMessages({ id, cursor }))
    expect(map(messages, 'body')).toEqual(getQueuedValues('message', id, 'body'))
  }
})
