import { useQueryClient } from '@tanstack/react-query'
import { useRouter } from 'expo-router'
import pickBy from 'lodash/pickBy'

import { dilemmaKeys } from '../../api/queryKeys/dilemmas'

/**
 * Returns `openDilemma(dilemma, { shareId?, section? })`. The screen starts from the given copy,
 * offline too.
 */
export function useOpenDilemma() {
  const queryClient = useQueryClient()
  const router = useRouter()

  return function openDilemma(dilemma, params) {
    queryClient.setQueryData(dilemmaKeys.detail(dilemma.id), dilemma)
    router.push({ pathname: `/dilemmas/${dilemma.id}`, params: pickBy(params) })
  }
}
