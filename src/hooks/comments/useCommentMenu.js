import { useQueryClient } from '@tanstack/react-query'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { removeDeletedComment } from '../../api/commentCache'
import { requestConfirmation, showActionMenu } from '../../components/ui/SheetHost'
import { showToast } from '../../components/ui/Toast'
import { useApi } from '../api/useApi'
import { useApiMutation } from '../api/useApiMutation'
import { useSession } from '../session/useSession'
import { useBlockUser } from '../users/useBlockUser'
import { copyCommentText } from './copyCommentText'

/** Returns `openMenu(comment)`, which offers Copy, and Delete or Report and Block. */
export function useCommentMenu() {
  const { t } = useTranslation('comments')
  const router = useRouter()
  const api = useApi()
  const queryClient = useQueryClient()
  const { accountId } = useSession()
  const { requestBlock } = useBlockUser()
  const deletion = useApiMutation({
    request: (client, comment) => client.deleteComment({ id: comment.id }),
    onSuccess(_response, comment) {
      removeDeletedComment({ api, queryClient }, comment)
      showToast(t('delete.done'))
    },
  })

  async function requestDeletion(comment) {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
    })
    if (isConfirmed) deletion.mutate(comment)
  }

  return function openMenu(comment) {
    const { handle } = comment.author
    const isOwn = comment.author.id === accountId
    const reportParams = { targetKind: 'comment', targetId: comment.id, handle }
    showActionMenu({
      actions: [
        { label: t('copy'), icon: 'copy-outline', onPress: () => copyCommentText(comment.text) },
        isOwn && {
          label: t('common:delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => requestDeletion(comment),
        },
        !isOwn && {
          label: t('common:report'),
          icon: 'flag-outline',
          destructive: true,
          onPress: () => router.push({ pathname: '/report', params: reportParams }),
        },
        !isOwn && {
          label: t('users:block.action', { handle }),
          icon: 'ban-outline',
          destructive: true,
          onPress: () => requestBlock({ handle }),
        },
      ],
    })
  }
}
