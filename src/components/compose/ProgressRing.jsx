import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { useTheme } from '../../hooks/theme/useTheme'

const SIZE = 32
const STROKE_WIDTH = 3
const RADIUS = (SIZE - STROKE_WIDTH) / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const MIN_VISIBLE_PROGRESS = 0.04

/** @param {{ progress: number, label: string, color: string }} props - `color` is a palette key. */
export function ProgressRing({ progress, label, color }) {
  const { colors } = useTheme()
  const circleProps = {
    cx: SIZE / 2,
    cy: SIZE / 2,
    r: RADIUS,
    fill: 'none',
    stroke: colors[color],
    strokeWidth: STROKE_WIDTH,
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...circleProps} strokeOpacity={0.3} />
        <Circle
          {...circleProps}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={CIRCUMFERENCE * (1 - Math.max(progress, MIN_VISIBLE_PROGRESS))}
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { transform: [{ rotate: '-90deg' }] },
})
