import { View } from 'react-native'

import { Icon } from './Icon'
import { Pressable } from './Pressable'
import { RowContent, rowStyles } from './RowContent'

/**
 * @param {object} props
 * @param {{ value: string, label: string, description?: string, icon?: string }[]} props.options
 * @param {string | null} props.value
 * @param {(value: string) => void} props.onChange
 * @param {string} props.label - The accessible name of the group.
 * @param {object} [props.style]
 */
export function RadioGroup({ options, value, onChange, label, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => {
        const isChecked = option.value === value
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            feedback="highlight"
            onPress={() => onChange(option.value)}
            style={rowStyles.row}
          >
            <RowContent title={option.label} subtitle={option.description} icon={option.icon} />
            <Icon
              name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isChecked ? 'primary' : 'textSecondary'}
            />
          </Pressable>
        )
      })}
    </View>
  )
}
