import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { Text } from './Text'

/**
 * @param {object} props
 * @param {string} props.title
 * @param {import('react').ReactNode} [props.action]
 */
export function SectionHeader({ title, action }) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.xs,
  },
  title: { flex: 1 },
})
