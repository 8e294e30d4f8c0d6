import { LinearGradient } from 'expo-linear-gradient'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { useVideoPlayback } from '../../hooks/media/useVideoPlayback'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { useMediaUrl } from '../../hooks/useMediaUrl'
import { formatPlaybackTime } from '../../lib/formatters'
import { getFrameAspectRatio } from '../../lib/media/geometry'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Spinner } from '../ui/Spinner'
import { Text } from '../ui/Text'
import { MediaImage } from './MediaImage'
import { ScrubBar } from './ScrubBar'
import { VideoSurface } from './VideoSurface'

const CONTROLS_GRADIENT = ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.6)', 'rgba(0, 0, 0, 0.75)']

/**
 * A video with its poster and controls. It loads nothing but the poster until it is played.
 *
 * @param {object} props
 * @param {{ url: string, thumbnailUrl?: string, width: number, height: number, durationSec: number }} props.video
 *   Without `thumbnailUrl`, as for a local file, the first frame serves as the poster.
 *   Optional `headers` are sent with its requests.
 */
export function VideoPlayer({ video }) {
  // The key resets playback when a list recycles the cell for another video.
  return <Player key={video.url} video={video} />
}

function Player({ video }) {
  const { t } = useTranslation('media')
  const styles = useStyles()
  const resolveMediaUrl = useMediaUrl()
  const viewRef = useRef(null)
  const { durationSec } = video
  const playback = useVideoPlayback({ durationSec, viewRef })
  const { isActive, isPlaying, isMuted, isBuffering, hasFailed, hasEnded } = playback
  const hasPoster = Boolean(video.thumbnailUrl)
  const playIcon = hasEnded || hasFailed ? 'refresh' : 'play'

  return (
    <View ref={viewRef} style={[styles.frame, { aspectRatio: getFrameAspectRatio(video) }]}>
      {hasPoster && (
        <MediaImage media={video} contentFit="contain" style={StyleSheet.absoluteFill} />
      )}
      {(isActive || !hasPoster) && (
        <VideoSurface
          source={{ uri: resolveMediaUrl(video.url), headers: video.headers }}
          playback={playback}
        />
      )}
      {/* Screen readers use the play button below instead. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={playback.togglePlayback}
        style={styles.tapArea}
      >
        {hasPoster && (!isPlaying || isBuffering) && (
          <View style={styles.disc}>
            {isBuffering ? (
              <Spinner color="onMedia" />
            ) : (
              <Icon name={playIcon} size={30} color="onMedia" />
            )}
          </View>
        )}
        {hasFailed && (
          <Text
            role="alert"
            variant="captionStrong"
            color="onMedia"
            align="center"
            style={styles.error}
          >
            {t('errors.playbackFailed')}
          </Text>
        )}
      </Pressable>
      <LinearGradient colors={CONTROLS_GRADIENT} style={styles.controls}>
        <IconButton
          icon={isPlaying ? 'pause' : playIcon}
          label={t(isPlaying ? 'pause' : 'play')}
          color="onMedia"
          size={22}
          onPress={playback.togglePlayback}
        />
        <ScrubBar
          positionSec={playback.positionSec}
          durationSec={durationSec}
          onSeek={playback.seek}
        />
        <Text aria-hidden variant="captionStrong" color="onMedia" style={styles.time}>
          {`${formatPlaybackTime(playback.positionSec)} / ${formatPlaybackTime(durationSec)}`}
        </Text>
        <IconButton
          icon={isMuted ? 'volume-mute' : 'volume-high'}
          label={t(isMuted ? 'unmute' : 'mute')}
          color="onMedia"
          size={22}
          onPress={playback.toggleMuted}
        />
      </LinearGradient>
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  frame: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.picture,
    backgroundColor: colors.mediaBackground,
  },
  tapArea: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  disc: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  error: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.picture,
    backgroundColor: colors.scrim,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  time: { marginLeft: spacing.sm, fontVariant: ['tabular-nums'] },
}))
