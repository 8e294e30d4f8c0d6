import { act } from '@testing-library/react-native'
import { EventEmitter } from 'node:events'

import { flushUpdates } from './time'

const handlers = new Map()
let recordedEvents = []
let refusalCode = null
let client = null

/** The part of socket.io-client's `Socket` that the app uses. */
class FakeSocket {
  connected = false
  active = false
  emitter = new EventEmitter().setMaxListeners(0)

  constructor(auth) {
    this.auth = auth
  }

  on = (event, listener) => this.emitter.on(event, listener)
  off = (event, listener) => this.emitter.off(event, listener)

  async connect() {
    client = this
    this.active = true
    await Promise.resolve()
    if (!this.active || this.connected) return
    this.active = this.connected = !refusalCode
    if (refusalCode) this.emitter.emit('connect_error', { data: { code: refusalCode } })
    else this.emitter.emit('connect')
  }

  disconnect(reason = 'io client disconnect') {
    const wasConnected = this.connected
    this.connected = false
    this.active = reason === 'transport close'
    if (wasConnected) this.emitter.emit('disconnect', reason)
  }

  emit(event, payload) {
    recordedEvents.push({ event, payload })
    return handlers.get(event)?.(payload) ?? new Promise(() => {})
  }

  timeout = (timeoutMs) => ({
    emitWithAck: (event, payload) =>
      new Promise((resolve, reject) => {
        setTimeout(reject, timeoutMs, new Error('operation has timed out'))
        Promise.resolve(this.emit(event, payload)).then(resolve, reject)
      }),
  })
}

export function createSocket(_url, { auth }) {
  return new FakeSocket(auth)
}

async function applyEvent(callback) {
  await act(async () => callback())
  await flushUpdates()
}

/** The fake Socket.IO server. An event without a handler is never acknowledged. */
export const socket = {
  /** `acknowledgement` is `{ data }`, `{ error }`, or a function of the payload that returns one. */
  on(event, acknowledgement) {
    const isFunction = typeof acknowledgement === 'function'
    handlers.set(event, isFunction ? acknowledgement : () => acknowledgement)
  },
  /** Returns the payloads that the app sent as `event`. */
  requests: (event) =>
    recordedEvents.filter((entry) => entry.event === event).map(({ payload }) => payload),
  /** Delivers an event to the app, if it is connected. */
  receive: (event, payload) =>
    applyEvent(() => client?.connected && client.emitter.emit(event, payload)),
  /** The connection stays down until `reconnect`; `io server disconnect` is a server-side close. */
  disconnect: (reason = 'transport close') => applyEvent(() => client.disconnect(reason)),
  reconnect: () => applyEvent(() => client.connect()),
  refuseHandshakes(code) {
    refusalCode = code
  },
  isConnected: () => client?.connected ?? false,
  getToken: () => client.auth.token,
  reset() {
    handlers.clear()
    recordedEvents = []
    refusalCode = null
    client = null
  },
}
