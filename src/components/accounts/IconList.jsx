import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

/**
 * Short statements to read, each with an icon.
 *
 * @param {object} props
 * @param {{ icon: string, title?: string, text: string }[]} props.items
 * @param {string} [props.iconColor] - A palette key.
 */
export function IconList({ items, iconColor = 'primary' }) {
  return (
    <View role="list" style={styles.list}>
      {items.map(({ icon, title, text }) => (
        <View key={text} role="listitem" style={styles.item}>
          <Icon name={icon} color={iconColor} />
          <View style={styles.text}>
            {title && <Text variant="bodyStrong">{title}</Text>}
            <Text color={title ? 'textSecondary' : 'text'}>{text}</Text>
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
})
