import { useAnnouncement } from '../../hooks/useAnnouncement'
import { Text } from './Text'

/**
 * The line below a field: its error, which is also announced, or else its hint.
 *
 * @param {object} props
 * @param {string | null} [props.error]
 * @param {string} [props.hint]
 * @param {object} [props.style]
 */
export function FieldMessage({ error, hint, style }) {
  useAnnouncement(error)
  if (!error && !hint) return null

  return (
    <Text
      variant="caption"
      color={error ? 'error' : 'textSecondary'}
      role={error ? 'alert' : undefined}
      style={style}
    >
      {error || hint}
    </Text>
  )
}
