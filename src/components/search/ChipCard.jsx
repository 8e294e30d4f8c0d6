import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'

/**
 * A card whose children wrap like words.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {import('react').ReactNode} [props.action] - Beside the title.
 * @param {import('react').ReactNode} props.children
 */
export function ChipCard({ title, action, children }) {
  return (
    <Card padded={false}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="subheading" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      <View style={styles.chips}>{children}</View>
    </Card>
  )
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    marginTop: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
})
