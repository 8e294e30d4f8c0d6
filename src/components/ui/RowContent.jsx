import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { Icon } from './Icon'
import { Text } from './Text'

/**
 * The icon and text that list, switch and radio rows have in common.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {number} [props.titleLineCount] - Truncates a title that a user wrote.
 * @param {string} [props.subtitle]
 * @param {string} [props.icon] - An Ionicons name.
 * @param {boolean} [props.destructive]
 */
export function RowContent({ title, titleLineCount, subtitle, icon, destructive = false }) {
  return (
    <>
      {icon && <Icon name={icon} color={destructive ? 'error' : 'primary'} />}
      <View style={rowStyles.text}>
        <Text
          variant="bodyStrong"
          color={destructive ? 'error' : 'text'}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  )
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  disabled: { opacity: 0.5 },
})
