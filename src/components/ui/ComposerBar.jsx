import { View } from 'react-native'

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { countCodePoints } from '../../lib/text'
import { CharacterCounter } from './CharacterCounter'
import { IconButton } from './IconButton'
import { ScreenFooter } from './ScreenFooter'
import { TextInput } from './TextInput'

const COUNTER_THRESHOLD_RATIO = 0.9
const MAX_INPUT_HEIGHT = 128

/**
 * A growing text input with a send button. Use it inside KeyboardAvoidingContainer.
 *
 * @param {object} props - Also takes the props of React Native's TextInput.
 * @param {string} props.value
 * @param {() => void} props.onSend
 * @param {string} props.placeholder - Also the input's accessible name.
 * @param {string} props.sendLabel
 * @param {number} props.maxCodePoints - Sending is disabled above it.
 * @param {boolean} [props.canSend] - Defaults to whether `value` has any text.
 * @param {import('react').ReactNode} [props.leading]
 * @param {import('react').ReactNode} [props.accessory] - Shown above the input.
 * @param {import('react').Ref<object>} [props.inputRef]
 */
export function ComposerBar({
  value,
  onSend,
  placeholder,
  sendLabel,
  maxCodePoints,
  canSend = value.trim() !== '',
  leading,
  accessory,
  inputRef,
  ...inputProps
}) {
  const styles = useStyles()
  const count = countCodePoints(value)

  return (
    <ScreenFooter style={styles.footer}>
      {accessory}
      {count >= maxCodePoints * COUNTER_THRESHOLD_RATIO && (
        <CharacterCounter count={count} maxCount={maxCodePoints} />
      )}
      <View style={styles.row}>
        {leading}
        <TextInput
          ref={inputRef}
          multiline
          label={placeholder}
          placeholder={placeholder}
          value={value}
          style={styles.input}
          {...inputProps}
        />
        <IconButton
          icon="arrow-up"
          variant="filled"
          label={sendLabel}
          disabled={!canSend || count > maxCodePoints}
          onPress={() => onSend()}
        />
      </View>
    </ScreenFooter>
  )
}

const useStyles = defineStyles((colors) => ({
  footer: { paddingTop: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: MIN_TOUCH_TARGET / 2,
    backgroundColor: colors.surfaceVariant,
  },
}))
