import { useCallback } from 'react'

import { useServices } from './useServices'

/** Returns a function that resolves a server path such as `/media/…`; other values pass through. */
export function useMediaUrl() {
  const { serverUrl } = useServices()
  return useCallback((url) => (url?.startsWith('/') ? `${serverUrl}${url}` : url), [serverUrl])
}
