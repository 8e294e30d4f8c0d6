import { randomUUID } from 'node:crypto'

import moment from 'moment'

import { expect, test } from './support/fixtures'
import { fillCredentialsStep, fillProfileStep, submitAboutStep } from './support/onboarding'

function buildIdentity() {
  const handle = `Ana_${randomUUID().slice(0, 8)}`
  return { handle, email: `${handle}@example.com`, password: randomUUID() }
}

test('acceptance check 1: age gate', async ({ backend, openApp }) => {
  const birthDate = moment.utc().subtract(15, 'years').format('YYYY-MM-DD')
  const page = await openApp(null)

  await page.getByRole('button', { name: 'Create account' }).click()
  await submitAboutStep(page, { birthDate })

  await expect(page.getByText('Tossup is for people aged 16 and over')).toBeVisible()

  // The server applies the same rule, and stores neither the handle nor the email.
  const identity = buildIdentity()
  await expect(backend.createUser({ ...identity, birthDate })).rejects.toThrow('underage')
  expect(await backend.createUser(identity)).toMatchObject({ handle: identity.handle })
})

test('signs up in a time zone behind UTC and stays signed in', async ({ backend, openApp }) => {
  const { handle, email, password } = buildIdentity()
  const page = await openApp(null, '/', { timezoneId: 'America/Los_Angeles' })

  await page.getByRole('button', { name: 'Create account' }).click()
  await submitAboutStep(page, { birthDate: '1998-04-04' })
  await fillProfileStep(page, `@${handle}`)
  await expect(page.getByText(`@${handle} is available.`)).toBeVisible()
  await page.getByRole('button', { name: 'Continue' }).click()
  await fillCredentialsStep(page, { email, password })
  await page.getByRole('checkbox').click()
  await page.getByRole('button', { name: 'Create account' }).click()
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible()
  await page.reload()

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible()
  const { token } = (await backend.api.signIn(null, { email, password })).data
  const headers = { Authorization: `Bearer ${token}` }
  const { data: account } = await backend.api.getAccount(null, null, { headers })
  expect(account).toMatchObject({ handle, birthDate: '1998-04-04' })
})
