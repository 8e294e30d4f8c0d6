import { createContext, useContext } from 'react'

export const SessionClientsContext = createContext(null)

/** Returns the current session's `api`, `socket`, `offlineQueue` and `requestedToggleValues`. */
export function useSessionClients() {
  return useContext(SessionClientsContext)
}
