import { getButton } from '../support/buttons'
import { fillCredentialsStep, fillProfileStep, submitAboutStep } from '../support/onboarding'
import { defineScreenshots, pressButtons } from '../support/screenshots'

const setUp = async () => ({ user: null })

async function openProfileStep(page, handle) {
  await submitAboutStep(page)
  await fillProfileStep(page, handle)
  await page.getByText(/is available|is taken/).waitFor()
}

async function openCredentialsStep(page) {
  await openProfileStep(page, 'ana_beltran')
  await getButton(page, 'Continue').click()
  await fillCredentialsStep(page, { email: 'ana@example.com', password: 'correct horse' })
}

defineScreenshots('welcome', { path: '/', setUp })
defineScreenshots('welcome-spanish', {
  path: '/',
  setUp,
  appOptions: { locale: 'es-ES' },
  states: ['small'],
})
defineScreenshots('welcome-session-expired', {
  path: '/',
  setUp: async (backend) => ({ user: { ...(await backend.createUser()), token: 'expired' } }),
  interact: (page) => page.getByText(/You were signed out/).waitFor(),
})

defineScreenshots('sign-in', { path: '/sign-in', setUp, states: ['default', 'longest', 'offline'] })
defineScreenshots('sign-in-refused', {
  path: '/sign-in',
  setUp,
  states: ['default'],
  async interact(page) {
    await fillCredentialsStep(page, { email: 'ana@example.com', password: 'wrong password' })
    await getButton(page, 'Sign in').click()
    await page.getByText(/don’t match/).waitFor()
  },
})

defineScreenshots('onboarding-about', {
  path: '/onboarding',
  setUp,
  states: ['default', 'longest'],
})
defineScreenshots('onboarding-about-errors', {
  path: '/onboarding',
  setUp,
  states: ['default'],
  interact: (page) => getButton(page, 'Continue').click(),
})
defineScreenshots('onboarding-leave', {
  path: '/',
  setUp,
  states: ['default'],
  async interact(page) {
    await pressButtons('Create account')(page)
    await page.getByRole('radio', { name: 'Woman' }).click()
    await pressButtons('Back')(page)
    await page.getByText('Leave sign-up?').waitFor()
  },
})
defineScreenshots('onboarding-underage', {
  path: '/onboarding',
  setUp,
  interact: (page) =>
    submitAboutStep(page, { birthDate: `${new Date().getFullYear() - 10}-01-01` }),
})
defineScreenshots('onboarding-profile', {
  path: '/onboarding',
  setUp,
  interact: (page) => openProfileStep(page, 'ana_beltran'),
})
defineScreenshots('onboarding-handle-taken', {
  path: '/onboarding',
  setUp,
  states: ['default'],
  interact: (page) => openProfileStep(page, 'theo'),
})
defineScreenshots('onboarding-credentials', {
  path: '/onboarding',
  setUp,
  interact: openCredentialsStep,
})
defineScreenshots('onboarding-guidelines-error', {
  path: '/onboarding',
  setUp,
  states: ['default'],
  async interact(page) {
    await openCredentialsStep(page)
    await getButton(page, 'Create account').click()
  },
})
