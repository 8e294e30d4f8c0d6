import { View } from 'react-native'

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'

const AVATAR_SIZE = 34
const REPLY_AVATAR_SIZE = 28

export const getAvatarSize = (isReply) => (isReply ? REPLY_AVATAR_SIZE : AVATAR_SIZE)

/**
 * The columns that every row of a comment list shares. A reply is indented by one avatar.
 *
 * @param {object} props
 * @param {boolean} props.isReply
 * @param {boolean} [props.isHighlighted]
 * @param {import('react').ReactNode} props.avatar
 * @param {import('react').ReactNode} [props.trailing]
 * @param {import('react').ReactNode} props.children
 */
export function CommentLayout({ isReply, isHighlighted = false, avatar, trailing, children }) {
  const styles = useStyles()

  return (
    <View style={[styles.row, isReply && styles.reply, isHighlighted && styles.highlighted]}>
      <View style={styles.avatar}>{avatar}</View>
      <View style={styles.body}>{children}</View>
      {trailing ?? <View style={styles.gutter} />}
    </View>
  )
}

/**
 * The first line of a comment: the author's name, then `children`.
 *
 * @param {{ name: string, children: import('react').ReactNode }} props
 */
export function CommentHeading({ name, children }) {
  const styles = useStyles()

  return (
    <View style={styles.heading}>
      <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <View style={styles.heading}>{children}</View>
    </View>
  )
}

/** @param {{ children: import('react').ReactNode }} props */
export function CommentActions({ children }) {
  return <View style={useStyles().actions}>{children}</View>
}

/**
 * A text button below a comment.
 *
 * @param {object} props - Also takes the props of Pressable.
 * @param {string} props.label
 * @param {string} [props.color] - A palette key.
 */
export function CommentAction({ label, color = 'textSecondary', style, ...pressableProps }) {
  const styles = useStyles()

  return (
    <Pressable style={[styles.action, style]} {...pressableProps}>
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Pressable>
  )
}

const useStyles = defineStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.lg - (MIN_TOUCH_TARGET - AVATAR_SIZE) / 2,
    paddingRight: spacing.xs,
  },
  reply: { paddingLeft: spacing.md + AVATAR_SIZE + spacing.xs },
  highlighted: { backgroundColor: colors.primaryContainer },
  avatar: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: { flex: 1, paddingTop: spacing.xs, paddingLeft: spacing.xs },
  gutter: { width: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1, fontSize: 14 },
  // The touch targets reach into the line spacing above, which keeps the rows compact.
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -spacing.sm },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingRight: spacing.lg,
  },
}))
