import { useClockValue } from '../../hooks/time/useClockValue'
import { formatRelativeTime } from '../../lib/formatters'
import { Text } from './Text'

/**
 * The age of `timestamp`, such as "12m", kept current without re-rendering its parent.
 *
 * @param {object} props - Also takes the props of Text.
 * @param {string} props.timestamp - ISO 8601.
 */
export function RelativeTime({ timestamp, ...textProps }) {
  const label = useClockValue((nowMs) => formatRelativeTime(timestamp, nowMs))

  return (
    <Text variant="caption" color="textSecondary" {...textProps}>
      {label}
    </Text>
  )
}
