import NetInfo from '@react-native-community/netinfo'

import { useAccount } from '../../src/hooks/session/useAccount'
import { useIsOnline } from '../../src/hooks/useIsOnline'
import { useServerTime } from '../../src/hooks/useServerTime'
import { setAppState, setOnline, setServerTime } from '../support/device'
import { buildAccount } from '../support/factories/users'
import { network, networkError } from '../support/network'
import { killApp, renderAppHook } from '../support/render'
import { SERVER_URL } from '../support/services'
import { advanceTime } from '../support/time'

const DAY_MS = 86_400_000

test('reachability is that of the server, not of the internet', async () => {
  await renderAppHook(useIsOnline)

  const [configuration] = NetInfo.configure.mock.lastCall
  expect(configuration).toMatchObject({
    reachabilityUrl: `${SERVER_URL}/health`,
    useNativeReachability: false,
  })
  expect(await configuration.reachabilityTest({ ok: false })).toBe(false)
})

test('stays offline while a probe is undecided', async () => {
  const { result } = await renderAppHook(useIsOnline)
  await setOnline(false)

  await setOnline(null)

  expect(result.current).toBe(false)
})

test('a dropped request triggers a probe', async () => {
  network.on('getAccount', networkError())

  await renderAppHook(useAccount)

  expect(NetInfo.refresh).toHaveBeenCalled()
})

test('further failures do not restart a probe until it is answered', async () => {
  network.on('getAccount', networkError())
  await renderAppHook(useAccount)

  await advanceTime(1000)
  expect(network.requests('getAccount')).toHaveLength(2)
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1)

  await setServerTime(Date.now())
  await advanceTime(2000)
  expect(NetInfo.refresh).toHaveBeenCalledTimes(2)
})

test.each([
  ['refetches stale', 31_000, 2],
  ['does not refetch fresh', 5000, 1],
])('returning to the foreground %s data', async (_description, durationMs, expectedCount) => {
  await renderAppHook(useAccount)
  await setAppState('background')
  await advanceTime(durationMs)

  await setAppState('active')

  expect(network.requests('getAccount')).toHaveLength(expectedCount)
})

test('server time is right on a device with a wrong clock, also after an offline restart', async () => {
  const account = buildAccount()
  await renderAppHook(useServerTime, { account })
  await setServerTime(Date.now() + DAY_MS)
  await killApp()
  await setOnline(false)

  const { result } = await renderAppHook(useServerTime, { account })

  expect(result.current()).toBe(Date.now() + DAY_MS)
})
