import { useCallback } from 'react'
import { useSelector } from 'react-redux'

import { selectServerClockOffsetMs } from '../store/serverClock'

/** Returns a function that gives the server's current time in epoch milliseconds. */
export function useServerTime() {
  const offsetMs = useSelector(selectServerClockOffsetMs)
  return useCallback(() => Date.now() + offsetMs, [offsetMs])
}
