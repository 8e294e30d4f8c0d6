import { View } from 'react-native'

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Pressable } from './Pressable'
import { Text } from './Text'

/**
 * A single choice among a few short options, as pills that fill the row and wrap when they must.
 *
 * @param {object} props
 * @param {{ value: string | number, label: string, accessibilityLabel?: string }[]} props.options
 * @param {string | number | null} props.value
 * @param {(value: string | number) => void} props.onChange
 * @param {string} props.label - The accessible name of the group.
 */
export function ChoiceChips({ options, value, onChange, label }) {
  const styles = useStyles()

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChecked = option.value === value
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            aria-label={option.accessibilityLabel}
            onPress={() => onChange(option.value)}
            style={[styles.choice, isChecked && styles.checked]}
          >
            <Text variant="bodyStrong" color={isChecked ? 'onPrimary' : 'text'} align="center">
              {option.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  checked: { backgroundColor: colors.primary },
}))
