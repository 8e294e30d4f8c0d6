import { useTranslation } from 'react-i18next'

import { requestConfirmation } from '../../components/ui/SheetHost'
import { showToast } from '../../components/ui/Toast'
import { useApiMutation } from '../api/useApiMutation'
import { useSession } from '../session/useSession'

const DELETION_TIMEOUT_MS = 60_000

/** `requestDeletion` asks for confirmation, deletes the account and erases it from this device. */
export function useDeleteAccount() {
  const { t } = useTranslation('accounts')
  const { endSession } = useSession()

  const mutation = useApiMutation({
    request: (api) => api.deleteAccount(null, null, { timeout: DELETION_TIMEOUT_MS }),
    async onSuccess() {
      await endSession()
      showToast(t('deletion.done'))
    },
  })

  async function requestDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      cancelLabel: t('deletion.keep'),
    })
    if (isConfirmed) mutation.mutate()
  }

  return { requestDeletion, isDeleting: mutation.isPending }
}
