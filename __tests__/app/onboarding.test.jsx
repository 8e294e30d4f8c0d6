import { act, fireEvent, screen, userEvent } from '@testing-library/react-native'
import { router } from 'expo-router'

import { buildAccount, buildCredentials } from '../support/factories/users'
import { pressByRole, typeInto } from '../support/interactions'
import { apiError, network } from '../support/network'
import { renderApp } from '../support/render'
import { advanceTime, flushUpdates } from '../support/time'

async function completeAboutStep(birthDate = '1998-04-04') {
  await pressByRole('button', /^Birth date/)
  fireEvent.changeText(screen.getByTestId('date-picker'), birthDate)
  await pressByRole('radio', 'Prefer not to say')
  await pressByRole('button', 'Continue')
}

async function completeProfileStep(handle = 'Ana_B') {
  typeInto('Display name', 'Ana')
  typeInto('Handle', handle)
  await pressByRole('button', 'Continue')
}

async function completeAllSteps({ acceptsGuidelines = true } = {}) {
  await completeAboutStep()
  await completeProfileStep('@Ana_B')
  typeInto('Email', 'ana@example.com')
  typeInto('Password', 'correct horse')
  if (acceptsGuidelines) await pressByRole('checkbox', /community guidelines/)
  await pressByRole('button', 'Create account')
}

beforeEach(async () => {
  jest.setSystemTime(new Date('2030-06-15T12:00:00Z'))
  await renderApp('/welcome', { account: null })
  await pressByRole('button', 'Create account')
})

test('creates the account with one request and opens the feed', async () => {
  network.on('createAccount', buildCredentials(buildAccount()))

  await completeAllSteps()

  expect(network.listBodies('createAccount')).toEqual([
    {
      birthDate: '1998-04-04',
      gender: 'undisclosed',
      displayName: 'Ana',
      handle: 'Ana_B',
      email: 'ana@example.com',
      password: 'correct horse',
      locale: 'en',
    },
  ])
  expect(screen).toHavePathname('/')
})

describe('age gate', () => {
  test('refuses a user who turns 16 tomorrow, before any request', async () => {
    await completeAboutStep('2014-06-16')

    expect(screen.getByText('Tossup is for people aged 16 and over')).toBeOnTheScreen()
    expect(network.requests('createAccount')).toEqual([])
    await pressByRole('button', 'Back to start')
    expect(screen).toHavePathname('/welcome')
  })

  test('admits a user who turns 16 today', async () => {
    await completeAboutStep('2014-06-15')

    expect(screen.getByLabelText('Handle')).toBeOnTheScreen()
  })

  test('shows the refusal of the server', async () => {
    network.on('createAccount', apiError(403, 'underage'))

    await completeAllSteps()

    expect(screen.getByText('Tossup is for people aged 16 and over')).toBeOnTheScreen()
  })
})

describe('handle', () => {
  beforeEach(async () => {
    network.on('getHandleAvailability', ({ params }) => ({ isAvailable: params.handle !== 'theo' }))
    await completeAboutStep()
  })

  test('is checked once typing pauses', async () => {
    typeInto('Handle', 'ana')
    typeInto('Handle', 'ana_b')

    expect(await screen.findByText('@ana_b is available.')).toBeOnTheScreen()
    expect(network.requests('getHandleAvailability')).toHaveLength(1)
  })

  test('blocks the step when it is taken', async () => {
    typeInto('Handle', 'theo')

    expect(await screen.findByText('That handle is taken. Try another.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled()
  })

  test('is refused without a request when it breaks the pattern', async () => {
    await completeProfileStep('ana-b')
    await advanceTime(1000)

    expect(screen.getByText('Some of these characters aren’t allowed.')).toBeOnTheScreen()
    expect(network.requests('getHandleAvailability')).toEqual([])
  })
})

test('clears the error of a missing choice once it is made', async () => {
  await pressByRole('button', 'Continue')
  expect(screen.getByText('Choose one of these.')).toBeOnTheScreen()

  await pressByRole('radio', 'Woman')

  expect(screen.queryByText('Choose one of these.')).toBeNull()
})

test('requires acceptance of the guidelines', async () => {
  await completeAllSteps({ acceptsGuidelines: false })

  expect(screen.getByText('Agree to the guidelines to create your account.')).toBeOnTheScreen()
  expect(network.requests('createAccount')).toEqual([])
})

test('returns to the handle when it was taken in the meantime', async () => {
  network.on('createAccount', apiError(409, 'handle_taken'))

  await completeAllSteps()

  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('Ana_B')
  expect(screen.getByText('That handle is taken. Try another.')).toBeOnTheScreen()
})

test('shows a taken email beside its field', async () => {
  network.on('createAccount', apiError(409, 'email_taken'))

  await completeAllSteps()

  expect(screen.getByRole('alert')).toHaveTextContent('There’s already an account with this email.')
})

test('a taken email leads to Sign-in with that email', async () => {
  network.on('createAccount', apiError(409, 'email_taken'))
  await completeAllSteps()

  await pressByRole('button', 'Sign in with this email')

  expect(screen).toHavePathname('/sign-in')
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com')
})

test('system back opens the previous step with its values', async () => {
  await completeAboutStep()

  await act(async () => router.back())

  expect(screen.getByRole('button', { name: 'Birth date, April 4, 1998' })).toBeOnTheScreen()
})

test('asks before discarding the input', async () => {
  await pressByRole('radio', 'Man')
  await pressByRole('button', 'Back')
  expect(screen).toHavePathname('/onboarding')

  await userEvent.press(await screen.findByRole('button', { name: 'Leave' }))
  await advanceTime(1000)
  await flushUpdates()

  expect(screen).toHavePathname('/welcome')
})
