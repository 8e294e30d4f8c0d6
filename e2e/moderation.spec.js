import { getButton } from './support/buttons'
import { getCard, makeUnique } from './support/dilemmas'
import { expect, test } from './support/fixtures'
import { clearQueue, findResetCode, reportTarget } from './support/moderation'
import { fillCredentialsStep } from './support/onboarding'
import { VIEWPORTS } from './support/viewports'

const getModerationCard = (page, text) => page.getByRole('article').filter({ hasText: text })

async function reportOpenDilemma(page) {
  await getButton(page, 'More actions').click()
  await getButton(page, 'Report dilemma').click()
  await getButton(page, /Harassment/).click()
  await page.getByLabel('Note (optional)').fill('This is about a classmate.')
  await getButton(page, 'Send report').click()
  await expect(page.getByText('Thanks for telling us')).toBeVisible()
}

test.beforeEach(({ backend }) => clearQueue(backend))

test('a reported dilemma is hidden, and restored from the log', async ({ backend, openApp }) => {
  const author = await backend.createUser()
  const dilemma = await backend.createDilemma(author, { text: makeUnique('Rate my classmate') })
  const reporterPage = await openApp(await backend.createUser(), `/dilemmas/${dilemma.id}`)
  await reportOpenDilemma(reporterPage)
  await getButton(reporterPage, 'Done').click()
  await expect(reporterPage).toHaveURL(`/dilemmas/${dilemma.id}`)

  const moderatorPage = await openApp(await backend.signInTestAccount('moderator'), '/moderation')
  const queueCard = getModerationCard(moderatorPage, dilemma.text)
  await expect(queueCard).toContainText('This is about a classmate.')
  await getButton(queueCard, 'Hide content').click()
  await expect(moderatorPage.getByText('Content hidden')).toBeVisible()

  const authorPage = await openApp(author, `/dilemmas/${dilemma.id}`)
  await expect(authorPage.getByText(/Moderators hid this dilemma/)).toBeVisible()
  const readerPage = await openApp(await backend.createUser(), `/dilemmas/${dilemma.id}`)
  await expect(readerPage.getByText('This dilemma isn’t available')).toBeVisible()

  await getButton(moderatorPage, 'Moderation log').click()
  const logCard = getModerationCard(moderatorPage, dilemma.text)
  await getButton(logCard, 'Undo').click()
  await expect(logCard).toContainText('Undone by @robin')
  await readerPage.reload()
  await expect(getCard(readerPage, dilemma)).toBeVisible()
})

test('a report ends with an offer to block', async ({ backend, openApp }) => {
  const [author, reporter] = await Promise.all([backend.createUser(), backend.createUser()])
  const dilemma = await backend.createDilemma(author)
  const page = await openApp(reporter, `/dilemmas/${dilemma.id}`)
  await reportOpenDilemma(page)

  await getButton(page, new RegExp(`^Block @${author.handle}`)).click()

  await expect(page).toHaveURL('/')
  const { data: blockedUsers } = await reporter.api.listBlockedUsers()
  expect(blockedUsers.items.map(({ id }) => id)).toEqual([author.id])
})

test('each decision leaves the next card in view, across pages', async ({ backend, openApp }) => {
  const [author, reporter] = await Promise.all([backend.createUser(), backend.createUser()])
  const dilemma = await backend.createDilemma(author)
  const prefix = makeUnique('Reported comment')
  const texts = Array.from({ length: 23 }, (_, index) => `${prefix} ${index + 1}.`)
  for (const text of texts) {
    const comment = await backend.createComment(author, dilemma, text)
    const note = 'A long note makes this card taller than the screen. '.repeat(9)
    const report = { targetKind: 'comment', targetId: comment.id, reason: 'spam', note }
    await reporter.api.createReport(null, report)
  }
  const moderator = await backend.signInTestAccount('moderator')
  const page = await openApp(moderator, '/moderation', { viewport: VIEWPORTS.small })

  for (const text of texts) {
    await expect(page.getByText(text)).toBeInViewport()
    await getButton(getModerationCard(page, text), 'Dismiss').click()
    await expect(page.getByText(text)).toBeHidden()
  }
})

test('a suspension shows the Suspended screen in an open app', async ({ backend, openApp }) => {
  const user = await backend.createUser()
  await reportTarget(backend, 'user', user.id)
  const userPage = await openApp(user)
  await expect(userPage.getByRole('tab', { name: 'For you' })).toBeVisible()

  const moderatorPage = await openApp(await backend.signInTestAccount('moderator'), '/moderation')
  await getButton(getModerationCard(moderatorPage, user.handle), 'Suspend user').click()
  await moderatorPage.getByLabel('Reason').fill('You sent scam links.')
  await getButton(moderatorPage, 'Suspend').click()

  await expect(moderatorPage.getByText('User suspended')).toBeVisible()
  await expect(userPage.getByText('You sent scam links.')).toBeVisible()
  await expect(userPage.getByText(user.supportEmail)).toBeVisible()
})

test('an emailed code resets a forgotten password', async ({ backend, openApp }) => {
  const user = await backend.createUser()
  const page = await openApp(null, '/sign-in')
  await page.getByLabel('Email').fill(user.email)
  await getButton(page, 'Forgot password?').click()
  await getButton(page, 'Send code').click()
  await expect.poll(() => findResetCode(backend, user)).toBeDefined()

  await page.getByLabel('6-digit code').fill(await findResetCode(backend, user))
  await page.getByLabel('New password', { exact: true }).fill('a brand new password')
  await getButton(page, 'Save and sign in').click()

  await expect(page.getByRole('tab', { name: 'For you' })).toBeVisible()
  await expect(user.api.getAccount()).rejects.toThrow('401')
})

test('a deleted account cannot sign in again', async ({ backend, openApp }) => {
  const user = await backend.createUser()
  const page = await openApp(user, '/settings/account')

  await getButton(page, 'Delete account').click()
  await getButton(page, 'Delete my account').click()
  await getButton(page, 'Delete for good').click()

  await expect(page.getByText('Your account was deleted')).toBeVisible()
  await getButton(page, 'Sign in').click()
  await fillCredentialsStep(page, user)
  await getButton(page, 'Sign in').click()
  await expect(page.getByText('That email and password don’t match.')).toBeVisible()
})
