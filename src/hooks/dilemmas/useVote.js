import { useOfflineQueue } from '../offlineQueue/useOfflineQueue'
import { useQueuedItems } from '../offlineQueue/useQueuedItems'
import { useServices } from '../useServices'

/**
 * @param {string} dilemmaId
 * @param {string} [shareId] - The share link that the viewer came through.
 * @returns {{ pendingOptionId?: string, castVote: (optionId: string) => void }}
 */
export function useVote(dilemmaId, shareId) {
  const { haptics } = useServices()
  const { enqueue } = useOfflineQueue()
  const [pendingVote] = useQueuedItems('vote', dilemmaId)

  function castVote(optionId) {
    haptics.playImpact()
    enqueue('vote', { dilemmaId, optionId, shareId })
  }

  return { pendingOptionId: pendingVote?.payload.optionId, castVote }
}
