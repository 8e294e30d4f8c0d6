import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme'
import { MAX_TAG_COUNT, MAX_TEXT_LENGTH } from '../../lib/compose/limits'
import { removeTag } from '../../lib/compose/tags'
import { getQuestionStyle } from '../../lib/questionStyle'
import { countCodePoints } from '../../lib/text'
import { CharacterCounter } from '../ui/CharacterCounter'
import { Chip } from '../ui/Chip'
import { TextInput } from '../ui/TextInput'
import { FieldError } from './FieldError'
import { TagInput } from './TagInput'

/**
 * The dilemma's text with its counter and tags.
 *
 * @param {{ text: string, tags: string[], tagInput: string, editDraft: Function }} props
 */
export function QuestionField({ text, tags, tagInput, editDraft }) {
  const { t } = useTranslation('compose')
  const [isAddingTag, setIsAddingTag] = useState(false)
  const length = countCodePoints(text)
  const canAddTag = tags.length < MAX_TAG_COUNT
  const isTagInputVisible = tagInput !== '' || (isAddingTag && canAddTag)

  return (
    <>
      <TextInput
        label={t('question.label')}
        placeholder={t('question.placeholder')}
        variant="question"
        multiline
        scrollEnabled={false}
        autoFocus={text === ''}
        value={text}
        onChangeText={(nextText) => editDraft((draft) => ({ ...draft, text: nextText }))}
        style={[styles.input, getQuestionStyle(text)]}
      />
      <FieldError
        error={
          length > MAX_TEXT_LENGTH ? { code: 'string_too_long', limit: MAX_TEXT_LENGTH } : null
        }
      />
      <View style={styles.row}>
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={`#${tag}`}
              tone="primary"
              removeLabel={t('tags.remove', { tag })}
              onRemove={() => editDraft((draft) => removeTag(draft, tag))}
            />
          ))}
          {canAddTag && !isTagInputVisible && (
            <Chip
              icon="add"
              label={t('tags.tag')}
              accessibilityLabel={t('tags.add')}
              onPress={() => setIsAddingTag(true)}
            />
          )}
        </View>
        <View style={styles.counter}>
          <CharacterCounter count={length} maxCount={MAX_TEXT_LENGTH} />
        </View>
      </View>
      {isTagInputVisible && (
        <TagInput
          tags={tags}
          tagInput={tagInput}
          autoFocus={isAddingTag}
          editDraft={editDraft}
          onClose={() => setIsAddingTag(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  input: { minHeight: 56 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  counter: { height: MIN_TOUCH_TARGET, justifyContent: 'center' },
})
