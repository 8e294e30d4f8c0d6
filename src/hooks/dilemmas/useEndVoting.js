import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { updateCachedDilemma } from '../../api/dilemmaCache'
import { requestConfirmation } from '../../components/ui/SheetHost'
import { showToast } from '../../components/ui/Toast'
import { useApiMutation } from '../api/useApiMutation'

/** Returns `endVoting(dilemma)`, which asks for confirmation first. */
export function useEndVoting() {
  const { t } = useTranslation('dilemmas')
  const queryClient = useQueryClient()
  const { mutate } = useApiMutation({
    request: (api, id) => api.closeDilemma({ id }),
    onSuccess(dilemma) {
      updateCachedDilemma(queryClient, dilemma)
      showToast(t('endVoting.done'))
    },
  })

  return async function endVoting(dilemma) {
    const isConfirmed = await requestConfirmation({
      title: t('endVoting.title'),
      message: t('endVoting.message'),
      confirmLabel: t('endVoting.confirm'),
    })
    if (isConfirmed) mutate(dilemma.id)
  }
}
