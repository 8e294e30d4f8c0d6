import { useEffect } from 'react'

import { useSessionClients } from './useSessionClients'

/** Registers an async `callback` that sign-out awaits while the token is still valid. */
export function useBeforeSignOut(callback) {
  const { signOutCallbacks } = useSessionClients()
  useEffect(() => {
    signOutCallbacks.add(callback)
    return () => {
      signOutCallbacks.delete(callback)
    }
  }, [signOutCallbacks, callback])
}
