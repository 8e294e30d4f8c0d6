import { io } from 'socket.io-client'

import { calculateRetryDelayMs } from '../lib/backoff'
import { REQUEST_TIMEOUT_MS } from './client'
import { ApiError, convertSocketError } from './errors'

/**
 * Creates the Socket.IO client of one session. It stays disconnected until `connect` is called.
 *
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {string | null} options.token
 * @param {(error: ApiError) => void} options.onError
 */
export function createSocketClient({ serverUrl, token, onError }) {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 15_000,
  })
  let reconnectTimer
  let refusalCount = 0

  // Socket.IO reconnects after a transport failure, but not after the server closes or refuses
  // the connection. The next handshake reports whether the session was revoked or suspended.
  function scheduleReconnect() {
    refusalCount += 1
    reconnectTimer = setTimeout(() => socket.connect(), calculateRetryDelayMs(refusalCount))
  }

  socket.on('connect', () => {
    refusalCount = 0
  })
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') scheduleReconnect()
    else if (socket.active) onError(new ApiError({ code: 'offline' }))
  })
  socket.on('connect_error', (error) => {
    if (!socket.active) scheduleReconnect()
    if (error.data?.code) onError(convertSocketError(error.data))
  })

  return {
    connect() {
      socket.connect()
    },

    disconnect() {
      clearTimeout(reconnectTimer)
      socket.disconnect()
    },

    isConnected: () => socket.connected,

    /** Adds a listener and returns the function that removes it. */
    subscribe(event, listener) {
      socket.on(event, listener)
      return () => {
        socket.off(event, listener)
      }
    },

    /** Sends an event that needs no acknowledgement. It is dropped while disconnected. */
    emit(event, ...args) {
      if (socket.connected) socket.emit(event, ...args)
    },

    /** Sends an event and resolves with the acknowledgement's `data`, or rejects with an ApiError. */
    async request(event, ...args) {
      if (!socket.connected) throw new ApiError({ code: 'offline' })
      const acknowledgement = await socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck(event, ...args)
        .catch(() => {
          throw new ApiError({ code: socket.connected ? 'timeout' : 'offline' })
        })
      if (!acknowledgement.error) return acknowledgement.data

      const error = convertSocketError(acknowledgement.error)
      onError(error)
      throw error
    },
  }
}
