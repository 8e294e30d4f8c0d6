import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, userEvent } from '@testing-library/react-native'

import { useApi } from '../../src/hooks/api/useApi'
import { useOfflineQueue } from '../../src/hooks/offlineQueue/useOfflineQueue'
import { useAccount } from '../../src/hooks/session/useAccount'
import { useSession } from '../../src/hooks/session/useSession'
import { useSignOut } from '../../src/hooks/session/useSignOut'
import { useAccountPreference } from '../../src/hooks/useAccountPreference'
import { useDraft } from '../../src/hooks/useDraft'
import { usePreference } from '../../src/hooks/usePreference'
import { queueHandlers } from '../../src/store/offlineQueue/handlers'
import { setAppState, setOnline } from '../support/device'
import { buildAccount, buildCredentials } from '../support/factories/users'
import { apiError, network, networkError } from '../support/network'
import { killApp, renderAppHook } from '../support/render'
import { advanceTime, flushUpdates } from '../support/time'

const account = buildAccount()

queueHandlers.note = { getLaneId: () => 'lane', send: () => new Promise(() => {}) }

function useTestedHooks() {
  const [draft, setDraft, clearDraft] = useDraft('compose', '')
  const [, setRecentSearch] = useAccountPreference('recentSearch')
  const [appearance, setAppearance] = usePreference('appearance')
  return {
    ...useSession(),
    ...useSignOut(),
    ...useOfflineQueue(),
    api: useApi(),
    cachedAccount: useAccount().data,
    draft,
    setDraft,
    clearDraft,
    setRecentSearch,
    appearance,
    setAppearance,
  }
}

const launchApp = (options) => renderAppHook(useTestedHooks, { account, ...options })

async function runAction(action) {
  await act(async () => {
    action()
  })
  await flushUpdates()
}

async function answerSignOut(result, buttonName = 'Sign out') {
  await runAction(result.current.requestSignOut)
  await userEvent.press(await screen.findByRole('button', { name: buttonName }))
  await advanceTime(1000)
  await flushUpdates()
}

async function readStorage() {
  await advanceTime(2000)
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
}

test('sends the token as a bearer header and keeps it out of AsyncStorage', async () => {
  await launchApp()

  expect(network.requests('getAccount')[0].headers.Authorization).toBe('Bearer token-of-nia')
  expect(await readStorage()).not.toContain('token-of-nia')
})

test('starts signed out when the stored token cannot be read', async () => {
  const tokenStorage = { get: () => Promise.reject(new Error('decryption failed')) }

  const { result } = await launchApp({ services: { tokenStorage } })

  expect(result.current.isSignedIn).toBe(false)
})

test('an offline restart keeps the session, the cache and the drafts', async () => {
  const firstLaunch = await launchApp()
  await runAction(() => firstLaunch.result.current.setDraft('Tea or coffee?'))
  await advanceTime(1000)
  await killApp()
  await setOnline(false)

  const { result } = await launchApp()

  expect(result.current).toMatchObject({
    isSignedIn: true,
    cachedAccount: account,
    draft: 'Tea or coffee?',
  })
})

test('a draft takes an updater and can be cleared', async () => {
  const { result } = await launchApp()

  await runAction(() => result.current.setDraft((draft) => `${draft}Tea`))
  expect(result.current.draft).toBe('Tea')
  await runAction(result.current.clearDraft)
  expect(result.current.draft).toBe('')
})

describe('a 401', () => {
  test('signs out, removes the cache and keeps the drafts', async () => {
    const { result, services } = await launchApp()
    await runAction(() => result.current.setDraft('Tea or coffee?'))
    await advanceTime(1000)
    network.on('getAccount', apiError(401, 'unauthenticated'))

    await runAction(() => result.current.api.getAccount().catch(() => {}))

    expect(result.current).toMatchObject({ isSignedIn: false, hasExpired: true })
    expect(await services.tokenStorage.get()).toBeNull()
    expect(await readStorage()).not.toContain(account.email)
    expect(await readStorage()).toContain('Tea or coffee?')
  })

  test('for the token of an earlier session is ignored', async () => {
    const { result } = await launchApp()
    const earlierApi = result.current.api
    await runAction(() =>
      result.current.startSession(buildCredentials(buildAccount({ handle: 'bo' }))),
    )
    network.on('getAccount', apiError(401, 'unauthenticated'))

    await runAction(() => earlierApi.getAccount().catch(() => {}))

    expect(result.current.isSignedIn).toBe(true)
  })
})

