import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { REQUEST_TIMEOUT_MS } from './client'

const OFFLINE_PROBE_INTERVAL_MS = 3000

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
    reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
  })

  const removeNetInfoListener = NetInfo.addEventListener(({ isInternetReachable }) => {
    // The value is not a boolean while the first probe of a network is in progress.
    if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable)
  })
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    // iOS reports `inactive` under system dialogs, where the app keeps running.
    focusManager.setFocused(appState !== 'background')
    if (appState === 'active') probeServer()
  })

  return () => {
    removeNetInfoListener()
    appStateSubscription.remove()
  }
}

/** Checks reachability now instead of at the next interval. */
export function probeServer() {
  NetInfo.refresh()
}
