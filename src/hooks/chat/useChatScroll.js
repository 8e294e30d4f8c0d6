import { useCallback, useRef, useState } from 'react'

const END_THRESHOLD = 80

/**
 * Keeps a chat at its end while rows grow, messages arrive or the keyboard opens, until the user
 * scrolls up.
 *
 * @param {object} options
 * @param {boolean} options.hasNewer The list ends before the newest message, so it never follows.
 * @param {boolean} options.startsAtEnd
 */
export function useChatScroll({ hasNewer, startsAtEnd }) {
  const listRef = useRef(null)
  const isFollowingRef = useRef(startsAtEnd)
  const lastOffsetRef = useRef(0)
  const [isFollowing, setIsFollowing] = useState(startsAtEnd)

  const setFollowing = useCallback((value) => {
    isFollowingRef.current = value
    setIsFollowing(value)
  }, [])

  const scrollToEnd = useCallback(() => {
    setFollowing(true)
    listRef.current?.scrollToEnd({ animated: false })
  }, [setFollowing])

  const scrollToRow = useCallback((index, { animated }) => {
    listRef.current?.scrollToIndex({ index, animated, viewPosition: 0.5 })
  }, [])

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y
    // Growing content also moves the end away, but never lowers the offset.
    const isScrollingUp = contentOffset.y < lastOffsetRef.current
    lastOffsetRef.current = contentOffset.y
    if (distanceToEnd <= END_THRESHOLD) setFollowing(!hasNewer)
    else if (isScrollingUp) setFollowing(false)
  }

  function followEnd() {
    if (isFollowingRef.current) listRef.current?.scrollToEnd({ animated: false })
  }

  return {
    isFollowing,
    scrollToEnd,
    scrollToRow,
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      onContentSizeChange: followEnd,
      onLayout: followEnd,
    },
  }
}
