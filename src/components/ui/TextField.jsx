import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CONTROL_HEIGHT, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { countCodePoints } from '../../lib/text'
import { CharacterCounter } from './CharacterCounter'
import { FieldMessage } from './FieldMessage'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { TextInput } from './TextInput'

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false }

/**
 * @param {object} props - Also takes the props of React Native's TextInput.
 * @param {string} props.label
 * @param {string} props.value
 * @param {string} [props.error] - Replaces `hint`.
 * @param {string} [props.hint]
 * @param {number} [props.maxCodePoints] - Shows a counter. The value is never truncated.
 * @param {boolean} [props.isPassword] - Masks the value and adds a button that reveals it.
 * @param {string} [props.prefix] - Fixed text before the value.
 * @param {import('react').ReactNode} [props.trailing]
 */
export function TextField({
  label,
  value,
  error,
  hint,
  maxCodePoints,
  isPassword = false,
  prefix,
  trailing,
  multiline = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const [isRevealed, setIsRevealed] = useState(false)

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text variant="captionStrong" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {maxCodePoints !== undefined && (
          <CharacterCounter count={countCodePoints(value)} maxCount={maxCodePoints} />
        )}
      </View>
      <View style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        {prefix !== undefined && <Text color="textSecondary">{prefix}</Text>}
        <TextInput
          label={label}
          value={value}
          multiline={multiline}
          secureTextEntry={isPassword && !isRevealed}
          accessibilityHint={error || hint}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[styles.input, multiline && styles.multilineInput]}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
        />
        {trailing}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            color="textSecondary"
            size={22}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
      <FieldMessage error={error} hint={hint} style={styles.message} />
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  label: { flex: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: (CONTROL_HEIGHT + spacing.xs) / 2,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: { flex: 1, minHeight: CONTROL_HEIGHT, fontSize: 16 },
  multilineInput: { minHeight: 96, maxHeight: 180, paddingVertical: spacing.md },
  revealButton: { marginRight: -spacing.md },
  message: { paddingHorizontal: spacing.xs },
}))
