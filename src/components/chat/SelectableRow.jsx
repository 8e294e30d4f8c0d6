import { View } from 'react-native'

import { Icon } from '../ui/Icon'
import { Pressable } from '../ui/Pressable'
import { RowContent, rowStyles } from '../ui/RowContent'

/**
 * @param {object} props - Also takes the props of RowContent.
 * @param {import('react').ReactNode} props.leading
 * @param {boolean} props.isSelected
 * @param {boolean} [props.disabled]
 * @param {() => void} props.onToggle
 */
export function SelectableRow({
  leading,
  isSelected,
  disabled = false,
  onToggle,
  ...contentProps
}) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      feedback="highlight"
      disabled={disabled}
      onPress={onToggle}
      style={rowStyles.row}
    >
      <View style={disabled && rowStyles.disabled}>{leading}</View>
      <RowContent titleLineCount={1} {...contentProps} />
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected && !disabled ? 'primary' : 'textSecondary'}
      />
    </Pressable>
  )
}
