import { useMemo } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { endSession, selectSession, startSession, suspensionChanged } from '../../store/session'
import { useSessionClients } from './useSessionClients'

export function useSession() {
  const dispatch = useDispatch()
  const { offlineQueue } = useSessionClients()
  const { token, accountId, isSuspended, hasExpired } = useSelector(selectSession)

  return useMemo(
    () => ({
      isSignedIn: token !== null,
      accountId,
      isSuspended,
      /** Whether the last session ended with a 401. */
      hasExpired,
      /** Takes the `{ token, accountId }` of a sign-in or onboarding response. */
      startSession: (credentials) => dispatch(startSession(credentials)),
      /** Erases the account's token and data from this device. It sends no request. */
      endSession() {
        offlineQueue.discardAll()
        return dispatch(endSession(accountId))
      },
      /** Assumes that the suspension is over. The next `account_suspended` error sets it again. */
      clearSuspension: () => dispatch(suspensionChanged(false)),
    }),
    [token, accountId, isSuspended, hasExpired, dispatch, offlineQueue],
  )
}
