import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { useServices } from '../../hooks/useServices'
import { Icon } from '../ui/Icon'

const ACTIVATION_DISTANCE = 16
const REPLY_DISTANCE = 56
const MAX_DISTANCE = 76
const LONG_PRESS_DURATION_MS = 350
const RETURN_SPRING = { duration: 250, dampingRatio: 1 }
// Leaves the screen's left edge to the system's back gesture.
const SWIPE_AREA = { left: -20 }

/**
 * Swipe right to reply, and long-press for the menu. Either cancels a press inside `children`.
 *
 * @param {object} props
 * @param {string} props.messageId
 * @param {(() => void) | undefined} props.onReply
 * @param {(() => void) | undefined} props.onLongPress
 * @param {import('react').ReactNode} props.children
 */
export function MessageGestures({ messageId, onReply, onLongPress, children }) {
  const styles = useStyles()
  const { playSelection, playImpact } = useServices().haptics
  const offset = useSharedValue(0)

  const swipe = Gesture.Pan()
    .withTestId(`swipe:${messageId}`)
    .enabled(Boolean(onReply))
    .hitSlop(SWIPE_AREA)
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const wasPastThreshold = offset.get() >= REPLY_DISTANCE
      offset.set(Math.min(Math.max(translationX, 0), MAX_DISTANCE))
      if (!wasPastThreshold && translationX >= REPLY_DISTANCE) scheduleOnRN(playSelection)
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX >= REPLY_DISTANCE) scheduleOnRN(onReply)
      offset.set(withSpring(0, RETURN_SPRING))
    })

  const longPress = Gesture.LongPress()
    .withTestId(`longPress:${messageId}`)
    .enabled(Boolean(onLongPress))
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onStart(() => {
      playImpact()
      onLongPress()
    })

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
  const iconStyle = useAnimatedStyle(() => {
    const progress = Math.min(offset.get() / REPLY_DISTANCE, 1)
    return { opacity: progress, transform: [{ scale: 0.5 + progress / 2 }] }
  })

  return (
    <GestureDetector gesture={Gesture.Race(swipe, longPress)} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <Animated.View style={[styles.icon, iconStyle]}>
          <Icon name="arrow-undo" size={18} color="primary" />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const useStyles = defineStyles((colors) => ({
  container: { justifyContent: 'center', overflow: 'hidden' },
  icon: {
    position: 'absolute',
    left: spacing.lg,
    padding: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}))
