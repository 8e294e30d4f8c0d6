import { screen } from '@testing-library/react-native'

import ForgotPasswordScreen from '../../src/app/(signed-out)/forgot-password'
import { buildAccount, buildCredentials } from '../support/factories/users'
import { pressByRole, typeInto } from '../support/interactions'
import { apiError, network } from '../support/network'
import { renderScreen } from '../support/render'

const EMAIL = 'nia@example.com'
const NEW_PASSWORD = 'a new password'

async function requestCode(response = '') {
  network.on('requestPasswordReset', response)
  const result = await renderScreen(<ForgotPasswordScreen />, {
    account: null,
    params: { email: EMAIL },
  })
  await pressByRole('button', 'Send code')
  return result
}

async function submitCode(code) {
  typeInto('6-digit code', code)
  typeInto('New password', NEW_PASSWORD)
  await pressByRole('button', 'Save and sign in')
}

test('a pasted code sets the password and signs in', async () => {
  const credentials = buildCredentials(buildAccount())
  network.on('confirmPasswordReset', credentials)
  const { services } = await requestCode()

  await submitCode('Your code is 012 345')

  expect(network.requests('confirmPasswordReset')[0].body).toEqual({
    email: EMAIL,
    code: '012345',
    newPassword: NEW_PASSWORD,
  })
  expect(JSON.parse(await services.tokenStorage.get())).toEqual(credentials)
})

test('a wrong code shows beside its field and keeps the password', async () => {
  network.on(
    'confirmPasswordReset',
    apiError(422, 'validation_failed', { fields: { code: 'invalid_code' } }),
  )
  await requestCode()

  await submitCode('999999')

  expect(screen.getByText(/That code is wrong or no longer works/)).toBeOnTheScreen()
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD)
})

test('a new code clears the old one', async () => {
  await requestCode()
  typeInto('6-digit code', '111111')

  await pressByRole('button', 'Send a new code')

  expect(network.requests('requestPasswordReset')).toHaveLength(2)
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('')
})

test('Back returns to the email', async () => {
  await requestCode()

  await pressByRole('button', 'Back')

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL)
})

test('a code from earlier can be entered once the limit is reached', async () => {
  await requestCode(apiError(429, 'rate_limited', { limit: 'reset_codes', retryAfterSeconds: 600 }))
  expect(
    screen.getByText(/3 codes an hour and 10 a day. Try again in 10 minutes/),
  ).toBeOnTheScreen()

  await pressByRole('button', 'I already have a code')

  expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen()
})
