import clamp from 'lodash/clamp'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { radii } from '../../constants/theme'
import { useAnimatedNumber } from '../../hooks/dilemmas/useAnimatedNumber'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { useTheme } from '../../hooks/theme/useTheme'

/**
 * A decorative bar. The text beside it must state the value.
 *
 * @param {object} props
 * @param {number} props.fraction - From 0 to 1.
 * @param {string} [props.color] - A palette key.
 */
export function ProgressBar({ fraction, color = 'primary' }) {
  const { colors } = useTheme()
  const styles = useStyles()
  const percent = useAnimatedNumber(clamp(fraction, 0, 1) * 100)
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }))

  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { flex: 1, borderRadius: radii.pill },
}))
