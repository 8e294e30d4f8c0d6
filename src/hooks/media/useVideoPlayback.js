import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useId, useState, useSyncExternalStore } from 'react'
import { Dimensions } from 'react-native'

import { createExternalStore } from '../../lib/createExternalStore'

const VISIBILITY_CHECK_INTERVAL_MS = 300

// The id of the one player that holds a native decoder.
const activePlayerStore = createExternalStore(null)

/** Calls `onHidden` when the centre of the view leaves the window. */
function watchVisibility(viewRef, onHidden) {
  const interval = setInterval(() => {
    viewRef.current?.measureInWindow((_x, y, _width, height) => {
      const centerY = y + height / 2
      if (!(centerY > 0 && centerY < Dimensions.get('window').height)) onHidden()
    })
  }, VISIBILITY_CHECK_INTERVAL_MS)
  return () => clearInterval(interval)
}

/**
 * The state and commands of one video player. Starting a player stops every other, and a player
 * pauses when its view scrolls out of the window or its screen loses focus.
 *
 * @param {{ durationSec: number, viewRef: import('react').RefObject }} options
 */
export function useVideoPlayback({ durationSec, viewRef }) {
  const playerId = useId()
  const isActive = useSyncExternalStore(
    activePlayerStore.subscribe,
    () => activePlayerStore.getState() === playerId,
  )
  const [isPlayRequested, setIsPlayRequested] = useState(false)
  const [isMuted, setIsMuted] = useState(false)
  const [positionSec, setPositionSec] = useState(0)
  // An object, so that seeking twice to the same position is two requests.
  const [seekRequest, setSeekRequest] = useState({ positionSec: 0 })
  const [status, setStatus] = useState('idle')

  const isPlaying = isActive && isPlayRequested
  const hasEnded = positionSec >= durationSec
  const pause = useCallback(() => setIsPlayRequested(false), [])

  function seek(targetSec) {
    activePlayerStore.setState(playerId)
    setIsPlayRequested(isPlaying)
    setPositionSec(targetSec)
    setSeekRequest({ positionSec: targetSec })
  }

  function play() {
    if (hasEnded || !isActive) seek(hasEnded ? 0 : positionSec)
    setIsPlayRequested(true)
  }

  function handleEnd() {
    pause()
    setPositionSec(durationSec)
  }

  function handleStatusChange(nextStatus) {
    setStatus(nextStatus)
    // Releasing the failed player makes the next `play` load the video again.
    if (nextStatus === 'error' && isActive) activePlayerStore.setState(null)
  }

  useFocusEffect(useCallback(() => pause, [pause]))
  useEffect(
    () => (isPlaying ? watchVisibility(viewRef, pause) : undefined),
    [isPlaying, viewRef, pause],
  )

  return {
    isActive,
    isPlaying,
    isMuted,
    isBuffering: isPlaying && status !== 'readyToPlay',
    hasFailed: !isActive && status === 'error',
    hasEnded,
    positionSec,
    seekRequest,
    pause,
    seek,
    togglePlayback: isPlaying ? pause : play,
    toggleMuted: () => setIsMuted(!isMuted),
    handleEnd,
    handleStatusChange,
    // A paused player keeps reporting its last position, which can precede a pending seek.
    handleTimeUpdate: (currentSec) => isPlaying && setPositionSec(currentSec),
  }
}
