import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { act } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { flushUpdates } from './time'

const netInfoListeners = new Set()
const appStateListeners = new Set()
let isOnline = true

export const isDeviceOnline = () => isOnline

export function resetDevice() {
  isOnline = true
  onlineManager.setOnline(true)
  focusManager.setFocused(undefined)
  NetInfo.addEventListener.mockImplementation((listener) => {
    netInfoListeners.add(listener)
    listener({ isInternetReachable: isOnline })
    return () => netInfoListeners.delete(listener)
  })
  AppState.addEventListener.mockImplementation((event, listener) => {
    if (event === 'change') appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
  })
}

/** Makes the server reachable or unreachable, before or after rendering. */
export async function setOnline(value) {
  isOnline = value
  act(() => netInfoListeners.forEach((listener) => listener({ isInternetReachable: value })))
  await flushUpdates()
}

/** Answers a `GET /health` probe with `serverTimeMs` as the server's time. Call after rendering. */
export async function setServerTime(serverTimeMs) {
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall
  const body = { serverTime: new Date(serverTimeMs).toISOString() }
  await act(() => reachabilityTest({ ok: true, json: async () => body }))
}

/** @param {'active' | 'inactive' | 'background'} appState */
export async function setAppState(appState) {
  act(() => appStateListeners.forEach((listener) => listener(appState)))
  await flushUpdates()
}
