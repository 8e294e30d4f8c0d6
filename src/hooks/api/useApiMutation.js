import { onlineManager, useMutation } from '@tanstack/react-query'

import { probeServer } from '../../api/connectivity'
import { ApiError } from '../../api/errors'
import { translateError } from '../../api/translateError'
import { showToast } from '../../components/ui/Toast'
import { useApi } from './useApi'

/**
 * `useMutation` for an action that needs the network. `request(api, variables)` makes the call, and
 * `data` is the response body. While offline it fails at once with the code `offline`.
 * A failure shows a toast, unless `showsErrorToast` is false.
 */
export function useApiMutation({ request, showsErrorToast = true, onError, ...options }) {
  const api = useApi()
  return useMutation({
    ...options,
    async mutationFn(variables) {
      if (!onlineManager.isOnline()) {
        probeServer()
        throw new ApiError({ code: 'offline' })
      }
      return (await request(api, variables))?.data
    },
    onError(error, ...rest) {
      if (showsErrorToast && !error.isSessionError) {
        showToast(translateError(error), { tone: 'error' })
      }
      return onError?.(error, ...rest)
    },
  })
}
