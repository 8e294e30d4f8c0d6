import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { removeCachedEntities } from '../../api/entityCache'
import { dilemmaKeys } from '../../api/queryKeys/dilemmas'
import { requestConfirmation } from '../../components/ui/SheetHost'
import { showToast } from '../../components/ui/Toast'
import { useApiMutation } from '../api/useApiMutation'

/**
 * Returns `deleteDilemma(dilemma)`, which asks for confirmation first.
 *
 * @param {() => void} [onDeleted]
 */
export function useDeleteDilemma(onDeleted) {
  const { t } = useTranslation('dilemmas')
  const queryClient = useQueryClient()
  const { mutate } = useApiMutation({
    request: (api, id) => api.deleteDilemma({ id }),
    onSuccess(_response, id) {
      onDeleted?.()
      removeCachedEntities(queryClient, (entity) => entity.id === id)
      queryClient.removeQueries({ queryKey: dilemmaKeys.detail(id) })
      // Other responses embed the dilemma too, such as chat messages and notifications.
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== dilemmaKeys.all[0],
        refetchType: 'none',
      })
      showToast(t('delete.done'))
    },
  })

  return async function deleteDilemma(dilemma) {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
    })
    if (isConfirmed) mutate(dilemma.id)
  }
}
