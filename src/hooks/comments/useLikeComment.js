import { useOptimisticToggle } from '../api/useOptimisticToggle'
import { useServices } from '../useServices'

/** Returns `toggleLike(comment)`. */
export function useLikeComment() {
  const { haptics } = useServices()
  const toggle = useOptimisticToggle({
    field: 'isLiked',
    countField: 'likeCount',
    request: (api, { id }, isLiked) =>
      isLiked ? api.likeComment({ id }) : api.unlikeComment({ id }),
  })

  return function toggleLike(comment) {
    haptics.playSelection()
    toggle(comment)
  }
}
