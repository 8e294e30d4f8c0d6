import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { removeDeletedComment } from '../../api/commentCache'
import { copyText } from '../../components/ui/copyText'
import { requestConfirmation, showActionMenu } from '../../components/ui/SheetHost'
import { showToast } from '../../components/ui/Toast'
import { useApi } from '../api/useApi'
import { useApiMutation } from '../api/useApiMutation'
import { useSafetyActions } from '../reports/useSafetyActions'
import { useSession } from '../session/useSession'

/** Returns `openMenu(comment)`, which offers Copy, and Delete or Report and Block. */
export function useCommentMenu() {
  const { t } = useTranslation('comments')
  const api = useApi()
  const queryClient = useQueryClient()
  const { accountId } = useSession()
  const createSafetyActions = useSafetyActions()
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
    const { id, author, text } = comment
    const copyAction = {
      label: t('common:copyText'),
      icon: 'copy-outline',
      onPress: () => copyText(text),
    }
    const deleteAction = {
      label: t('common:delete'),
      icon: 'trash-outline',
      destructive: true,
      onPress: () => requestDeletion(comment),
    }
    const otherActions =
      author.id === accountId
        ? [deleteAction]
        : createSafetyActions({ targetKind: 'comment', targetId: id, handle: author.handle })
    showActionMenu({ actions: [copyAction, ...otherActions] })
  }
}
