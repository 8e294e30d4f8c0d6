import { useEffect, useRef } from 'react'

import { useSocket } from './useSocket'

/** Calls the latest `handler` with the payload of each `event` from the server. */
export function useSocketEvent(event, handler) {
  const socket = useSocket()
  const handlerRef = useRef(handler)
  useEffect(() => {
    handlerRef.current = handler
  })
  useEffect(
    () => socket.subscribe(event, (payload) => handlerRef.current(payload)),
    [socket, event],
  )
}
