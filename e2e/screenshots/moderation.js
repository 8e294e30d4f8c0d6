import { LONGEST_NAME } from '../support/longestText'
import { reportTarget, suspendUser } from '../support/moderation'
import { ALL_STATES, defineScreenshots, pressButtons, showEmptyList } from '../support/screenshots'

const LONGEST_TEXT = 'You kept posting the same advertisement after we hid it. '
  .repeat(9)
  .slice(0, 500)

const signInModerator = async (backend) => ({ user: await backend.signInTestAccount('moderator') })

async function setUpReport(backend) {
  const user = await backend.signInTestAccount()
  const { data: feed } = await user.api.getFeed({ tab: 'for_you' })
  const dilemma = feed.items.find(({ author }) => author.id !== user.id)
  return { user, path: `/dilemmas/${dilemma.id}` }
}

function defineReportStep(name, buttonNames) {
  defineScreenshots(name, {
    setUp: setUpReport,
    interact: pressButtons('More', 'Report', ...buttonNames),
  })
}

defineScreenshots('moderation-queue', {
  path: '/moderation',
  setUp: signInModerator,
  states: ALL_STATES,
  requests: /^\/moderation/,
})
defineScreenshots('moderation-queue-spanish', {
  path: '/moderation',
  setUp: signInModerator,
  states: ['small'],
  appOptions: { locale: 'es-ES' },
  interact: (page) =>
    page.getByRole('button', { name: 'Ocultar' }).first().scrollIntoViewIfNeeded(),
})
defineScreenshots('moderation-queue-empty', {
  path: '/moderation',
  setUp: signInModerator,
  states: ['default'],
  interact: showEmptyList('/moderation/queue'),
})
defineScreenshots('moderation-suspend', {
  path: '/moderation',
  setUp: signInModerator,
  interact: pressButtons('Suspend user'),
})
defineScreenshots('moderation-queue-decided', {
  path: '/moderation',
  states: ['default'],
  setUp: signInModerator,
  async interact(page) {
    await pressButtons('Dismiss')(page)
    await page.getByText('Reports dismissed').waitFor()
  },
})
defineScreenshots('moderation-queue-longest', {
  path: '/moderation',
  states: ['small'],
  async setUp(backend) {
    const author = await backend.createUser({ displayName: LONGEST_NAME, handle: 'W'.repeat(20) })
    await author.api.updateAccount(null, { bio: LONGEST_TEXT.slice(0, 160) })
    await reportTarget(backend, 'user', author.id, { reason: 'underage', note: LONGEST_TEXT })
    await reportTarget(backend, 'user', author.id, { reason: 'harassment' })
    return signInModerator(backend)
  },
})
defineScreenshots('moderation-evidence', {
  path: '/moderation',
  states: ['default'],
  setUp: signInModerator,
  interact: pressButtons(/photo 1 of 2/i),
})
defineScreenshots('moderation-log', {
  path: '/moderation/log',
  setUp: signInModerator,
  states: ALL_STATES,
  requests: /^\/moderation/,
})
defineScreenshots('moderation-log-empty', {
  path: '/moderation/log',
  setUp: signInModerator,
  states: ['default'],
  interact: showEmptyList('/moderation/actions'),
})

defineReportStep('report-reason', [])
defineReportStep('report-note', [/Harassment/])
defineReportStep('report-sent', [/Harassment/, 'Send report'])

defineScreenshots('suspended', {
  path: '/',
  states: ['default', 'longest', 'loading', 'error'],
  requests: /^\/account\/status/,
  async setUp(backend) {
    const user = await backend.createUser()
    await suspendUser(backend, user, 'You kept posting the same advertisement after we hid it.')
    return { user }
  },
})
defineScreenshots('guidelines', { path: '/guidelines', states: ['default', 'longest'] })
defineScreenshots('guidelines-end', {
  path: '/guidelines',
  states: ['default'],
  interact: (page) => page.getByText('Contact support').scrollIntoViewIfNeeded(),
})

defineScreenshots('forgot-password', { path: '/forgot-password', setUp: () => ({ user: null }) })
defineScreenshots('forgot-password-code', {
  path: '/forgot-password?email=nina@example.com',
  setUp: () => ({ user: null }),
  async interact(page) {
    await pressButtons('I already have a code')(page)
    await page.getByLabel('6-digit code').fill('123456')
    await page.getByLabel('New password', { exact: true }).fill('a brand new password')
    await pressButtons('Save and sign in')(page)
  },
})
defineScreenshots('change-password', { path: '/settings/password', states: ['default', 'longest'] })
defineScreenshots('delete-account', {
  path: '/settings/delete-account',
  states: ['default', 'longest'],
})
defineScreenshots('delete-account-confirmation', {
  path: '/settings/delete-account',
  interact: pressButtons('Delete my account'),
})
defineScreenshots('moderation-forbidden', { path: '/moderation', states: ['default'] })
defineScreenshots('moderator-settings', {
  path: '/settings',
  setUp: signInModerator,
  states: ['default'],
})
