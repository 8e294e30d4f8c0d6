import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { updateCachedEntity } from '../../api/entityCache'
import { moderationKeys } from '../../api/queryKeys/moderation'
import { translateError } from '../../api/translateError'
import { showToast } from '../../components/ui/Toast'
import { flattenPages } from '../../lib/pages'
import { useApiMutation } from '../api/useApiMutation'

/** The `resolution` of an item that another moderator decided first. It cannot be undone here. */
const RESOLVED_ELSEWHERE = { action: null }

/** An action can change what any screen shows. Each refetches when it is next shown. */
function invalidateAffectedQueries(queryClient) {
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] !== 'moderation',
    refetchType: 'none',
  })
  queryClient.invalidateQueries({ queryKey: moderationKeys.queueCount() })
}

/**
 * Returns `{ request, onSuccess, onError }` for deciding the queue item `item`, in the form that
 * both `useApiMutation` and `useApiForm` take. The variables are `{ action, reason? }`.
 */
export function useDecisionOptions({ id, targetKind, targetId }) {
  const queryClient = useQueryClient()

  function resolveItem(resolution) {
    updateCachedEntity(queryClient, id, { resolution })
    invalidateAffectedQueries(queryClient)
  }

  return {
    request: (api, decision) =>
      api.applyModerationAction(null, { targetKind, targetId, ...decision }),
    onSuccess: resolveItem,
    onError(error) {
      if (error.code === 'already_resolved') resolveItem(RESOLVED_ELSEWHERE)
    },
  }
}

/** Returns the mutation that dismisses or hides `item`. */
export function useDecision(item) {
  const options = useDecisionOptions(item)

  return useApiMutation({
    ...options,
    showsErrorToast: false,
    onError(error) {
      options.onError(error)
      if (error.code !== 'already_resolved') showToast(translateError(error), { tone: 'error' })
    },
  })
}

/** Returns the mutation that undoes the log entry `entry` and reopens its queue item. */
export function useUndoAction(entry) {
  const queryClient = useQueryClient()

  return useApiMutation({
    request: (api) => api.undoModerationAction({ id: entry.id }),
    onSuccess(undoneEntry) {
      const item = flattenPages(queryClient.getQueryData(moderationKeys.queue())).find(
        ({ resolution }) => resolution?.id === entry.id,
      )
      if (item) updateCachedEntity(queryClient, item.id, { resolution: null })
      else queryClient.invalidateQueries({ queryKey: moderationKeys.queue() })
      updateCachedEntity(queryClient, entry.id, undoneEntry)
      invalidateAffectedQueries(queryClient)
    },
  })
}

/** Refetches, on leaving moderation, the mounted screens that its actions have invalidated. */
export function useRefetchAfterModeration() {
  const queryClient = useQueryClient()
  useEffect(
    () => () => {
      queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.isInvalidated })
    },
    [queryClient],
  )
}
