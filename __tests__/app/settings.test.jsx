import { screen } from '@testing-library/react-native'

import { setOnline } from '../support/device'
import { buildAccount, buildUserSummary } from '../support/factories/users'
import { finishAnimations, pressByRole, pressSheetButton, typeInto } from '../support/interactions'
import { buildPage, network } from '../support/network'
import { renderApp } from '../support/render'

const account = buildAccount({ locale: 'en', supportEmail: 'help@example.com' })
const getUpdates = () => network.listBodies('updateAccount')
const renderSettings = (options) => renderApp('/settings', { account, ...options })

beforeEach(() => network.on('updateAccount', ({ body }) => ({ ...account, ...body })))

test('the chosen appearance is stored', async () => {
  const { store } = await renderSettings()

  await pressByRole('button', /^Appearance/)
  await pressByRole('radio', 'Dark')

  expect(store.getState().preferences.appearance).toBe('dark')
})

test('a language chosen offline applies at once, and reaches the server on reconnect', async () => {
  await renderSettings()
  await setOnline(false)

  await pressByRole('button', /^Language/)
  await pressByRole('radio', 'Español')
  expect(screen.getByRole('heading', { name: 'Idioma' })).toBeOnTheScreen()
  await setOnline(true)
  await finishAnimations()

  expect(getUpdates()).toEqual([{ locale: 'es' }])
})

test('unblocking asks first, then removes the row', async () => {
  const user = buildUserSummary()
  network.on('listBlockedUsers', buildPage([user]))
  network.on('unblockUser', { ...user, isBlocked: false })
  await renderSettings()
  await pressByRole('button', 'Blocked users')
  network.on('listBlockedUsers', () => new Promise(() => {}))

  await pressByRole('button', 'Unblock @mara_k')
  expect(network.requests('unblockUser')).toEqual([])
  await pressSheetButton('Unblock')

  expect(screen.getByText('You haven’t blocked anyone')).toBeOnTheScreen()
})

test('Sign out returns to Welcome', async () => {
  network.on('signOut', {})
  await renderSettings()

  await pressByRole('button', 'Sign out')
  await pressSheetButton('Sign out')

  expect(screen).toHavePathname('/welcome')
})

describe('Edit profile', () => {
  async function openForm(options) {
    const result = await renderSettings(options)
    await pressByRole('button', /Account/)
    await pressByRole('button', /^Edit profile/)
    return result
  }

  async function typeName(name) {
    typeInto('Display name', name)
    await finishAnimations()
  }

  test('saves the fields and returns to Account', async () => {
    await openForm()
    await typeName('Nia B')
    await pressByRole('radio', 'Prefer not to say')

    await pressByRole('button', 'Save')

    expect(getUpdates()).toEqual([{ displayName: 'Nia B', bio: '', gender: 'undisclosed' }])
    expect(screen).toHavePathname('/settings/account')
  })

  test('refuses a blank name', async () => {
    await openForm()
    await typeName('  ')

    await pressByRole('button', 'Save')

    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen()
    expect(getUpdates()).toEqual([])
  })

  test('keeps the input when saving offline', async () => {
    await openForm()
    await typeName('Nia B')
    await setOnline(false)

    await pressByRole('button', 'Save')

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Nia B')
  })

  test('asks before discarding changes', async () => {
    await openForm()
    await typeName('Nia B')

    await pressByRole('button', 'Back')
    expect(screen).toHavePathname('/settings/edit-profile')
    await pressByRole('button', 'Discard')

    expect(screen).toHavePathname('/settings/account')
  })

  test('uploads a new photo on saving, and deletes the local copy', async () => {
    const asset = {
      uri: 'file:///a.jpg',
      type: 'image',
      mimeType: 'image/jpeg',
      width: 80,
      height: 60,
    }
    network.on('uploadMedia', { id: 'media-id' })
    const { services } = await openForm({
      services: { mediaPicker: { pickAssets: async () => [asset] } },
    })
    await pressByRole('button', 'Add photo')
    await pressByRole('button', /library/i)

    await pressByRole('button', 'Save')

    expect(getUpdates()).toMatchObject([{ avatarMediaId: 'media-id' }])
    expect(services.localFiles.remove).toHaveBeenCalledTimes(1)
  })

  test('removes the photo', async () => {
    await openForm({ account: { ...account, avatarUrl: '/media/nia.jpg' } })

    await pressByRole('button', 'Remove photo')
    await pressByRole('button', 'Save')

    expect(getUpdates()).toMatchObject([{ avatarMediaId: null }])
  })
})
