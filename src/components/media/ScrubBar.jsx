import Slider from '@react-native-community/slider'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_TARGET } from '../../constants/theme'
import { useTheme } from '../../hooks/theme/useTheme'
import { formatPlaybackTime } from '../../lib/formatters'
import { clamp } from '../../lib/media/geometry'

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const ACCESSIBILITY_STEP_COUNT = 10
const REMAINING_TRACK_COLOR = 'rgba(255, 255, 255, 0.4)'

/**
 * @param {object} props
 * @param {number} props.positionSec
 * @param {number} props.durationSec
 * @param {(positionSec: number) => void} props.onSeek - Also called throughout a drag.
 */
export function ScrubBar({ positionSec, durationSec, onSeek }) {
  const { t } = useTranslation('media')
  const { colors } = useTheme()
  // Frozen during a drag, so that playback does not move the thumb under the finger.
  const [dragStartSec, setDragStartSec] = useState(null)

  function handleSlidingComplete(targetSec) {
    setDragStartSec(null)
    onSeek(targetSec)
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const stepSec = (durationSec / ACCESSIBILITY_STEP_COUNT) * (actionName === 'increment' ? 1 : -1)
    onSeek(clamp(positionSec + stepSec, 0, durationSec))
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('videoPosition')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationSec)}
      aria-valuenow={Math.floor(positionSec)}
      aria-valuetext={t('elapsedOfTotal', {
        elapsed: formatPlaybackTime(positionSec),
        total: formatPlaybackTime(durationSec),
      })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.container}
    >
      <Slider
        aria-hidden
        // The native slider ignores `aria-hidden`, so TalkBack would find a second, unnamed control.
        importantForAccessibility="no"
        testID="scrub-slider"
        tapToSeek
        value={dragStartSec ?? positionSec}
        maximumValue={durationSec}
        minimumTrackTintColor={colors.onMedia}
        maximumTrackTintColor={REMAINING_TRACK_COLOR}
        thumbTintColor={colors.onMedia}
        thumbSize={14}
        onSlidingStart={() => setDragStartSec(positionSec)}
        onValueChange={(targetSec) => dragStartSec !== null && onSeek(targetSec)}
        onSlidingComplete={handleSlidingComplete}
        style={styles.slider}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  slider: { height: MIN_TOUCH_TARGET },
})
