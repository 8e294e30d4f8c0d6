import { useEffect, useRef } from 'react'

/**
 * Scrolls a list to the row whose id is `rowId`, once, as soon as `rows` has it.
 *
 * @param {import('react').RefObject<object>} listRef
 * @param {{ id: string }[]} rows
 * @param {string | null} rowId
 */
export function useScrollToRow(listRef, rows, rowId) {
  const scrolledRowIdRef = useRef(null)
  const index = rows.findIndex(({ id }) => id === rowId)

  useEffect(() => {
    if (index === -1 || scrolledRowIdRef.current === rowId) return
    scrolledRowIdRef.current = rowId
    listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: true })
  }, [listRef, index, rowId])
}
