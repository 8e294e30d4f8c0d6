import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CONTROL_HEIGHT, radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { TextInput } from './TextInput'

/**
 * @param {object} props - Also takes the props of React Native's TextInput.
 * @param {string} props.label - The accessible name and the placeholder.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChangeText
 */
export function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <View style={[styles.frame, style]}>
      <Icon name="search-outline" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('clearSearch')}
          color="textSecondary"
          size={20}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: CONTROL_HEIGHT, fontSize: 16 },
}))
