import { useSocketEvent } from './useSocketEvent'

/** Calls `handler` each time the socket connects. Events before that moment may have been missed. */
export function useSocketConnect(handler) {
  useSocketEvent('connect', handler)
}
