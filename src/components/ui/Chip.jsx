import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme'
import { useTheme } from '../../hooks/theme/useTheme'
import { Icon } from './Icon'
import { Pressable } from './Pressable'
import { Text } from './Text'
import { TONES } from './tones'

/**
 * A small label. With `onPress` or `onRemove` it becomes a button with a full-height touch target.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.icon] - An Ionicons name.
 * @param {keyof typeof TONES} [props.tone]
 * @param {() => void} [props.onPress]
 * @param {() => void} [props.onRemove] - Adds a cross; pressing anywhere on the chip calls it.
 * @param {string} [props.removeLabel] - The accessible name when `onRemove` is set.
 * @param {string} [props.accessibilityLabel]
 * @param {object} [props.style]
 */
export function Chip({
  label,
  icon,
  tone = 'neutral',
  onPress,
  onRemove,
  removeLabel,
  accessibilityLabel,
  style,
}) {
  const { colors } = useTheme()
  const { background, foreground } = TONES[tone]
  const handlePress = onRemove ?? onPress

  const content = (
    <View style={[styles.chip, { backgroundColor: colors[background] }, !handlePress && style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="captionStrong" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {onRemove && <Icon name="close" size={14} color={foreground} />}
    </View>
  )
  if (!handlePress) return content

  return (
    <Pressable
      aria-label={removeLabel ?? accessibilityLabel ?? label}
      onPress={handlePress}
      style={[styles.target, style]}
    >
      {content}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 28,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
})
