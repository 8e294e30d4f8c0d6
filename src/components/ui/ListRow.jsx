import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { Icon } from './Icon'
import { Pressable } from './Pressable'
import { RowContent, rowStyles } from './RowContent'
import { Text } from './Text'

/**
 * @param {object} props - Also takes the props of RowContent.
 * @param {import('react').ReactNode} [props.leading]
 * @param {string} [props.value] - Secondary text at the end of the row.
 * @param {import('react').ReactNode} [props.trailing] - Outside the row's touch target.
 * @param {() => void} [props.onPress]
 * @param {boolean} [props.showChevron]
 * @param {boolean} [props.disabled]
 * @param {string} [props.accessibilityLabel]
 */
export function ListRow({
  leading,
  value,
  trailing,
  onPress,
  showChevron = Boolean(onPress) && !trailing,
  disabled = false,
  accessibilityLabel,
  ...contentProps
}) {
  const Row = onPress ? Pressable : View
  const pressProps = onPress && {
    feedback: 'highlight',
    onPress,
    disabled,
    'aria-label': accessibilityLabel,
  }

  return (
    <View style={[styles.container, disabled && rowStyles.disabled]}>
      <Row style={[rowStyles.row, styles.main]} {...pressProps}>
        {leading}
        <RowContent {...contentProps} />
        {Boolean(value) && (
          <Text color="textSecondary" align="right" style={styles.value}>
            {value}
          </Text>
        )}
        {showChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </Row>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  value: { maxWidth: '45%' },
  trailing: { paddingRight: spacing.lg },
})
