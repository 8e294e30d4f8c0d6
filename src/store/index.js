import AsyncStorage from '@react-native-async-storage/async-storage'
import { configureStore } from '@reduxjs/toolkit'
import { createMigrate, persistReducer, persistStore } from 'redux-persist'

import { accountPreferencesSlice, draftsSlice } from './accountValues'
import { offlineQueueSlice } from './offlineQueue/slice'
import { preferencesSlice } from './preferences'
import { serverClockSlice } from './serverClock'
import { restoreSession, sessionSlice } from './session'

/**
 * Stores a slice under its own key. To change a slice's shape, increment its `version` and add a
 * migration under that number: stored state is migrated, never discarded.
 */
function persistSlice(slice, { version, migrations = {} }) {
  return persistReducer(
    {
      key: slice.name,
      storage: AsyncStorage,
      version,
      migrate: createMigrate(migrations),
      // The default timeout overwrites stored state with the initial state after a slow read.
      timeout: 0,
    },
    slice.reducer,
  )
}

/** Creates the Redux store and starts restoring it. Thunks receive `services` as extra argument. */
export function createStore(services) {
  const store = configureStore({
    reducer: {
      session: sessionSlice.reducer,
      offlineQueue: persistSlice(offlineQueueSlice, { version: 1 }),
      drafts: persistSlice(draftsSlice, { version: 1 }),
      accountPreferences: persistSlice(accountPreferencesSlice, { version: 1 }),
      preferences: persistSlice(preferencesSlice, { version: 1 }),
      serverClock: persistSlice(serverClockSlice, { version: 1 }),
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // redux-persist's actions carry functions, and Immer already freezes the state.
        serializableCheck: false,
        immutableCheck: false,
      }),
  })
  const persistor = persistStore(store)
  store.dispatch(restoreSession())
  return { store, persistor }
}
