import { useEffect, useRef } from 'react'

import { spacing } from '../../constants/theme'

/**
 * Returns the ref for the queue's list. When a card collapses whose top had scrolled out of view,
 * the list scrolls back to it, so that the next card starts on screen and none is skipped.
 */
export function useQueuePosition(items) {
  const listRef = useRef(null)
  const resolvedIdsRef = useRef(new Set())

  useEffect(() => {
    const index = items.findIndex(
      ({ id, resolution }) => resolution && !resolvedIdsRef.current.has(id),
    )
    resolvedIdsRef.current = new Set(items.filter((item) => item.resolution).map(({ id }) => id))
    if (index >= 0 && index <= listRef.current.getFirstVisibleIndex()) {
      listRef.current.scrollToIndex({ index, viewOffset: -spacing.md })
    }
  }, [items])

  return listRef
}
