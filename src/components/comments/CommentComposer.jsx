import { useImperativeHandle, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { useCommentDraft } from '../../hooks/comments/useCommentDraft'
import { completeMention, getMentionQuery } from '../../lib/mentions'
import { getFieldLimits } from '../../lib/validation'
import { ComposerBar } from '../ui/ComposerBar'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'
import { MentionSuggestions } from './MentionSuggestions'

const MAX_TEXT_LENGTH = getFieldLimits('CommentCreate', 'text').maxLength

/**
 * @param {object} props
 * @param {string} props.dilemmaId
 * @param {(itemId: string) => void} props.onSent - Receives the id of the queued item.
 * @param {import('react').Ref<{ startReply: (comment: object) => void }>} props.ref
 */
export function CommentComposer({ dilemmaId, onSent, ref }) {
  const { t } = useTranslation('comments')
  const inputRef = useRef(null)
  const draft = useCommentDraft(dilemmaId)
  const [caretIndex, setCaretIndex] = useState(Infinity)
  const mentionQuery = getMentionQuery(draft.text, caretIndex)

  useImperativeHandle(ref, () => ({
    startReply(comment) {
      draft.startReply(comment)
      setCaretIndex(Infinity)
      inputRef.current.focus()
    },
  }))

  function insertMention({ handle }) {
    const completion = completeMention(draft.text, caretIndex, handle)
    draft.setText(completion.text)
    setCaretIndex(completion.caretIndex)
    inputRef.current.focus()
  }

  return (
    <ComposerBar
      inputRef={inputRef}
      value={draft.text}
      onChangeText={draft.setText}
      onSelectionChange={({ nativeEvent }) => setCaretIndex(nativeEvent.selection.end)}
      onSend={() => onSent(draft.send())}
      canSend={draft.canSend}
      placeholder={t(draft.target ? 'composer.replyPlaceholder' : 'composer.placeholder')}
      sendLabel={t('composer.send')}
      maxCodePoints={MAX_TEXT_LENGTH}
      accessory={
        <>
          {draft.target && <ReplyTarget name={draft.target.name} onCancel={draft.cancelReply} />}
          {mentionQuery !== null && (
            <MentionSuggestions
              dilemmaId={dilemmaId}
              query={mentionQuery}
              onSelect={insertMention}
            />
          )}
        </>
      }
    />
  )
}

function ReplyTarget({ name, onCancel }) {
  const { t } = useTranslation('comments')

  return (
    <View style={styles.replyTarget}>
      <Icon name="arrow-undo-outline" size={16} color="primary" />
      <Text variant="captionStrong" color="primary" numberOfLines={1} style={styles.replyName}>
        {t('composer.replyingTo', { name })}
      </Text>
      <IconButton
        icon="close"
        size={20}
        color="textSecondary"
        label={t('composer.cancelReply')}
        onPress={onCancel}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  replyTarget: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -spacing.sm,
    paddingLeft: spacing.sm,
  },
  replyName: { flex: 1 },
})
