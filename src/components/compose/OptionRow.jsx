import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Pressable } from '../ui/Pressable'
import { TextInput } from '../ui/TextInput'
import { DraftPhoto } from './DraftPhoto'
import { FieldError } from './FieldError'

/**
 * @param {object} props - Also takes the props of TextInput.
 * @param {import('../../lib/compose/draft').DraftOption} props.option
 * @param {number} props.position - Counted from 1.
 * @param {{ code: string, limit?: number } | null} props.error
 * @param {(() => void) | null} props.onChoosePhoto - Null hides the photo button.
 * @param {(() => void) | null} props.onRemove - Null hides the remove button.
 */
export function OptionRow({ option, position, error, onChoosePhoto, onRemove, ...inputProps }) {
  const { t } = useTranslation('compose')
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const label = t('options.label', { position })

  return (
    <View>
      <View style={[styles.field, isFocused && styles.focused, error && styles.invalid]}>
        {onChoosePhoto && (
          <Pressable
            aria-label={t(option.mediaKey ? 'options.changePhoto' : 'options.addPhoto', {
              position,
            })}
            onPress={onChoosePhoto}
            style={styles.photoButton}
          >
            {option.mediaKey ? (
              <DraftPhoto mediaKey={option.mediaKey} style={styles.photo} />
            ) : (
              <View style={styles.photoPlaceholder}>
                <Icon name="image-outline" size={18} color="primary" />
              </View>
            )}
          </Pressable>
        )}
        <TextInput
          label={label}
          placeholder={label}
          variant="bodyStrong"
          value={option.label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, onChoosePhoto && styles.inputAfterPhoto]}
          {...inputProps}
        />
        {onRemove && (
          <IconButton
            icon="close"
            label={t('options.remove', { position })}
            color="textSecondary"
            size={20}
            onPress={onRemove}
          />
        )}
      </View>
      <FieldError error={error} style={styles.error} />
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  photoButton: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, padding: 2 },
  photo: { borderRadius: radii.pill },
  photoPlaceholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 14 },
  inputAfterPhoto: { paddingLeft: spacing.sm },
  error: { marginTop: spacing.xs, marginHorizontal: spacing.lg },
}))
