import { useEffect } from 'react'
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated'

const TIMING = { duration: 400, easing: Easing.out(Easing.cubic) }

/**
 * Returns a shared value that starts at `value` and animates to each later one. Reanimated skips the
 * animation when the system asks for reduced motion.
 *
 * @param {number} value
 */
export function useAnimatedNumber(value) {
  const sharedValue = useSharedValue(value)

  useEffect(() => {
    sharedValue.set(withTiming(value, TIMING))
  }, [sharedValue, value])

  return sharedValue
}
