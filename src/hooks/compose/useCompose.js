import { useRouter } from 'expo-router'
import { useCallback, useEffect } from 'react'
import { Keyboard } from 'react-native'

import { EMPTY_DRAFT, isDraftBlank } from '../../lib/compose/draft'
import { commitTagInput } from '../../lib/compose/tags'
import { useDraft } from '../useDraft'
import { useServices } from '../useServices'
import { useDraftUploader } from './useDraftUploader'
import { usePostDilemma } from './usePostDilemma'

/** The persistent draft of the Compose screen, with its uploads and its submission. */
export function useCompose({ initialTag }) {
  const router = useRouter()
  const { haptics, localFiles } = useServices()
  const [storedDraft, setDraft, clearDraft] = useDraft('compose', EMPTY_DRAFT)
  const uploader = useDraftUploader(storedDraft.media, setDraft)

  useEffect(() => {
    if (initialTag)
      setDraft((draft) =>
        isDraftBlank(draft) ? commitTagInput({ ...draft, tagInput: initialTag }) : draft,
      )
  }, [initialTag, setDraft])

  function discardDraft({ media }) {
    clearDraft()
    media.forEach(({ key }) => localFiles.remove(key))
  }

  const mutation = usePostDilemma({ uploader, setDraft, discardDraft })
  const { reset: resetMutation } = mutation
  const isPosting = mutation.isPending || mutation.isSuccess

  // An edit dismisses the error of the previous attempt.
  const editDraft = useCallback(
    (update) => {
      resetMutation()
      setDraft(update)
    },
    [resetMutation, setDraft],
  )

  function post() {
    Keyboard.dismiss()
    // Unlike the mutation's own callback, this one does not run if the user has left the screen.
    mutation.mutate(storedDraft, {
      onSuccess(dilemma) {
        haptics.playSuccess()
        router.replace(`/dilemmas/${dilemma.id}`)
      },
    })
  }

  return {
    // The stored draft is already empty while the screen animates out after a post.
    draft: isPosting ? mutation.variables : storedDraft,
    editDraft,
    discardDraft() {
      resetMutation()
      discardDraft(storedDraft)
    },
    uploader,
    post,
    isPosting,
    postError: mutation.error,
  }
}
