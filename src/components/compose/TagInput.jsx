import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme'
import { useTagSuggestions } from '../../hooks/compose/useTagSuggestions'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { commitTagInput, getTagError, setTagInput } from '../../lib/compose/tags'
import { Chip } from '../ui/Chip'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'
import { TextInput } from '../ui/TextInput'
import { FieldError } from './FieldError'

/**
 * The field for the next tag, with popular tags that start with its text.
 *
 * @param {object} props
 * @param {string[]} props.tags
 * @param {string} props.tagInput
 * @param {boolean} props.autoFocus
 * @param {Function} props.editDraft
 * @param {() => void} props.onClose
 */
export function TagInput({ tags, tagInput, autoFocus, editDraft, onClose }) {
  const { t } = useTranslation('compose')
  const styles = useStyles()
  const error = getTagError({ tags, tagInput })
  const suggestions = useTagSuggestions(error ? '' : tagInput).filter((tag) => !tags.includes(tag))

  function finish() {
    editDraft(commitTagInput)
    onClose()
  }

  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <Text aria-hidden variant="bodyStrong" color="textSecondary">
          #
        </Text>
        <TextInput
          label={t('tags.label')}
          placeholder={t('tags.placeholder')}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          value={tagInput}
          onChangeText={(text) => editDraft((draft) => setTagInput(draft, text))}
          onSubmitEditing={finish}
          style={styles.input}
        />
        <IconButton
          icon="checkmark"
          label={t('common:done')}
          color="primary"
          size={20}
          onPress={finish}
        />
      </View>
      <FieldError error={error} style={styles.error} />
      {!error && suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              label={`#${tag}`}
              accessibilityLabel={t('tags.addSuggestion', { tag })}
              onPress={() => editDraft((draft) => commitTagInput({ ...draft, tagInput: tag }))}
            />
          ))}
        </ScrollView>
      )}
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  container: { marginBottom: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_TARGET },
  error: { marginTop: spacing.xs, marginHorizontal: spacing.lg },
  suggestions: { gap: 6 },
}))
