import { screen } from '@testing-library/react-native'
import * as Clipboard from 'expo-clipboard'
import * as Linking from 'expo-linking'

import GuidelinesScreen from '../../src/app/guidelines'
import SuspendedScreen from '../../src/app/suspended'
import { finishAnimations, pressByRole } from '../support/interactions'
import { apiError, buildPage, network } from '../support/network'
import { renderApp, renderScreen } from '../support/render'
import { advanceTime } from '../support/time'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))

const STATUS = {
  handle: 'nia',
  status: 'suspended',
  suspensionReason: 'You posted spam.',
  supportEmail: 'help@example.com',
}

async function renderSuspended(response = STATUS) {
  network.on('getAccountStatus', response)
  await renderScreen(<SuspendedScreen />)
  await finishAnimations()
}

describe('Suspended', () => {
  test('replaces the app until the suspension is lifted', async () => {
    network.on('getFeed', apiError(403, 'account_suspended'))
    network.on('getAccountStatus', STATUS)
    await renderApp('/')
    expect(await screen.findByText('You posted spam.')).toBeOnTheScreen()

    network.on('getFeed', buildPage([]))
    network.on('getAccountStatus', { ...STATUS, status: 'active', suspensionReason: null })
    await advanceTime(30_000)
    await finishAnimations()

    expect(screen).toHavePathname('/')
  })

  test('opens an appeal that names the account', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
    await renderSuspended()

    await pressByRole('button', /help@example.com/)

    expect(openUrl).toHaveBeenCalledWith('mailto:help@example.com?subject=Suspension%20of%20%40nia')
  })

  test('copies the address on a phone with no mail app', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler for mailto'))
    await renderSuspended()

    await pressByRole('button', /help@example.com/)

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('help@example.com')
    expect(screen.getByText('Email address copied')).toBeOnTheScreen()
  })

  test('offers export, sign-out and deletion even when the reason fails to load', async () => {
    await renderSuspended(apiError(400, 'bad_request'))

    for (const name of [/Retry/, /Export my data/, /Sign out/, /Delete account/]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen()
    }
  })
})

describe('Community guidelines', () => {
  test('show the rules and the support address to a visitor', async () => {
    network.on('getSupportContact', { email: 'help@example.com' })

    await renderScreen(<GuidelinesScreen />, { account: null })

    expect(screen.getByText(/No rating of other people’s looks or bodies/)).toBeOnTheScreen()
    expect(await screen.findByText('help@example.com')).toBeOnTheScreen()
  })

  test('load the support address again on Retry', async () => {
    network.on('getSupportContact', apiError(400, 'bad_request'))
    await renderScreen(<GuidelinesScreen />, { account: null })
    await finishAnimations()
    network.on('getSupportContact', { email: 'help@example.com' })

    await pressByRole('button', /Retry/)

    expect(screen.getByText('help@example.com')).toBeOnTheScreen()
  })
})
