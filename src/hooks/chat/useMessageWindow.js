import { useQuery, useQueryClient } from '@tanstack/react-query'
import omit from 'lodash/omit'

import { createLatestMessagesOptions, MESSAGE_PAGE_SIZE } from '../../api/chatCache'
import { chatKeys } from '../../api/queryKeys/chat'
import { countHiddenMembers } from '../../lib/chat/conversations'
import { applyMessages, createWindow, extendWindow } from '../../lib/chat/messageWindow'
import { useApi } from '../api/useApi'
import { useApiMutation } from '../api/useApiMutation'

const getEdgeSequence = (window, direction) =>
  window.messages.at(direction === 'older' ? 0 : -1)?.sequence

/**
 * The messages that a chat shows. Two windows are cached. `latest` holds the newest page, and is
 * persisted for offline use. `history` replaces it on screen once the user pages up or jumps to a
 * quote, and lasts only while the chat is open.
 *
 * @param {import('../../api/generated/types').ConversationDetail} conversation
 */
export function useMessageWindow(conversation) {
  const { id } = conversation
  const api = useApi()
  const queryClient = useQueryClient()
  // A block changes what every loaded message shows, so it starts a new history.
  const historyKey = chatKeys.history(id, countHiddenMembers(conversation))
  const getHistory = () => queryClient.getQueryData(historyKey)
  const requestPage = (position) => api.listMessages({ id, limit: MESSAGE_PAGE_SIZE, ...position })

  const latestQuery = useQuery(createLatestMessagesOptions(api, id))

  const historyQuery = useQuery({
    queryKey: historyKey,
    // Runs after a reconnection, to catch up on new messages, deletions and reactions.
    async queryFn() {
      const afterVersion = getHistory()?.version
      if (afterVersion === undefined) return null
      const { data: changes } = await api.listMessageChanges({ id, afterVersion })
      const history = getHistory()
      if (!history || !changes.isComplete) return null
      return { ...applyMessages(history, changes.items), version: changes.version }
    },
    initialData: null,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
    meta: { persist: false },
  })
  const window = historyQuery.data ?? latestQuery.data

  const pageOptions = {
    request: (_api, { direction, sequence }) =>
      requestPage(direction === 'older' ? { before: sequence } : { after: sequence }),
    showsErrorToast: false,
    onSuccess(page, { direction, sequence }) {
      const history = getHistory()
      // A jump during the request leaves a window that the page does not adjoin.
      if (!history || getEdgeSequence(history, direction) !== sequence) return
      const extended = extendWindow(history, page, direction)
      queryClient.setQueryData(historyKey, extended)
      // The window ignored the messages that arrived while its last page was in flight.
      if (history.hasNewer && !extended.hasNewer) {
        queryClient.invalidateQueries({ queryKey: historyKey })
      }
    },
  }
  const pageMutations = { older: useApiMutation(pageOptions), newer: useApiMutation(pageOptions) }

  const jumpMutation = useApiMutation({
    request: (_api, sequence) => requestPage({ around: sequence }),
    onSuccess(page, anchorSequence) {
      queryClient.setQueryData(historyKey, createWindow(page, { anchorSequence }))
    },
  })

  /** @param {'older' | 'newer'} direction */
  function loadPage(direction) {
    const hasMore = direction === 'older' ? window.hasOlder : window.hasNewer
    if (!hasMore || pageMutations[direction].isPending) return
    if (!getHistory()) {
      queryClient.setQueryData(historyKey, omit(window, 'maxLength'))
      // A cached `latest` may be behind the server.
      queryClient.invalidateQueries({ queryKey: historyKey })
    }
    pageMutations[direction].mutate({ direction, sequence: getEdgeSequence(window, direction) })
  }

  return {
    /** For the loading and error states. */
    query: latestQuery,
    /** @type {import('../../lib/chat/messageWindow').MessageWindow | undefined} */
    window,
    loadPage,
    hasPageFailed: (direction) => pageMutations[direction].isError,
    loadAround: jumpMutation.mutate,
    discardHistory: () => queryClient.setQueryData(historyKey, null),
  }
}
