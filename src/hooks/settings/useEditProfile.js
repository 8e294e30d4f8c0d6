import { useQueryClient } from '@tanstack/react-query'

import { updateCachedEntity } from '../../api/entityCache'
import { accountKeys } from '../../api/queryKeys/account'
import { uploadMedia } from '../../api/uploadMedia'
import { useApiForm } from '../forms/useApiForm'
import { useServices } from '../useServices'

/**
 * The profile form. Its `avatar` is `'unchanged'`, `'removed'` or a picked LocalMedia, which is
 * uploaded on saving.
 *
 * @param {import('../../api/generated/types').Account} account
 * @param {() => void} onSaved
 */
export function useEditProfile(account, onSaved) {
  const services = useServices()
  const queryClient = useQueryClient()

  async function getAvatarChange(api, avatar) {
    if (avatar === 'unchanged') return {}
    if (avatar === 'removed') return { avatarMediaId: null }
    return { avatarMediaId: (await uploadMedia({ api, services, media: avatar })).id }
  }

  return useApiForm({
    schemaName: 'AccountUpdate',
    defaultValues: {
      displayName: account.displayName,
      bio: account.bio,
      gender: account.gender,
      avatar: 'unchanged',
    },
    validate: ({ displayName }) => ({ displayName: !displayName.trim() && { code: 'missing' } }),
    request: async (api, { avatar, ...fields }) =>
      api.updateAccount(null, { ...fields, ...(await getAvatarChange(api, avatar)) }),
    onSuccess(updatedAccount) {
      const { id, displayName, bio, avatarUrl } = updatedAccount
      updateCachedEntity(queryClient, id, { displayName, bio, avatarUrl })
      queryClient.setQueryData(accountKeys.detail(), updatedAccount)
      onSaved()
    },
  })
}
