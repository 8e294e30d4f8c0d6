import { useRef, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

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
  const isMotionReduced = useReducedMotion()
  const listRef = useRef(null)
  const isFollowingRef = useRef(startsAtEnd)
  const lastOffsetRef = useRef(0)
  const [isFollowing, setIsFollowing] = useState(startsAtEnd)

  function setFollowing(value) {
    isFollowingRef.current = value
    setIsFollowing(value)
  }

  function scrollToEnd() {
    setFollowing(true)
    followEnd()
  }

  function scrollToRow(index) {
    listRef.current?.scrollToIndex({ index, animated: !isMotionReduced, viewPosition: 0.5 })
  }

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
