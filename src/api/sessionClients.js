import { handleSessionError } from '../store/session'
import { createApiClient } from './client'
import { probeServer } from './connectivity'
import { createQueryClient } from './queryClient'
import { createSocketClient } from './socket'

/**
 * Creates the HTTP, socket and query clients of one session; `token` is null when signed out.
 * They keep their token for life, so late work of one account never runs as another.
 */
export function createSessionClients({ serverUrl, token, dispatch }) {
  function onError(error) {
    if (error.isSessionError) dispatch(handleSessionError({ token, error }))
    else if (['offline', 'timeout', 'server_error'].includes(error.code)) probeServer()
  }

  return {
    api: createApiClient({ serverUrl, token, onError }),
    socket: createSocketClient({ serverUrl, token, onError }),
    queryClient: createQueryClient(),
  }
}
