import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import throttle from 'lodash/throttle'
import { AppState } from 'react-native'

const OFFLINE_PROBE_INTERVAL_MS = 3000
const PROBE_TIMEOUT_MS = 10_000

/**
 * Checks reachability now instead of at the next interval. NetInfo abandons a probe when another
 * starts, so a series of failed requests would keep it undecided: calls are ignored until the probe
 * is answered or has timed out.
 */
export const probeServer = throttle(() => NetInfo.refresh(), PROBE_TIMEOUT_MS + 1000, {
  trailing: false,
})

/**
 * Feeds React Query's `onlineManager` and `focusManager`, the app's only sources for "online" and
 * "in the foreground". The app is online when `GET /health` on `serverUrl` answers.
 *
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {(offsetMs: number) => void} options.onClockOffset Receives server time minus device time.
 * @returns {() => void} Stops monitoring.
 */
export function monitorConnectivity({ serverUrl, onClockOffset }) {
  // A captive portal also answers 200, but its body is not JSON, and a rejection counts as offline.
  async function testHealthResponse(response) {
    probeServer.cancel()
    if (!response.ok) return false
    const { serverTime } = await response.json()
    onClockOffset(Date.parse(serverTime) - Date.now())
    return true
  }

  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: testHealthResponse,
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
  })

  const removeNetInfoListener = NetInfo.addEventListener(({ isInternetReachable }) => {
    // The value is not a boolean while the first probe of a network is in progress.
    if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable)
  })
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    // iOS reports `inactive` under system dialogs, where the app keeps running.
    focusManager.setFocused(appState !== 'background')
    if (appState === 'active') NetInfo.refresh()
  })

  return () => {
    probeServer.cancel()
    removeNetInfoListener()
    appStateSubscription.remove()
  }
}
