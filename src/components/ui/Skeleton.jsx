import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { radii, spacing } from '../../constants/theme'
import { useTheme } from '../../hooks/theme/useTheme'

const FADE_DURATION_MS = 800

/**
 * A placeholder shape.
 *
 * @param {object} props
 * @param {number | string} [props.width]
 * @param {number} [props.height]
 * @param {number} [props.radius]
 * @param {object} [props.style]
 */
export function Skeleton({ width, height = 14, radius = radii.pill, style }) {
  const { colors } = useTheme()
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.outline }, style]}
    />
  )
}

/**
 * Fades its placeholder shapes in and out together, and reads as "Loading".
 *
 * @param {object} props
 * @param {object} [props.style]
 * @param {import('react').ReactNode} props.children
 */
export function SkeletonGroup({ style, children }) {
  const { t } = useTranslation()
  const opacity = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: FADE_DURATION_MS }), -1, true))
  }, [opacity])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ gap: spacing.md }, style, animatedStyle]}
    >
      {children}
    </Animated.View>
  )
}
