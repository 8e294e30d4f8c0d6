import { onlineManager } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import uniqBy from 'lodash/uniqBy'

import { calculateRetryDelayMs } from '../../lib/backoff'
import { selectServerClockOffsetMs } from '../serverClock'
import { selectAccountId } from '../session'
import { itemFailed, itemPayloadUpdated, itemQueued, itemRemoved, selectQueuedItems } from './slice'

const getLaneKey = ({ kind, laneId }) => `${kind}:${laneId}`

/**
 * Sends the queued items of one session. Each lane has one item in flight at a time, and lanes do
 * not wait for each other. Items live in the Redux store; only back-off state lives here.
 */
export class OfflineQueue {
  #store
  #handlers
  #context
  #onDiscardRejected
  #onRateLimit
  #isRunning = false
  #sendingLaneKeys = new Set()
  /** Item id to `{ failureCount, timer, isRateLimited }`; `timer` is null once the delay is over. */
  #backoffs = new Map()

  /**
   * @param {object} options
   * @param {import('@reduxjs/toolkit').Store} options.store
   * @param {Record<string, import('./handlers').QueueHandler>} options.handlers
   * @param {{ api: object, socket: object, queryClient: object, services: object }} options.context
   * @param {(error: Error) => void} options.onDiscardRejected Tells the user why an item was removed.
   * @param {(error: Error) => void} options.onRateLimit Tells the user why an item stays pending.
   */
  constructor({ store, handlers, context, onDiscardRejected, onRateLimit }) {
    this.#store = store
    this.#handlers = handlers
    this.#context = context
    this.#onDiscardRejected = onDiscardRejected
    this.#onRateLimit = onRateLimit
  }

  /** Starts sending, and returns the function that stops it. */
  start() {
    const unsubscribeFunctions = [
      this.#store.subscribe(() => this.#sendNextItems()),
      onlineManager.subscribe(() => this.#resumeAfterReconnect()),
      this.#context.socket.subscribe('connect', () => this.#resumeAfterReconnect()),
    ]
    this.#isRunning = true
    this.#sendNextItems()

    return () => {
      this.#isRunning = false
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
      this.#backoffs.forEach((_backoff, itemId) => this.#clearBackoff(itemId))
    }
  }

  enqueue = (kind, payload) => {
    const state = this.#store.getState()
    const item = {
      id: randomUUID(),
      accountId: selectAccountId(state),
      kind,
      laneId: this.#handlers[kind].getLaneId(payload),
      payload,
      createdAt: new Date(Date.now() + selectServerClockOffsetMs(state)).toISOString(),
    }
    this.#store.dispatch(itemQueued(item))
    return item.id
  }

  /** Queues a failed item again, under the same idempotency key. */
  retry = (itemId) => {
    const item = this.#findItem(itemId)
    if (item?.status === 'failed') this.#store.dispatch(itemQueued(item))
  }

  discard = (itemId) => {
    const item = this.#findItem(itemId)
    if (!item) return
    this.#clearBackoff(itemId)
    this.#store.dispatch(itemRemoved(itemId))
    this.#handlers[item.kind].onRemove?.(item, this.#context)
  }

  /** Stops sending and discards every item, so that no waiting item is sent as its lane empties. */
  discardAll = () => {
    this.#isRunning = false
    this.#getItems().forEach(({ id }) => this.discard(id))
  }

  #getItems() {
    return selectQueuedItems(this.#store.getState())
  }

  #findItem(itemId) {
    return this.#getItems().find(({ id }) => id === itemId)
  }

  #sendNextItems() {
    if (!this.#isRunning || !onlineManager.isOnline()) return

    const pendingItems = this.#getItems().filter(({ status }) => status === 'pending')
    for (const item of uniqBy(pendingItems, getLaneKey)) {
      const isWaiting =
        this.#sendingLaneKeys.has(getLaneKey(item)) || this.#backoffs.get(item.id)?.timer
      if (!isWaiting) this.#sendItem(item)
    }
  }

  async #sendItem(item) {
    const handler = this.#handlers[item.kind]
    const updatePayload = (patch) =>
      this.#store.dispatch(itemPayloadUpdated({ id: item.id, patch }))

    this.#sendingLaneKeys.add(getLaneKey(item))
    try {
      const result = await handler.send(item, { ...this.#context, updatePayload })
      handler.onSuccess(result, item, this.#context)
      this.discard(item.id)
    } catch (error) {
      if (this.#isRunning && this.#findItem(item.id)) this.#handleFailure(item, error)
    } finally {
      this.#sendingLaneKeys.delete(getLaneKey(item))
      this.#sendNextItems()
    }
  }

  #handleFailure(item, error) {
    if (error.isTransient || error.isSessionError) {
      const wasRateLimited = this.#backoffs.get(item.id)?.isRateLimited
      if (error.code === 'rate_limited' && !wasRateLimited) this.#onRateLimit(error)
      this.#scheduleRetry(item.id, error)
      return
    }

    const handler = this.#handlers[item.kind]
    if (handler.discardsOnRejection) {
      this.discard(item.id)
      this.#onDiscardRejected(error)
    } else {
      this.#clearBackoff(item.id)
      this.#store.dispatch(itemFailed({ id: item.id, errorCode: error.code ?? null }))
    }
    handler.onRejection?.(error, item, this.#context)
  }

  #scheduleRetry(itemId, { code, retryAfterSeconds = 0 }) {
    const failureCount = (this.#backoffs.get(itemId)?.failureCount ?? 0) + 1
    const delayMs = Math.max(calculateRetryDelayMs(failureCount), retryAfterSeconds * 1000)
    const backoff = { failureCount, isRateLimited: code === 'rate_limited' }
    backoff.timer = setTimeout(() => {
      backoff.timer = null
      this.#sendNextItems()
    }, delayMs)
    this.#backoffs.set(itemId, backoff)
  }

  #clearBackoff(itemId) {
    clearTimeout(this.#backoffs.get(itemId)?.timer)
    this.#backoffs.delete(itemId)
  }

  // A new connection ends every back-off except the wait that the server asked for.
  #resumeAfterReconnect() {
    this.#backoffs.forEach(({ isRateLimited }, itemId) => {
      if (!isRateLimited) this.#clearBackoff(itemId)
    })
    this.#sendNextItems()
  }
}
