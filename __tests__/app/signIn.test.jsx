import { screen, userEvent } from '@testing-library/react-native'
import { Pressable } from 'react-native'

import SignInScreen from '../../src/app/(signed-out)/sign-in'
import { setOnline } from '../support/device'
import { buildAccount, buildCredentials } from '../support/factories/users'
import { typeInto } from '../support/interactions'
import { apiError, network } from '../support/network'
import { renderScreen } from '../support/render'
import { advanceTime, flushUpdates } from '../support/time'

const CREDENTIALS = { email: 'nia@example.com', password: ' correct horse ' }

const renderSignIn = (services) => renderScreen(<SignInScreen />, { account: null, services })

async function submitForm({ email, password } = CREDENTIALS) {
  typeInto('Email', email)
  typeInto('Password', password)
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }))
  await flushUpdates()
}

test('sends the password untrimmed and stores the session in secure storage', async () => {
  const session = buildCredentials(buildAccount())
  network.on('signIn', session)
  const { services } = await renderSignIn()

  await submitForm()

  expect(network.requests('signIn')[0].body).toEqual(CREDENTIALS)
  expect(JSON.parse(await services.tokenStorage.get())).toEqual(session)
})

test('shows errors beside invalid fields and sends nothing', async () => {
  await renderSignIn()

  await submitForm({ email: 'nia', password: '' })

  expect(screen.getByText('Enter an email like name@example.com.')).toBeOnTheScreen()
  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen()
  expect(network.requests('signIn')).toEqual([])
})

test('shows a 422 beside the field that it names', async () => {
  network.on('signIn', apiError(422, 'validation_failed', { fields: { email: 'value_error' } }))
  await renderSignIn()

  await submitForm()

  expect(screen.getByRole('alert')).toHaveTextContent('Check this and try again.')
})

test('keeps the input after wrong credentials', async () => {
  network.on('signIn', apiError(401, 'invalid_credentials'))
  await renderSignIn()

  await submitForm()

  expect(screen.getByText('That email and password don’t match.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(CREDENTIALS.email)
})

test('says when to try again after a rate limit', async () => {
  network.on('signIn', apiError(429, 'rate_limited', { retryAfterSeconds: 841 }))
  await renderSignIn()

  await submitForm()

  expect(screen.getByText(/Try again in 15 minutes\./)).toBeOnTheScreen()
})

test('times out after 15 seconds and can be submitted again', async () => {
  await renderSignIn()
  await submitForm()

  await advanceTime(14_000)
  expect(screen.queryByText(/taking too long/)).toBeNull()
  await advanceTime(1000)
  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen()

  await submitForm()
  expect(network.requests('signIn')).toHaveLength(2)
})

test('says that the network is needed while offline', async () => {
  await renderSignIn()
  await setOnline(false)

  await submitForm()

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen()
})

test('passes the typed email to password recovery', async () => {
  await renderSignIn()
  typeInto('Email', 'nia@example.com ')

  await userEvent.press(screen.getByRole('button', { name: 'Forgot password?' }))

  expect(screen).toHavePathname('/forgot-password')
  expect(screen).toHaveSearchParams(expect.objectContaining({ email: 'nia@example.com' }))
})

test('signs in with the credentials that SignInExtras selects', async () => {
  const SignInExtras = ({ onSelect }) => (
    <Pressable role="button" aria-label="Use Nia" onPress={() => onSelect(CREDENTIALS)} />
  )
  await renderSignIn({ SignInExtras })

  await userEvent.press(screen.getByRole('button', { name: 'Use Nia' }))
  await flushUpdates()

  expect(network.requests('signIn')[0].body).toEqual(CREDENTIALS)
})
