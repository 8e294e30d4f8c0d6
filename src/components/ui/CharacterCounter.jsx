import { formatNumber } from '../../lib/formatters'
import { Text } from './Text'

/**
 * @param {object} props
 * @param {number} props.count - Code points typed.
 * @param {number} props.maxCount
 */
export function CharacterCounter({ count, maxCount }) {
  const isOverLimit = count > maxCount

  return (
    <Text
      variant={isOverLimit ? 'captionStrong' : 'caption'}
      color={isOverLimit ? 'error' : 'textSecondary'}
      align="right"
    >
      {`${formatNumber(count)}/${formatNumber(maxCount)}`}
    </Text>
  )
}
