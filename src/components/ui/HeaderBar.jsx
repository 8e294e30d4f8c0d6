import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { HEADER_HEIGHT, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'

/**
 * The bar behind every header. It extends under the status bar.
 *
 * @param {object} props
 * @param {import('react').ReactNode} props.children
 */
export function HeaderBar({ children }) {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()

  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={styles.row}>{children}</View>
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.outline, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: spacing.sm,
  },
}))
