import { createSlice } from '@reduxjs/toolkit'

import { signedOut } from '../session'

/**
 * @typedef {object} QueueItem
 * @property {string} id Also the request's idempotency key.
 * @property {string} accountId
 * @property {string} kind A key of `queueHandlers`.
 * @property {string} laneId Items with equal `kind` and `laneId` are sent in order.
 * @property {object} payload
 * @property {string} createdAt ISO 8601, on the server's clock.
 * @property {'pending' | 'failed'} status
 * @property {string | null} errorCode Why the server rejected a failed item.
 */

const findItem = (state, id) => state.items.find((item) => item.id === id)

export const offlineQueueSlice = createSlice({
  name: 'offlineQueue',
  initialState: { items: [] },
  reducers: {
    /** Appends an item as pending. A failed item that is queued again moves to the end. */
    itemQueued(state, { payload: item }) {
      state.items = state.items.filter(({ id }) => id !== item.id)
      state.items.push({ ...item, status: 'pending', errorCode: null })
    },
    itemPayloadUpdated(state, { payload: { id, patch } }) {
      const item = findItem(state, id)
      if (item) Object.assign(item.payload, patch)
    },
    itemFailed(state, { payload: { id, errorCode } }) {
      const item = findItem(state, id)
      if (item) Object.assign(item, { status: 'failed', errorCode })
    },
    itemRemoved(state, { payload: id }) {
      state.items = state.items.filter((item) => item.id !== id)
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state, { payload: { accountId } }) => {
      state.items = state.items.filter((item) => item.accountId !== accountId)
    }),
})

export const { itemQueued, itemPayloadUpdated, itemFailed, itemRemoved } = offlineQueueSlice.actions

/** @returns {QueueItem[]} The signed-in account's items, oldest first. */
export function selectQueuedItems({ offlineQueue, session }) {
  return offlineQueue.items.filter((item) => item.accountId === session.accountId)
}
