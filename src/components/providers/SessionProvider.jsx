import { focusManager, IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react'
import { useSelector, useStore } from 'react-redux'

import { createPersistedCache } from '../../api/persistedCache'
import { createSessionClients } from '../../api/sessionClients'
import { translateDeferral, translateError } from '../../api/translateError'
import { SessionClientsContext } from '../../hooks/session/useSessionClients'
import { useIsOnline } from '../../hooks/useIsOnline'
import { useServices } from '../../hooks/useServices'
import { queueHandlers } from '../../store/offlineQueue/handlers'
import { OfflineQueue } from '../../store/offlineQueue/OfflineQueue'
import { selectAccountId, selectSession } from '../../store/session'
import { showToast } from '../ui/Toast'

const getIsInForeground = () => focusManager.isFocused()

function createSessionScope({ store, services, token }) {
  const clients = createSessionClients({
    serverUrl: services.serverUrl,
    token,
    dispatch: store.dispatch,
  })
  const offlineQueue = new OfflineQueue({
    store,
    handlers: queueHandlers,
    context: { ...clients, services },
    onDiscardRejected: (error) => showToast(translateError(error), { tone: 'error' }),
    onRateLimit: (error) => showToast(translateDeferral(error)),
  })
  return { ...clients, offlineQueue, requestedToggleValues: new Map() }
}

/** Restores and saves the account's cache, and removes it when the account's session ends. */
function useCacheRestoration(queryClient, accountId) {
  const store = useStore()
  const [restoredClient, setRestoredClient] = useState(null)

  useEffect(() => {
    if (!accountId) return undefined
    const cache = createPersistedCache(queryClient, accountId)
    const stopSaving = cache.startSaving()
    cache.restore().then(() => setRestoredClient(queryClient))
    return () => {
      stopSaving()
      if (selectAccountId(store.getState()) !== accountId) {
        cache.remove()
        queryClient.clear()
      }
    }
  }, [store, queryClient, accountId])

  return { isRestoring: accountId !== null && restoredClient !== queryClient }
}

function useSocketConnection(socket, isEnabled) {
  const isOnline = useIsOnline()
  const isInForeground = useSyncExternalStore(focusManager.subscribe, getIsInForeground)

  useEffect(() => {
    if (!isEnabled || !isOnline || !isInForeground) return undefined
    socket.connect()
    return socket.disconnect
  }, [socket, isEnabled, isOnline, isInForeground])
}

/**
 * Provides the API client, socket, query cache and offline queue of the current session, and
 * replaces them when the session changes. The router stays mounted across that change; the route
 * guards unmount the screens that hold the previous session's queries.
 *
 * @param {{ children: React.ReactNode }} props
 */
export function SessionProvider({ children }) {
  const store = useStore()
  const services = useServices()
  const { token, accountId, isSuspended } = useSelector(selectSession)
  const scope = useMemo(
    () => createSessionScope({ store, services, token }),
    [store, services, token],
  )
  const { isRestoring } = useCacheRestoration(scope.queryClient, accountId)
  const isActive = token !== null && !isRestoring && !isSuspended

  useSocketConnection(scope.socket, isActive)
  useEffect(() => (isActive ? scope.offlineQueue.start() : undefined), [scope, isActive])

  return (
    <SessionClientsContext value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        <IsRestoringProvider value={isRestoring}>{children}</IsRestoringProvider>
      </QueryClientProvider>
    </SessionClientsContext>
  )
}
