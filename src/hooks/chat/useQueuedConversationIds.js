import { shallowEqual, useSelector } from 'react-redux'

import { selectQueuedItems } from '../../store/offlineQueue/slice'

/** The conversation id of each message in the offline queue. */
export function useQueuedConversationIds() {
  return useSelector(
    (state) =>
      selectQueuedItems(state)
        .filter(({ kind }) => kind === 'message')
        .map(({ laneId }) => laneId),
    shallowEqual,
  )
}
