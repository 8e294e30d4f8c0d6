import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated'

import { palettes, rankGradients } from '../../constants/theme'

const START_DELAY_MS = 200
const PARTICLE_COUNT = 22
const PARTICLE_COLORS = [
  palettes.light.auraBar,
  palettes.dark.primary,
  rankGradients.influential[0],
  rankGradients.known[0],
  rankGradients.respected[0],
]
const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI
  const distance = 68 + ((index * 7) % 4) * 6
  return {
    x: Math.cos(angle) * distance * (index % 2 ? 1.5 : 1.1),
    y: Math.sin(angle) * distance,
    rotationDegrees: index * 47,
    style: { height: index % 3 ? 12 : 6, backgroundColor: PARTICLE_COLORS[index % 5] },
  }
})

/**
 * Scales `children` in while confetti spreads from behind them. With reduced motion, Reanimated
 * shows the final frame.
 *
 * @param {{ children: import('react').ReactNode }} props
 */
export function ConfettiBurst({ children }) {
  const progress = useSharedValue(0)
  const centerStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.5 + progress.get() / 2 }],
  }))

  useEffect(() => {
    progress.set(withDelay(START_DELAY_MS, withSpring(1, { duration: 700, dampingRatio: 0.6 })))
  }, [progress])

  return (
    <View aria-hidden style={styles.container}>
      {PARTICLES.map((particle, index) => (
        <Particle key={index} progress={progress} {...particle} />
      ))}
      <Animated.View style={centerStyle}>{children}</Animated.View>
    </View>
  )
}

function Particle({ progress, x, y, rotationDegrees, style }) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${rotationDegrees + 180 * progress.get()}deg` },
    ],
  }))
  return <Animated.View style={[styles.particle, style, animatedStyle]} />
}

const styles = StyleSheet.create({
  container: { height: 196, alignItems: 'center', justifyContent: 'center' },
  particle: { position: 'absolute', width: 6, borderRadius: 3 },
})
