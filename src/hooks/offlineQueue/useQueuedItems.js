import { shallowEqual, useSelector } from 'react-redux'

import { selectQueuedItems } from '../../store/offlineQueue/slice'

/** @returns {import('../../store/offlineQueue/slice').QueueItem[]} One lane's items, oldest first. */
export function useQueuedItems(kind, laneId) {
  return useSelector(
    (state) =>
      selectQueuedItems(state).filter((item) => item.kind === kind && item.laneId === laneId),
    shallowEqual,
  )
}
