import { useQueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'

import { dilemmaKeys } from '../../api/queryKeys/dilemmas'
import { buildRequestBody } from '../../lib/compose/submission'
import { useApiMutation } from '../api/useApiMutation'

/**
 * The mutation that posts the draft passed to `mutate`, once its uploads have finished.
 *
 * @param {object} options
 * @param {ReturnType<typeof import('../../lib/compose/createUploader').createUploader>} options.uploader
 * @param {(update: Function) => void} options.setDraft
 * @param {(draft: object) => void} options.discardDraft
 */
export function usePostDilemma({ uploader, setDraft, discardDraft }) {
  const queryClient = useQueryClient()

  /** An unchanged draft keeps its key, so a retry cannot post twice. An edited one is a new post. */
  function assignIdempotencyKey(draft) {
    const mediaKeys = draft.media.map(({ key }) => key)
    const fingerprint = JSON.stringify(buildRequestBody(draft, mediaKeys))
    if (draft.lastAttempt?.fingerprint === fingerprint) return draft.lastAttempt.idempotencyKey

    const lastAttempt = { fingerprint, idempotencyKey: randomUUID() }
    setDraft((current) => ({ ...current, lastAttempt }))
    return lastAttempt.idempotencyKey
  }

  async function postDraft(api, draft) {
    const idempotencyKey = assignIdempotencyKey(draft)
    async function createDilemma(getMediaId) {
      const mediaIds = await Promise.all(draft.media.map(getMediaId))
      return api.createDilemma(null, { ...buildRequestBody(draft, mediaIds), idempotencyKey })
    }

    try {
      return await createDilemma(uploader.getMediaId)
    } catch (error) {
      // The server purges files that stay unattached for a day.
      if (error.code === 'media_not_found') return createDilemma(uploader.startUpload)
      throw error
    }
  }

  return useApiMutation({
    request: postDraft,
    showsErrorToast: false,
    onSuccess(dilemma, draft) {
      queryClient.invalidateQueries({ queryKey: dilemmaKeys.all })
      queryClient.setQueryData(dilemmaKeys.detail(dilemma.id), dilemma)
      discardDraft(draft)
    },
  })
}
