import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { accountKeys } from '../../api/queryKeys/account'
import { showToast } from '../../components/ui/Toast'
import { useApiForm } from '../forms/useApiForm'
import { useGoBack } from '../useGoBack'

export function useChangePasswordForm() {
  const { t } = useTranslation('accounts')
  const queryClient = useQueryClient()
  const goBack = useGoBack()

  return useApiForm({
    schemaName: 'PasswordChangeRequest',
    defaultValues: { currentPassword: '', newPassword: '' },
    request: (api, values) => api.changePassword(null, values),
    onSuccess() {
      queryClient.setQueryData(accountKeys.otherSessions(), { count: 0 })
      showToast(t('password.done'))
      goBack()
    },
  })
}
