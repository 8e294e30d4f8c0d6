import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

const getIsOnline = () => onlineManager.isOnline()

/** Whether the server is reachable. */
export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, getIsOnline)
}
