import { randomUUID } from 'node:crypto'

import { createUserWith49Aura, getAura } from './support/aura'
import { castVotes, getCard, makeUnique } from './support/dilemmas'
import { expect, test } from './support/fixtures'
import { fillCredentialsStep, fillProfileStep, submitAboutStep } from './support/onboarding'

async function signUp(page) {
  const handle = `bo_${randomUUID().slice(0, 8)}`
  await page.getByRole('button', { name: 'Create account' }).click()
  await submitAboutStep(page)
  await fillProfileStep(page, handle)
  await page.getByRole('button', { name: 'Continue' }).click()
  await fillCredentialsStep(page, { email: `${handle}@example.com`, password: randomUUID() })
  await page.getByRole('checkbox').click()
  await page.getByRole('button', { name: 'Create account' }).click()
}

test('acceptance check 5: insights threshold', async ({ backend, openApp }) => {
  const author = await backend.createUser()
  const dilemma = await backend.createDilemma(author, { text: makeUnique('Paint the door red?') })
  await castVotes(backend, dilemma, [15, 4])
  await backend.castVote(await backend.createUser({ gender: 'undisclosed' }), dilemma)
  const page = await openApp(author, `/dilemmas/${dilemma.id}`)

  await page.getByRole('button', { name: /^Insights/ }).click()

  await expect(page.getByText('Median time to vote')).toBeVisible()
  await expect(page.getByRole('heading', { name: /^Votes per/ })).toBeVisible()
  await expect(page.getByText('19 of 20 votes')).toBeVisible()
  await expect(page.getByText(/Average age|% women/)).toHaveCount(0)

  await backend.castVote(await backend.createUser({ gender: 'man' }), dilemma)

  await expect(page.getByText('95% women')).toBeVisible()
  await expect(page.getByText('5% men')).toBeVisible()
  await expect(page.getByText('Average age', { exact: true })).toBeVisible()
})

test('acceptance check 6: Aura from shared links', async ({ backend, openApp }) => {
  const [author, sharer] = await Promise.all([backend.createUser(), backend.createUser()])
  const dilemma = await backend.createDilemma(author, { text: makeUnique('Bus or bike?') })
  const sharerPage = await openApp(sharer, `/dilemmas/${dilemma.id}`)
  await sharerPage.getByRole('button', { name: 'Share link' }).click()
  await expect(sharerPage.getByText('Link copied')).toBeVisible()
  const url = await sharerPage.evaluate('navigator.clipboard.readText()')

  // The voter has no account, so the link has to survive onboarding.
  const voterPage = await openApp(null, new URL(url).pathname)
  await signUp(voterPage)
  await expect(voterPage).toHaveURL(new RegExp(`/dilemmas/${dilemma.id}`))
  await getCard(voterPage, dilemma).getByRole('button', { name: 'Tea', exact: true }).click()

  await expect.poll(() => getAura(sharer)).toBe(3)
  expect(await getAura(author)).toBe(1)
  await sharerPage.goto('/')
  await expect(sharerPage.getByRole('button', { name: /^3 Aura/ })).toBeVisible()
})

test('acceptance check 7: rank-up', async ({ backend, openApp }) => {
  const { user, dilemma, followers } = await createUserWith49Aura(backend)
  const page = await openApp(user)
  await expect(page.getByRole('button', { name: /^49 Aura/ })).toBeVisible()

  await backend.castVote(followers[0], dilemma)

  await expect(page.getByRole('heading', { name: 'Noticed' })).toBeVisible()
  await page.getByRole('button', { name: 'Nice!' }).click()
  await expect(page.getByRole('button', { name: /^50 Aura/ })).toBeVisible()
  await page.getByRole('button', { name: /^Notifications, \d+ unread/ }).click()
  await expect(page.getByText('You reached a new rank: Noticed')).toBeVisible()
})
