import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { PendingShareNotice } from '../../src/components/sharing/PendingShareNotice'
import { useShareDilemma } from '../../src/hooks/sharing/useShareDilemma'
import { startSession } from '../../src/store/session'
import { buildDilemma } from '../support/factories/dilemmas'
import { buildAccount, buildCredentials } from '../support/factories/users'
import { finishAnimations, pressByRole } from '../support/interactions'
import { apiError, network } from '../support/network'
import { killApp, renderApp, renderAppHook, renderScreen } from '../support/render'

const dilemma = buildDilemma({ text: 'Tea or coffee?' })
const link = { id: 'share1', url: 'https://tossup.test/s/share1', dilemmaId: dilemma.id }
const SHARED_DILEMMA_HREF = `/dilemmas/${dilemma.id}?shareId=share1`

beforeEach(() => {
  network.on('createShareLink', link)
  network.on('getShareLink', link)
  network.on('getDilemma', dilemma)
})

describe('sharing', () => {
  async function shareDilemma(shareLink) {
    const { result } = await renderAppHook(useShareDilemma, {
      services: { sharing: { shareLink } },
    })
    act(() => result.current(dilemma))
    await finishAnimations()
  }

  test('passes the question and the viewer’s link to the share sheet', async () => {
    const shareLink = jest.fn(async () => 'shared')

    await shareDilemma(shareLink)

    expect(shareLink).toHaveBeenCalledWith({
      message: 'Tea or coffee?\nVote on Tossup:',
      url: link.url,
    })
  })

  test('confirms a link that was copied', async () => {
    await shareDilemma(async () => 'copied')

    expect(screen.getByText('Link copied')).toBeOnTheScreen()
  })

  test('reports a share sheet that failed to open', async () => {
    await shareDilemma(() => Promise.reject(new Error('No activity')))

    expect(screen.getByText(/Couldn’t share the link/)).toBeOnTheScreen()
  })
})

describe('opening a link', () => {
  async function openApp(url, options) {
    const app = await renderApp(url, options)
    await finishAnimations()
    return app
  }

  async function goBack() {
    act(() => router.back())
    await finishAnimations()
  }

  test('at launch it shows the dilemma with the link’s id, above the feed', async () => {
    await openApp('/s/share1')
    expect(screen).toHavePathnameWithParams(SHARED_DILEMMA_HREF)

    await goBack()

    expect(screen).toHavePathname('/')
    expect(router.canGoBack()).toBe(false)
  })

  test('in a running app it shows the dilemma above the current screen', async () => {
    await openApp('/notifications')

    act(() => router.navigate('/s/share1'))
    await finishAnimations()
    expect(screen).toHavePathnameWithParams(SHARED_DILEMMA_HREF)

    await goBack()
    expect(screen).toHavePathname('/notifications')
  })

  test('it survives a restart and sign-in', async () => {
    const account = buildAccount()
    network.on('getAccount', account)
    await openApp('/s/share1', { account: null })
    expect(screen).toHavePathname('/welcome')
    await killApp()
    const { store } = await openApp('/welcome', { account: null })

    await act(() => store.dispatch(startSession(buildCredentials(account))))
    await finishAnimations()

    expect(screen).toHavePathnameWithParams(SHARED_DILEMMA_HREF)
  })

  test('a signed-out visitor is told that it will open', async () => {
    await openApp('/s/share1', { account: null })
    await killApp()

    await renderScreen(<PendingShareNotice />, { account: null })

    expect(screen.getByText(/opens as soon as you’re in/)).toBeOnTheScreen()
  })

  test('it does not open again at the next start', async () => {
    const { account } = await openApp('/s/share1')
    await killApp()

    await openApp('/', { account })

    expect(screen).toHavePathname('/')
  })

  test.each([
    [404, 'not_found'],
    [422, 'validation_failed'],
  ])('a %i says that the link does not work, and leads to the feed', async (status, code) => {
    network.on('getShareLink', apiError(status, code))
    await openApp('/s/share1')
    expect(screen.getByText('This link doesn’t work anymore')).toBeOnTheScreen()

    await pressByRole('button', 'Browse the feed')

    expect(screen).toHavePathname('/')
  })
})

test('Send to chat offers the link, for friends who are not on Tossup', async () => {
  const sentDilemma = buildDilemma()
  const url = 'https://tossup.example/s/1'
  network.on('getDilemma', sentDilemma)
  network.on('createShareLink', { url })
  const { services } = await renderApp(`/dilemmas/${sentDilemma.id}/send`)

  await pressByRole('button', 'Share link')

  expect(services.sharing.shareLink).toHaveBeenCalledWith(expect.objectContaining({ url }))
})
