import { View } from 'react-native'
import { Switch } from 'react-native-paper'

import { RowContent, rowStyles } from './RowContent'

// Extends the platform switch to the minimum touch target.
const SWITCH_HIT_SLOP = 12

/**
 * @param {object} props - Also takes the props of RowContent.
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onValueChange
 * @param {boolean} [props.disabled]
 */
export function SwitchRow({ value, onValueChange, disabled = false, ...contentProps }) {
  return (
    <View style={rowStyles.row}>
      <RowContent {...contentProps} />
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={contentProps.title}
        hitSlop={SWITCH_HIT_SLOP}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
      />
    </View>
  )
}
