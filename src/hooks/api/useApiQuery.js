import { useQuery } from '@tanstack/react-query'

import { useApi } from './useApi'

/** `useQuery` for one API call. `request(api)` makes the call, and `data` is the response body. */
export function useApiQuery({ request, ...options }) {
  const api = useApi()
  return useQuery({ ...options, queryFn: async () => (await request(api)).data })
}
