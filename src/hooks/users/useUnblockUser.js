import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { removeCachedEntities } from '../../api/entityCache'
import { requestConfirmation } from '../../components/ui/SheetHost'
import { showToast } from '../../components/ui/Toast'
import { useApiMutation } from '../api/useApiMutation'

/** Returns `requestUnblock({ handle })`, which asks for confirmation first. */
export function useUnblockUser() {
  const { t } = useTranslation('users')
  const queryClient = useQueryClient()
  const { mutate } = useApiMutation({
    request: (api, handle) => api.unblockUser({ handle }),
    onSuccess({ id, handle }) {
      removeCachedEntities(queryClient, (entity) => entity.id === id)
      queryClient.invalidateQueries()
      showToast(t('unblock.done', { handle }))
    },
  })

  return async function requestUnblock({ handle }) {
    const isConfirmed = await requestConfirmation({
      title: t('unblock.title', { handle }),
      message: t('unblock.message'),
      confirmLabel: t('unblock.confirm'),
      destructive: false,
    })
    if (isConfirmed) mutate(handle)
  }
}
