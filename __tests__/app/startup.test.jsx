import 'expo-router/testing-library'

import { render, screen, userEvent } from '@testing-library/react-native'
import { router } from 'expo-router'

import { Root } from '../../src/Root'
import { setOnline } from '../support/device'
import { buildDilemma } from '../support/factories/dilemmas'
import { buildAccount } from '../support/factories/users'
import { apiError, buildPage, network } from '../support/network'
import { killApp, renderApp } from '../support/render'
import { createServices } from '../support/services'
import { advanceTime, flushUpdates } from '../support/time'

const account = buildAccount()
const dilemma = buildDilemma()

async function cacheFeedAndKillApp() {
  network.on('getFeed', buildPage([dilemma]))
  await renderApp('/', { account })
  await advanceTime(1000)
  await killApp()
  network.reset()
}

test('a first launch opens Welcome', async () => {
  render(<Root services={createServices()} />)

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen()
})

test('the push that launched the app opens its screen above the feed', async () => {
  const launchTaps = [{ kind: 'vote', dilemmaId: dilemma.id }]
  function subscribeToTaps(onTap) {
    launchTaps.splice(0).forEach((data) => onTap(data))
    return () => {}
  }

  await renderApp('/', { account, services: { push: { subscribeToTaps } } })
  await flushUpdates()

  expect(screen).toHavePathname(`/dilemmas/${dilemma.id}`)
  expect(router.canGoBack()).toBe(true)
})

test('a warm start shows the cached feed before any request returns', async () => {
  await cacheFeedAndKillApp()
  network.on('getAccount', () => new Promise(() => {}))

  await renderApp('/', { account })

  expect(await screen.findByText(dilemma.text)).toBeOnTheScreen()
  expect(network.requests('getFeed')).toHaveLength(1)
})

test('an offline start shows the cached feed under the banner', async () => {
  await cacheFeedAndKillApp()
  await setOnline(false)

  await renderApp('/', { account })

  expect(await screen.findByText(dilemma.text)).toBeOnTheScreen()
  expect(screen.getByText('Offline')).toBeOnTheScreen()
})

test('a revoked session opens Welcome and says so', async () => {
  network.on('getAccount', apiError(401, 'unauthenticated'))

  await renderApp('/', { account })

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen()
})

test('a render error shows the recovery screen, which reloads without the cache', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  network.on('getFeed', buildPage([{ ...dilemma, options: null }]))
  await renderApp('/', { account })
  const reloadButton = await screen.findByRole('button', { name: 'Reload Tossup' })
  consoleError.mockRestore()
  network.on('getFeed', buildPage([dilemma]))

  await userEvent.press(reloadButton)
  await flushUpdates()

  expect(await screen.findByText(dilemma.text)).toBeOnTheScreen()
})
