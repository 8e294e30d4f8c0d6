import { useQueryClient } from '@tanstack/react-query'

import { dilemmaKeys } from '../../api/queryKeys/dilemmas'
import { useOptimisticToggle } from '../api/useOptimisticToggle'

/** Returns `toggleSaved(dilemma)`. */
export function useSaveDilemma() {
  const queryClient = useQueryClient()

  return useOptimisticToggle({
    field: 'isSaved',
    request: (api, { id }, isSaved) =>
      isSaved ? api.saveDilemma({ id }) : api.unsaveDilemma({ id }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: dilemmaKeys.saved() }),
  })
}
