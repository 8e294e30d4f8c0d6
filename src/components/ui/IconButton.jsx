import { MIN_TOUCH_TARGET, radii } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Icon } from './Icon'
import { Pressable } from './Pressable'

const ICON_COLORS = { plain: 'text', filled: 'onPrimary', tonal: 'primary', overlay: 'onMedia' }

/**
 * @param {object} props - Also takes the props of Pressable.
 * @param {string} props.icon - An Ionicons name.
 * @param {string} props.label - The accessible name.
 * @param {() => void} props.onPress
 * @param {keyof typeof ICON_COLORS} [props.variant] - `overlay` is for use on photos and video.
 * @param {string} [props.color] - A palette key for the icon.
 * @param {number} [props.size] - The icon's size; the touch target does not change.
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.selected] - Tints the icon. State the selection in `label` as well.
 */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  size = 24,
  disabled = false,
  selected = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles()

  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={size} color={selected ? 'primary' : color} />
    </Pressable>
  )
}

const useStyles = defineStyles((colors) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  overlay: { backgroundColor: colors.scrim },
  disabled: { opacity: 0.4 },
}))
