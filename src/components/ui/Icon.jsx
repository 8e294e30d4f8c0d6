import Ionicons from '@expo/vector-icons/Ionicons'

import { useTheme } from '../../hooks/theme/useTheme'

/**
 * A decorative icon, hidden from screen readers.
 *
 * @param {object} props
 * @param {string} props.name - An Ionicons name.
 * @param {number} [props.size]
 * @param {string} [props.color] - A palette key.
 * @param {object} [props.style]
 */
export function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme()
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />
}
