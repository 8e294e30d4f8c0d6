import { useQueryClient } from '@tanstack/react-query'

import { storeConversation } from '../../api/chatCache'
import { useApiMutation } from '../api/useApiMutation'

/** A mutation whose variables are `{ memberIds, name? }`. One member opens a direct conversation. */
export function useStartConversation() {
  const queryClient = useQueryClient()
  return useApiMutation({
    request: (api, body) => api.createConversation(null, body),
    onSuccess: (conversation) => storeConversation(queryClient, conversation),
  })
}
