import { createSlice } from '@reduxjs/toolkit'

const SIGNED_OUT_STATE = {
  isRestored: true,
  token: null,
  accountId: null,
  isSuspended: false,
  hasExpired: false,
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...SIGNED_OUT_STATE, isRestored: false },
  reducers: {
    sessionLoaded: (_state, { payload }) => ({ ...SIGNED_OUT_STATE, ...payload }),
    /** The server answered 401. The account's queue and drafts wait for its next sign-in. */
    sessionExpired: () => ({ ...SIGNED_OUT_STATE, hasExpired: true }),
    /** The user signed out. Each slice that holds data of `payload.accountId` erases it. */
    signedOut: () => SIGNED_OUT_STATE,
    suspensionChanged(state, { payload: isSuspended }) {
      state.isSuspended = isSuspended
    },
  },
})

const { sessionLoaded, sessionExpired } = sessionSlice.actions
export const { signedOut, suspensionChanged } = sessionSlice.actions

export const selectSession = (state) => state.session
export const selectAccountId = (state) => state.session.accountId

export const restoreSession = () => async (dispatch, _getState, services) => {
  // Android cannot decrypt a value that was restored from a backup. The user signs in again.
  const credentials = await services.tokenStorage
    .get()
    .then(JSON.parse)
    .catch(() => null)
  dispatch(sessionLoaded(credentials))
}

export const startSession =
  ({ token, accountId }) =>
  async (dispatch, _getState, services) => {
    await services.tokenStorage.set(JSON.stringify({ token, accountId }))
    dispatch(sessionLoaded({ token, accountId }))
  }

export const endSession = (accountId) => async (dispatch, _getState, services) => {
  dispatch(signedOut({ accountId }))
  await Promise.all([services.tokenStorage.remove(), services.localFiles.clear()])
}

/** Reacts to `unauthenticated` or `account_suspended`, unless `token` is of an earlier session. */
export const handleSessionError =
  ({ token, error }) =>
  async (dispatch, getState, services) => {
    if (!token || token !== selectSession(getState()).token) return
    if (error.code === 'account_suspended') {
      dispatch(suspensionChanged(true))
      return
    }
    dispatch(sessionExpired())
    await services.tokenStorage.remove()
  }
