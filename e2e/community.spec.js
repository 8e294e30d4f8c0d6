import { expect, test } from './support/fixtures'

test('a comment with a mention is liked, answered and deleted', async ({ backend, openApp }) => {
  const ana = await backend.createUser({ displayName: 'Ana' })
  const ben = await backend.createUser({ displayName: 'Ben' })
  const path = `/dilemmas/${(await backend.createDilemma(ana)).id}`
  const benPage = await openApp(ben, path)

  await benPage.getByRole('textbox', { name: 'Add a comment…' }).pressSequentially('Tea, @us')
  await benPage.getByRole('button', { name: `Mention Ana, @${ana.handle}` }).click()
  await benPage.keyboard.type('obviously')
  await benPage.getByRole('button', { name: 'Send comment' }).click()
  await expect(benPage.getByRole('link', { name: `@${ana.handle}`, exact: true })).toBeVisible()

  const anaPage = await openApp(ana, path)
  await expect(anaPage.getByText(`Tea, @${ana.handle} obviously`)).toBeVisible()
  await anaPage.getByRole('button', { name: 'Like Ben’s comment' }).click()
  await anaPage.getByRole('button', { name: 'Reply to Ben' }).click()
  await anaPage.keyboard.type('Green or black?')
  await anaPage.getByRole('button', { name: 'Send comment' }).click()
  await expect(anaPage.getByRole('button', { name: 'Reply to Ana' })).toBeVisible()

  await benPage.reload()
  await expect(benPage.getByRole('button', { name: 'Like Ben’s comment, 1 like' })).toBeVisible()
  await benPage.getByRole('button', { name: 'More actions for Ben’s comment' }).click()
  await benPage.getByRole('button', { name: 'Delete' }).click()
  await expect(benPage.getByText('Delete this comment?')).toBeVisible()
  await benPage.getByRole('button', { name: 'Delete' }).click()
  await expect(benPage.getByText('obviously')).toBeHidden()
  await expect(benPage.getByText('Green or black?')).toBeVisible()
})

test('following a user found in Search fills the Following feed', async ({ backend, openApp }) => {
  const ana = await backend.createUser({ displayName: 'Ana' })
  const dilemma = await backend.createDilemma(ana, { text: 'Paint the hallway green or leave it?' })
  const page = await openApp(await backend.createUser(), '/search')

  await page.getByRole('searchbox').fill(`@${ana.handle.toUpperCase()}`)
  await page.getByRole('button', { name: `Ana, @${ana.handle}` }).click()
  await expect(page.getByRole('link', { name: '0 Followers' })).toBeVisible()
  await page.getByRole('button', { name: 'Follow Ana' }).click()
  await expect(page.getByRole('img', { name: '5 Aura' })).toBeVisible()

  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('tab', { name: 'Feed' }).click()
  await page.getByRole('tab', { name: 'Following' }).click()
  await expect(page.getByRole('link', { name: dilemma.text })).toBeVisible()
})
