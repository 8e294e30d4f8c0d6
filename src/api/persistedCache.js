import AsyncStorage from '@react-native-async-storage/async-storage'
import { focusManager } from '@tanstack/react-query'
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client'
import orderBy from 'lodash/orderBy'
import throttle from 'lodash/throttle'

import { truncatePages } from '../lib/pages'
import { CACHE_MAX_AGE_MS, RETAINED_PAGE_COUNT } from './queryClient'

/** Increment when a cached response or query key changes shape. Older caches are discarded. */
const CACHE_VERSION = '1'
export const MAX_PERSISTED_QUERY_COUNT = 60
/** Android's AsyncStorage cannot read a value above 2 MB, and a UTF-16 unit takes up to 3 bytes. */
export const MAX_PERSISTED_LENGTH = 650_000
const SAVE_INTERVAL_MS = 1000

export function getCacheStorageKey(accountId) {
  return `queryCache:${accountId}`
}

// A query whose last refetch failed still holds data. It is stored as a success, and as
// invalidated because socket events are missed while the app is closed.
function toPersistedQuery(query) {
  const state = {
    ...query.state,
    data: truncatePages(query.state.data, RETAINED_PAGE_COUNT),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    fetchMeta: null,
    isInvalidated: true,
  }
  return { ...query, state }
}

/** Keeps the queries that fit the bounds: those on a mounted screen, then the most recent. */
function selectPersistedQueries(queries, queryClient) {
  const isActive = ({ queryHash }) => queryClient.getQueryCache().get(queryHash).isActive()
  const candidates = orderBy(queries, [isActive, 'state.dataUpdatedAt'], ['desc', 'desc'])
  const selected = []
  let remainingLength = MAX_PERSISTED_LENGTH
  for (const query of candidates.slice(0, MAX_PERSISTED_QUERY_COUNT).map(toPersistedQuery)) {
    const { length } = JSON.stringify(query)
    if (length > remainingLength) continue
    remainingLength -= length
    selected.push(query)
  }
  return selected
}

function createPersister(queryClient, accountId) {
  const key = getCacheStorageKey(accountId)
  return {
    persistClient({ clientState, ...metadata }) {
      const queries = selectPersistedQueries(clientState.queries, queryClient)
      return AsyncStorage.setItem(key, JSON.stringify({ ...metadata, clientState: { queries } }))
    },
    restoreClient: async () => JSON.parse(await AsyncStorage.getItem(key)),
    removeClient: () => AsyncStorage.removeItem(key),
  }
}

/** Connects `queryClient` to the stored cache of `accountId`. */
export function createPersistedCache(queryClient, accountId) {
  const options = {
    queryClient,
    persister: createPersister(queryClient, accountId),
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
      shouldDehydrateMutation: () => false,
    },
  }
  // The cache is an optimisation: after a failed read or write, the data is fetched again.
  const ignoreFailure = () => {}

  return {
    restore: () => persistQueryClientRestore(options).catch(ignoreFailure),

    /** Saves after each change, at most once a second. Returns the function that stops saving. */
    startSaving() {
      const save = throttle(
        () => persistQueryClientSave(options).catch(ignoreFailure),
        SAVE_INTERVAL_MS,
        { leading: false },
      )
      const unsubscribeFromCache = queryClient.getQueryCache().subscribe(({ type }) => {
        if (type === 'updated' || type === 'removed') save()
      })
      // Timers stop in the background, where the system may end the app.
      const unsubscribeFromFocus = focusManager.subscribe(save.flush)
      return () => {
        unsubscribeFromCache()
        unsubscribeFromFocus()
        save.cancel()
      }
    },

    remove: () => options.persister.removeClient().catch(ignoreFailure),
  }
}
