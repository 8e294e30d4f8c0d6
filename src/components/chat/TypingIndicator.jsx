import { useEffect } from 'react'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { radii, spacing } from '../../constants/theme'
import { useTypingUserIds } from '../../hooks/chat/useTypingUserIds'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { formatTyping, isGroup } from '../../lib/chat/conversations'
import { Avatar } from '../ui/Avatar'
import { AVATAR_SIZE, TAIL_RADIUS } from './bubbleMetrics'

const DOT_DELAYS_MS = [0, 160, 320]
const FADE_DURATION_MS = 480

/**
 * @param {object} props
 * @param {import('../../api/generated/types').ConversationDetail} props.conversation
 */
export function TypingIndicator({ conversation }) {
  const styles = useStyles()
  const userIds = useTypingUserIds()[conversation.id]
  const label = formatTyping(conversation, userIds)
  if (!label) return null

  return (
    <View accessible role="status" aria-label={label} style={styles.row}>
      {isGroup(conversation) && (
        <Avatar
          user={conversation.members.find(({ id }) => userIds.includes(id))}
          size={AVATAR_SIZE}
        />
      )}
      <View style={styles.bubble}>
        {DOT_DELAYS_MS.map((delayMs) => (
          <TypingDot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
    </View>
  )
}

function TypingDot({ delayMs }) {
  const styles = useStyles()
  const opacity = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    const fade = withRepeat(withTiming(0.3, { duration: FADE_DURATION_MS }), -1, true)
    opacity.set(withDelay(delayMs, fade))
  }, [delayMs, opacity])

  return <Animated.View style={[styles.dot, animatedStyle]} />
}

const useStyles = defineStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  bubble: {
    flexDirection: 'row',
    gap: 5,
    padding: spacing.lg,
    borderRadius: radii.bubble,
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
}))
