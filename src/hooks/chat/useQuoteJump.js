import { useCallback, useEffect, useRef, useState } from 'react'

const HIGHLIGHT_DURATION_MS = 2000

/**
 * `jumpToMessage` loads a quoted message if necessary, and then sets `jumpTarget` to `{ id }` for
 * as long as the message is highlighted.
 *
 * @param {ReturnType<typeof import('./useMessageWindow').useMessageWindow>} messageWindow
 */
export function useQuoteJump({ window, loadAround }) {
  const [jumpTarget, setJumpTarget] = useState(null)
  // Read through a ref, so that a new message does not change the callback that every row holds.
  const windowRef = useRef(window)
  useEffect(() => {
    windowRef.current = window
  })

  useEffect(() => {
    if (!jumpTarget) return undefined
    const timer = setTimeout(() => setJumpTarget(null), HIGHLIGHT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [jumpTarget])

  const jumpToMessage = useCallback(
    ({ id, sequence }) => {
      const showTarget = () => setJumpTarget({ id })
      if (windowRef.current.messages.some((message) => message.id === id)) showTarget()
      else loadAround(sequence, { onSuccess: showTarget })
    },
    [loadAround],
  )

  return { jumpTarget, jumpToMessage }
}
