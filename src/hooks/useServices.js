import { createContext, useContext } from 'react'

export const ServicesContext = createContext(null)

/** Returns the server address and phone adapters that the entry passed to `Root`. */
export function useServices() {
  return useContext(ServicesContext)
}
