import { getButton } from './support/buttons'
import { fillDraft, postDraft } from './support/compose'
import { castVotes, getCard, makeUnique, recordOutcome } from './support/dilemmas'
import { expect, test } from './support/fixtures'

async function createDilemma(backend, overrides) {
  const author = await backend.createUser({ displayName: 'Theo' })
  const dilemma = await backend.createDilemma(author, {
    text: makeUnique('Where to in May?'),
    options: ['Lisbon', 'Oslo'],
    ...overrides,
  })
  return { author, dilemma, path: `/dilemmas/${dilemma.id}` }
}

test('live results: bars move as votes arrive', async ({ backend, openApp }) => {
  const { author, dilemma, path } = await createDilemma(backend)
  const card = getCard(await openApp(author, path), dilemma)
  await expect(card.getByText('Waiting for the first vote')).toBeVisible()

  await castVotes(backend, dilemma, [3, 1])

  await expect(card.getByRole('img', { name: 'Lisbon, 75%' })).toBeVisible()
  await expect(card.getByText('4 votes')).toBeVisible()
})

test('verdict: the tenth vote makes 9 to 1 a clear winner, and a tap explains it', async ({
  backend,
  openApp,
}) => {
  const { author, dilemma, path } = await createDilemma(backend)
  await castVotes(backend, dilemma, [8, 1])
  const page = await openApp(author, path)
  await expect(page.getByRole('button', { name: /^Too early to tell/ })).toBeVisible()

  await castVotes(backend, dilemma, [1, 0])
  await page.getByRole('button', { name: /^Clear winner/ }).click()

  await expect(page.getByText('A lead this big is unlikely to be chance.')).toBeVisible()
})

test('end voting now: the author confirms, and a viewer sees the final result', async ({
  backend,
  openApp,
}) => {
  const { author, dilemma, path } = await createDilemma(backend)
  await castVotes(backend, dilemma, [0, 1])
  const viewerCard = getCard(await openApp(await backend.createUser(), path), dilemma)
  await expect(viewerCard.getByRole('button', { name: 'Oslo' })).toBeEnabled()
  const page = await openApp(author, path)

  await page.getByRole('button', { name: /^End voting now/ }).click()
  await getButton(page, 'End voting').click()

  await expect(getCard(page, dilemma).getByText('Ended')).toBeVisible()
  await expect(viewerCard.getByText('Oslo came first')).toBeVisible()
})

test('outcome: the author shares a decision, and a voter sees it on the card', async ({
  backend,
  openApp,
}) => {
  const { author, dilemma, path } = await createDilemma(backend)
  const voter = await backend.createUser()
  await backend.castVote(voter, dilemma)
  await author.api.closeDilemma({ id: dilemma.id })
  const page = await openApp(author, path)

  await page.getByRole('button', { name: 'Share your decision' }).click()
  await page.getByRole('radio', { name: 'Oslo' }).click()
  await page.getByLabel('Note (optional)').fill('Flights booked.')
  await page.getByRole('button', { name: 'Share decision' }).click()

  await expect(page.getByText('You went with Oslo')).toBeVisible()
  const voterCard = getCard(await openApp(voter, path), dilemma)
  await expect(voterCard).toContainText('Theo went with Oslo')
  await expect(voterCard).toContainText('Flights booked.')
})

test('needs votes: a dilemma is in the row until the viewer votes on it', async ({
  backend,
  openApp,
}) => {
  const viewer = await backend.createUser()
  // The row is short, so the viewer first answers the dilemmas that would come before this one.
  const getFirstInRow = async () => (await viewer.api.listDilemmasNeedingVotes()).data.items[0]
  const { dilemma } = await createDilemma(backend, { durationHours: 1 })
  for (let first = await getFirstInRow(); first.id !== dilemma.id; first = await getFirstInRow()) {
    await backend.castVote(viewer, first)
  }
  const page = await openApp(viewer)
  const tile = page
    .getByRole('region', { name: 'Needs votes' })
    .getByRole('link', { name: dilemma.text })

  await tile.click()
  await getCard(page, dilemma).getByRole('button', { name: 'Lisbon' }).click()
  await expect(page.getByText('Yours is the only vote').filter({ visible: true })).toBeVisible()
  await page.getByRole('button', { name: 'Back' }).click()

  await expect(page.getByRole('tab', { name: 'For you' })).toBeVisible()
  await expect(tile).toHaveCount(0)
})

test('my votes: the profile leads to what I voted on and what became of it', async ({
  backend,
  openApp,
}) => {
  const { author, dilemma } = await createDilemma(backend)
  const voter = await backend.createUser()
  await backend.castVote(voter, dilemma, 1)
  await recordOutcome(author, dilemma, 'Sun won.')
  const page = await openApp(voter)

  await page.getByRole('button', { name: 'Your profile' }).click()
  await page.getByRole('button', { name: 'My votes' }).click()

  const card = getCard(page, dilemma)
  await expect(card.getByRole('img', { name: 'Oslo, 100%, your vote' })).toBeVisible()
  await expect(card).toContainText('Theo went with Lisbon')
})

test('who can vote: an unlisted dilemma is in no feed, but takes votes from its link', async ({
  backend,
  openApp,
}) => {
  const [author, voter] = await Promise.all([backend.createUser(), backend.createUser()])
  const authorPage = await openApp(author, '/compose')
  await fillDraft(authorPage, { text: 'Surprise party on Friday?', labels: ['Friday', 'Saturday'] })
  await authorPage.getByRole('button', { name: /Who can vote/ }).click()
  await authorPage.getByRole('radio', { name: /Only people with the link/ }).click()
  await expect(authorPage.getByText(/guess who chose what/)).toBeVisible()
  const id = await postDraft(authorPage)

  const { data: feed } = await voter.api.getFeed({ tab: 'for_you' })
  expect(feed.items.map((dilemma) => dilemma.id)).not.toContain(id)

  const voterPage = await openApp(voter, `/dilemmas/${id}`)
  await getButton(voterPage, 'Saturday').click()
  await expect(voterPage.getByRole('img', { name: /Saturday.*100%/ })).toBeVisible()
})

test('closing: the author, a voter and a saver are notified once', async ({ backend, openApp }) => {
  const [author, voter, saver] = await Promise.all([1, 2, 3].map(() => backend.createUser()))
  const text = makeUnique('Window or aisle?')
  const dilemma = await backend.createDilemma(author, { text, durationHours: 1 })
  await backend.castVote(voter, dilemma, 1)
  await Promise.all([voter, saver].map((user) => user.api.saveDilemma({ id: dilemma.id })))
  const voterPage = await openApp(voter)
  await expect(getButton(voterPage, 'Notifications')).toBeVisible()

  // Each call also runs the minute jobs.
  await backend.advanceClock(61 * 60)
  await backend.advanceClock(60)

  await voterPage.getByRole('button', { name: 'Notifications, 1 unread' }).click()
  const getResultRow = (page) =>
    page.getByRole('button', { name: 'Voting has ended: Coffee came first' })
  await getResultRow(voterPage).click()
  await expect(voterPage).toHaveURL(new RegExp(`/dilemmas/${dilemma.id}$`))
  for (const user of [author, saver]) {
    await expect(getResultRow(await openApp(user, '/notifications'))).toHaveCount(1)
  }
})
