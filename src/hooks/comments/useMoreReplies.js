import { useQueryClient } from '@tanstack/react-query'

import { addExtraComments } from '../../api/commentCache'
import { useApiMutation } from '../api/useApiMutation'

/** A mutation that loads the replies of `{ thread, cursor }` into the open comment list. */
export function useMoreReplies() {
  const queryClient = useQueryClient()
  return useApiMutation({
    request: (api, { thread, cursor }) => api.listReplies({ id: thread.id, cursor }),
    onSuccess: ({ items, nextCursor }, { thread }) =>
      addExtraComments(queryClient, thread.dilemmaId, items, { [thread.id]: nextCursor }),
  })
}
