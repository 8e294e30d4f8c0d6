import { useEventListener } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useEffect, useEffectEvent, useRef } from 'react'
import { StyleSheet } from 'react-native'

const TIME_UPDATE_INTERVAL_SECONDS = 0.25
// For a moment after a seek, iOS can report a ready player that is not playing. It resumes by itself.
const SEEK_SETTLE_MS = 1000

/** expo-video's player is a native object that is controlled by assigning to its properties. */
const configurePlayer = (player, properties) => Object.assign(player, properties)

/**
 * Holds a native player and keeps it equal to `playback`.
 *
 * @param {object} props
 * @param {{ uri: string, headers?: object }} props.source
 * @param {ReturnType<typeof import('../../hooks/media/useVideoPlayback').useVideoPlayback>} props.playback
 */
export function VideoSurface({ source, playback }) {
  const { isPlaying, isMuted, seekRequest } = playback
  const seekTimeMsRef = useRef(0)
  const player = useVideoPlayer(source, (newPlayer) =>
    configurePlayer(newPlayer, { timeUpdateEventInterval: TIME_UPDATE_INTERVAL_SECONDS }),
  )

  useEffect(() => {
    seekTimeMsRef.current = Date.now()
    configurePlayer(player, { currentTime: seekRequest.positionSec })
  }, [player, seekRequest])
  useEffect(() => {
    configurePlayer(player, { muted: isMuted })
  }, [player, isMuted])
  useEffect(() => {
    if (isPlaying) player.play()
    else player.pause()
  }, [player, isPlaying])

  // The native player starts loading during render, before the listeners below exist.
  const reportStatus = useEffectEvent(() => playback.handleStatusChange(player.status))
  useEffect(() => reportStatus(), [player])

  useEventListener(player, 'timeUpdate', (event) => playback.handleTimeUpdate(event.currentTime))
  useEventListener(player, 'statusChange', (event) => playback.handleStatusChange(event.status))
  useEventListener(player, 'playToEnd', playback.handleEnd)
  useEventListener(player, 'playingChange', (event) => {
    if (Date.now() - seekTimeMsRef.current < SEEK_SETTLE_MS) return
    // The system pauses a ready player for a call, unplugged headphones or the background.
    const wasInterrupted = !event.isPlaying && !player.playing && player.status === 'readyToPlay'
    if (wasInterrupted) playback.pause()
  })

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      playsInline
      // Android cannot clip its default surface type to rounded corners.
      surfaceType="textureView"
      style={styles.video}
    />
  )
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
})
