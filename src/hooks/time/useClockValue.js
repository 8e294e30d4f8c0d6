import { useSyncExternalStore } from 'react'

import { useServerTime } from '../useServerTime'

const TICK_INTERVAL_MS = 1000

const listeners = new Set()
let intervalId

function subscribe(listener) {
  if (listeners.size === 0) {
    intervalId = setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS)
  }
  listeners.add(listener)

  return () => {
    listeners.delete(listener)
    if (listeners.size === 0) clearInterval(intervalId)
  }
}

/**
 * Evaluates `selectValue` with the server's time on a shared one-second timer, and re-renders only
 * when its result changes.
 *
 * @template {string | number | boolean} T
 * @param {(nowMs: number) => T} selectValue
 * @returns {T}
 */
export function useClockValue(selectValue) {
  const getServerTime = useServerTime()
  return useSyncExternalStore(subscribe, () => selectValue(getServerTime()))
}
