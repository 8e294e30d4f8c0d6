import { useQueryClient } from '@tanstack/react-query'

import { updateCachedEntity } from '../../api/entityCache'
import { useApiMutation } from '../api/useApiMutation'

/**
 * A switch moves at once, and moves back if saving fails.
 *
 * @param {import('../../api/generated/types').Account} account
 */
export function useNotificationSwitches(account) {
  const queryClient = useQueryClient()
  const { mutate, isPending, variables } = useApiMutation({
    // Requests in one scope are sent in order, so that the last change wins.
    scope: { id: 'mutedNotificationKinds' },
    request: (api, mutedNotificationKinds) => api.updateAccount(null, { mutedNotificationKinds }),
    onSuccess: ({ mutedNotificationKinds }) =>
      updateCachedEntity(queryClient, account.id, (user) =>
        user.mutedNotificationKinds ? { ...user, mutedNotificationKinds } : user,
      ),
  })
  const mutedKinds = isPending ? variables : account.mutedNotificationKinds

  return {
    isEnabled: (kind) => !mutedKinds.includes(kind),
    setEnabled(kind, isEnabled) {
      const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind)
      mutate(isEnabled ? otherKinds : [...otherKinds, kind])
    },
  }
}
