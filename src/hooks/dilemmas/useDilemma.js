import { useQuery, useQueryClient } from '@tanstack/react-query'

import { createDilemmaQueryOptions } from '../../api/dilemmaCache'
import { useApi } from '../api/useApi'

/**
 * @param {string} id
 * @param {object} [options] - Further options for `useQuery`.
 */
export function useDilemma(id, options) {
  const api = useApi()
  const queryClient = useQueryClient()
  return useQuery({
    ...createDilemmaQueryOptions({ api, queryClient }, id),
    ...options,
  })
}
