import { useQueryClient } from '@tanstack/react-query'

import { addPostedComment } from '../../api/commentCache'
import { useApi } from '../api/useApi'
import { useApiMutation } from '../api/useApiMutation'
import { useSocketEvent } from '../socket/useSocketEvent'

const KINDS_WITH_NEW_COMMENT = ['comment', 'mention']

/** Adds each comment that the viewer is notified of to the open list of `dilemmaId`. */
export function useIncomingComments(dilemmaId) {
  const clients = { api: useApi(), queryClient: useQueryClient() }
  const { mutate: loadComment } = useApiMutation({
    request: (api, id) => api.getComment({ id }),
    onSuccess: ({ comment }) => addPostedComment(clients, comment),
    // After a failure the comment appears with the next refresh.
    showsErrorToast: false,
  })

  useSocketEvent('notification:new', (notification) => {
    if (
      notification.dilemmaId === dilemmaId &&
      KINDS_WITH_NEW_COMMENT.includes(notification.kind)
    ) {
      loadComment(notification.commentId)
    }
  })
}
