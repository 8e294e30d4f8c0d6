import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { accountKeys } from '../../api/queryKeys/account'
import { requestConfirmation } from '../../components/ui/SheetHost'
import { showToast } from '../../components/ui/Toast'
import { useApiMutation } from '../api/useApiMutation'
import { useApiQuery } from '../api/useApiQuery'

/** `sessionCount` is the number of other signed-in devices, or undefined while it is unknown. */
export function useOtherSessions() {
  const { t } = useTranslation('accounts')
  const queryClient = useQueryClient()

  const query = useApiQuery({
    queryKey: accountKeys.otherSessions(),
    request: (api) => api.getOtherSessions(),
    staleTime: 0,
    meta: { persist: false },
  })
  const mutation = useApiMutation({
    request: (api) => api.revokeOtherSessions(),
    onSuccess() {
      queryClient.setQueryData(accountKeys.otherSessions(), { count: 0 })
      showToast(t('devices.done'))
    },
  })

  async function requestRevocation() {
    const isConfirmed = await requestConfirmation({
      title: t('devices.confirmTitle'),
      message: t('devices.confirmMessage'),
      confirmLabel: t('devices.confirm'),
    })
    if (isConfirmed) mutation.mutate()
  }

  return { sessionCount: query.data?.count, requestRevocation, isRevoking: mutation.isPending }
}
