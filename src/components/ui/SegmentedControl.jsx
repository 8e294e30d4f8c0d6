import { View } from 'react-native'

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Pressable } from './Pressable'
import { Text } from './Text'

/**
 * @param {object} props
 * @param {{ value: string, label: string }[]} props.options
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange
 * @param {string} props.label - The accessible name of the group.
 * @param {object} [props.style]
 */
export function SegmentedControl({ options, value, onChange, label, style }) {
  const styles = useStyles()

  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.surface },
  target: { flex: 1, minHeight: MIN_TOUCH_TARGET, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.primary },
}))
