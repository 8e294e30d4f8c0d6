import { useQueryClient } from '@tanstack/react-query'

import { dilemmaKeys } from '../../api/queryKeys/dilemmas'
import { userKeys } from '../../api/queryKeys/users'
import { useOptimisticToggle } from '../api/useOptimisticToggle'

/** Returns `toggleFollow(user)`, for a profile or a list item. */
export function useFollowUser() {
  const queryClient = useQueryClient()

  return useOptimisticToggle({
    field: 'isFollowing',
    countField: 'followerCount',
    request: (api, { handle }, isFollowing) =>
      isFollowing ? api.followUser({ handle }) : api.unfollowUser({ handle }),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: dilemmaKeys.feed('following') })
      queryClient.invalidateQueries({ queryKey: userKeys.profiles() })
      // An open list keeps its rows, so that a mistaken tap can be undone.
      queryClient.invalidateQueries({ queryKey: userKeys.lists(), refetchType: 'none' })
    },
  })
}
