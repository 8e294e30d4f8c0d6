import { View } from 'react-native'

import { radii } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Text } from './Text'

const MAX_DISPLAYED_COUNT = 99

/**
 * @param {object} props
 * @param {number} props.count - Nothing is rendered for 0.
 * @param {object} [props.style]
 */
export function Badge({ count, style }) {
  const styles = useStyles()
  if (!count) return null

  return (
    <View style={[styles.badge, style]}>
      <Text variant="badge" color="onPrimary">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}))