describe('sign-out', () => {
  const listRevokedTokens = () =>
    network.requests('signOut').map(({ headers }) => headers.Authorization)

  beforeEach(() => network.on('signOut', null))

  test('revokes the session', async () => {
    const { result } = await launchApp()

    await answerSignOut(result)

    expect(network.requests('signOut')).toHaveLength(1)
    expect(result.current).toMatchObject({ isSignedIn: false, hasExpired: false })
  })

  test('completes when the server does not answer', async () => {
    network.on('signOut', networkError())
    const { result } = await launchApp()

    await answerSignOut(result)

    expect(result.current.isSignedIn).toBe(false)
  })

  test('while offline revokes the session when the connection returns', async () => {
    const { result, services } = await launchApp()
    await setOnline(false)
    await answerSignOut(result)
    expect(network.requests('signOut')).toEqual([])

    await setOnline(true)
    await flushUpdates()

    expect(listRevokedTokens()).toEqual(['Bearer token-of-nia'])
    expect(await services.revocationStorage.get()).toBeNull()
  })

  test('that failed is repeated on the return to the foreground', async () => {
    network.on('signOut', networkError())
    const { result, services } = await launchApp()
    await answerSignOut(result)
    expect(await services.revocationStorage.get()).toContain('token-of-nia')
    await setAppState('background')
    network.on('signOut', null)

    await setAppState('active')
    await flushUpdates()

    expect(await services.revocationStorage.get()).toBeNull()
  })

  test('left from an earlier launch is dropped on a 401, and the current session stays', async () => {
    network.on('signOut', apiError(401, 'unauthenticated'))
    const revocationStorage = { get: async () => JSON.stringify(['expired-token']) }

    const { result, services } = await launchApp({ services: { revocationStorage } })
    await flushUpdates()

    expect(listRevokedTokens()).toEqual(['Bearer expired-token'])
    expect(services.revocationStorage.remove).toHaveBeenCalled()
    expect(result.current.isSignedIn).toBe(true)
  })

  test('says how many items are unsent, and can be cancelled', async () => {
    const { result } = await launchApp()
    await runAction(() => result.current.enqueue('note', {}))
    await runAction(result.current.requestSignOut)

    expect(await screen.findByText(/^1 vote, comment or message hasn’t been sent/)).toBeTruthy()
    await userEvent.press(screen.getByRole('button', { name: 'Cancel' }))
    await advanceTime(1000)

    expect(result.current.isSignedIn).toBe(true)
  })

  test('erases everything of the account and keeps the settings of the device', async () => {
    const { result, services } = await launchApp()
    await runAction(() => {
      result.current.setDraft('private draft')
      result.current.setRecentSearch('private search')
      result.current.enqueue('note', { text: 'private note' })
      result.current.setAppearance('dark')
    })
    expect(await readStorage()).toContain(account.email)

    await answerSignOut(result, 'Discard and sign out')

    expect(await readStorage()).not.toMatch(new RegExp(`private|${account.id}`))
    expect(await services.tokenStorage.get()).toBeNull()
    expect(services.localFiles.clear).toHaveBeenCalled()
    expect(result.current.appearance).toBe('dark')
  })

  test('ignores a draft that is written afterwards', async () => {
    const { result } = await launchApp()
    const { setDraft } = result.current
    await answerSignOut(result)

    await runAction(() => setDraft('private draft'))

    expect(await readStorage()).not.toContain('private draft')
  })
})
