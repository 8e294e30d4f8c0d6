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
  await page.getByRole('button', { name: 'End voting', exact: true }).click()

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
  const listWaiting = async () => (await viewer.api.listDilemmasNeedingVotes()).data.items
  const { dilemma } = await createDilemma(backend, { durationHours: 1 })
  for (
    let waiting = await listWaiting();
    waiting[0].id !== dilemma.id;
    waiting = await listWaiting()
  ) {
    await backend.castVote(viewer, waiting[0])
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
