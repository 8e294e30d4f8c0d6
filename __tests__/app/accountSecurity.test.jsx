import { screen } from '@testing-library/react-native'

import DeleteAccountScreen from '../../src/app/(signed-in)/settings/delete-account'
import ChangePasswordScreen from '../../src/app/(signed-in)/settings/password'
import { AccountSecuritySection } from '../../src/components/accounts/AccountSecuritySection'
import { pressByRole, typeInto } from '../support/interactions'
import { apiError, network } from '../support/network'
import { renderScreen } from '../support/render'

describe('AccountSecuritySection', () => {
  test.each([
    ['Change password', '/settings/password'],
    ['Delete account', '/settings/delete-account'],
  ])('%s opens %s', async (name, expectedPathname) => {
    await renderScreen(<AccountSecuritySection />)

    await pressByRole('button', new RegExp(name))

    expect(screen).toHavePathname(expectedPathname)
  })

  test('signs out the other devices after confirmation', async () => {
    network.on('getOtherSessions', { count: 2 })
    network.on('revokeOtherSessions', '')
    await renderScreen(<AccountSecuritySection />)
    await screen.findByText('Signed in on 2 other devices')

    await pressByRole('button', /Sign out of other devices/)
    expect(network.requests('revokeOtherSessions')).toEqual([])
    await pressByRole('button', 'Sign out other devices')

    expect(screen.getByText('You’re only signed in here')).toBeOnTheScreen()
  })

  test('hands the export to the share sheet as a JSON file', async () => {
    const accountExport = { account: { handle: 'nia' }, dilemmas: [{ text: 'Tea?' }] }
    network.on('exportAccount', accountExport)
    const { services } = await renderScreen(<AccountSecuritySection />)

    await pressByRole('button', /Export my data/)

    const [{ name, mimeType, content }] = services.sharing.shareFile.mock.lastCall
    expect([name, mimeType]).toEqual(['tossup-nia.json', 'application/json'])
    expect(JSON.parse(content)).toEqual(accountExport)
  })
})

describe('Change password', () => {
  async function submitPasswords(currentPassword, newPassword) {
    await renderScreen(<ChangePasswordScreen />)
    typeInto('Current password', currentPassword)
    typeInto('New password', newPassword)
    await pressByRole('button', 'Save password')
  }

  test('sends both passwords untrimmed and confirms', async () => {
    network.on('changePassword', '')

    await submitPasswords('old password', ' new password ')

    expect(network.requests('changePassword')[0].body).toEqual({
      currentPassword: 'old password',
      newPassword: ' new password ',
    })
    expect(screen.getByText('Password changed')).toBeOnTheScreen()
  })

  test('refuses a short password without a request', async () => {
    await submitPasswords('old password', 'short')

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen()
    expect(network.requests('changePassword')).toEqual([])
  })

  test('shows a wrong current password beside its field', async () => {
    const fields = { currentPassword: 'incorrect_password' }
    network.on('changePassword', apiError(422, 'validation_failed', { fields }))

    await submitPasswords('wrong', 'new password')

    expect(screen.getByText('That isn’t your current password.')).toBeOnTheScreen()
  })
})

describe('Delete account', () => {
  async function answerConfirmation(buttonName) {
    const { services } = await renderScreen(<DeleteAccountScreen />)
    await pressByRole('button', 'Delete my account')
    await pressByRole('button', buttonName)
    return services
  }

  test('erases the session and local files after confirmation', async () => {
    network.on('deleteAccount', '')

    const services = await answerConfirmation('Delete for good')

    expect(await services.tokenStorage.get()).toBeNull()
    expect(services.localFiles.clear).toHaveBeenCalled()
  })

  test('sends nothing when the user keeps the account', async () => {
    await answerConfirmation('Keep my account')

    expect(network.requests('deleteAccount')).toEqual([])
  })

  test('keeps the session when the request fails', async () => {
    network.on('deleteAccount', apiError(500, 'internal_error'))

    const services = await answerConfirmation('Delete for good')

    expect(screen.getByText(/Tossup is having trouble/)).toBeOnTheScreen()
    expect(await services.tokenStorage.get()).not.toBeNull()
  })
})
