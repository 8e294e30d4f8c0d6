import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { invalidateConversations } from '../../api/chatCache'
import { accountKeys } from '../../api/queryKeys/account'
import { useApiMutation } from '../../hooks/api/useApiMutation'
import { useAccount } from '../../hooks/session/useAccount'
import { SwitchRow } from '../ui/SwitchRow'

/** The settings row that shows or hides the viewer's presence, and with it everyone else's. */
export function PresenceSwitch() {
  const { t } = useTranslation('chat')
  const queryClient = useQueryClient()
  const { data: account } = useAccount()
  const mutation = useApiMutation({
    request: (api, showOnline) => api.updateAccount(null, { showOnline }),
    scope: { id: 'showOnline' },
    onSuccess(updatedAccount) {
      queryClient.setQueryData(accountKeys.detail(), updatedAccount)
      invalidateConversations(queryClient)
    },
  })

  return (
    <SwitchRow
      icon="radio-button-on-outline"
      title={t('presence.title')}
      subtitle={t('presence.description')}
      value={mutation.isPending ? mutation.variables : Boolean(account?.showOnline)}
      disabled={!account}
      onValueChange={(showOnline) => mutation.mutate(showOnline)}
    />
  )
}
