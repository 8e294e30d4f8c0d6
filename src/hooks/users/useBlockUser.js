import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { removeBlockedUser } from '../../api/blockCache'
import { requestConfirmation } from '../../components/ui/SheetHost'
import { showToast } from '../../components/ui/Toast'
import { useApiMutation } from '../api/useApiMutation'
import { useRecentSearches } from '../search/useRecentSearches'

/**
 * `blockUser({ handle })` blocks the user and removes them from every cached screen.
 * `requestBlock({ handle })` asks for confirmation first.
 *
 * @param {{ onBlocked?: () => void }} [options] - `onBlocked` runs before the cache changes.
 */
export function useBlockUser({ onBlocked } = {}) {
  const { t } = useTranslation('users')
  const queryClient = useQueryClient()
  const { removeSearch } = useRecentSearches()
  const { mutate } = useApiMutation({
    request: (api, handle) => api.blockUser({ handle }),
    onSuccess({ id, handle }) {
      onBlocked?.()
      removeBlockedUser(queryClient, id)
      removeSearch(`@${handle}`)
      showToast(t('block.done', { handle }))
    },
  })

  async function requestBlock({ handle }) {
    const isConfirmed = await requestConfirmation({
      title: t('block.title', { handle }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
    })
    if (isConfirmed) mutate(handle)
  }

  return { blockUser: ({ handle }) => mutate(handle), requestBlock }
}
