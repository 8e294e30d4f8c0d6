import { useEffect, useEffectEvent } from 'react'

import { useSocket } from './useSocket'

/** Calls the latest `handler` with the payload of each `event` from the server. */
export function useSocketEvent(event, handler) {
  const socket = useSocket()
  const onEvent = useEffectEvent(handler)
  useEffect(() => socket.subscribe(event, (payload) => onEvent(payload)), [socket, event])
}
