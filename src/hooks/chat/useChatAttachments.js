import { useDraft } from '../useDraft'
import { useServices } from '../useServices'

/** @type {{ photos: import('../../lib/media/prepareMedia').LocalMedia[], dilemma: { id: string, text: string } | null }} */
const NO_ATTACHMENTS = { photos: [], dilemma: null }

/** The photos and dilemma that wait in a conversation's input bar. They persist like its text. */
export function useChatAttachments(conversationId) {
  const { localFiles } = useServices()
  const [attachments, setAttachments, clearAttachments] = useDraft(
    `chatAttachments:${conversationId}`,
    NO_ATTACHMENTS,
  )

  return {
    ...attachments,
    addPhotos(photos) {
      setAttachments((current) => ({ ...current, photos: [...current.photos, ...photos] }))
    },
    removePhoto({ key }) {
      setAttachments((current) => ({
        ...current,
        photos: current.photos.filter((photo) => photo.key !== key),
      }))
      localFiles.remove(key)
    },
    setDilemma(dilemma) {
      setAttachments((current) => ({
        ...current,
        dilemma: dilemma && { id: dilemma.id, text: dilemma.text },
      }))
    },
    /** Keeps the local files, which the queued messages now own. */
    clearAttachments,
  }
}
