import { useRouter } from 'expo-router'
import throttle from 'lodash/throttle'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { spacing } from '../../constants/theme'
import { useChatAttachments } from '../../hooks/chat/useChatAttachments'
import { TYPING_INTERVAL_MS } from '../../hooks/chat/useTypingUserIds'
import { useMediaPicker } from '../../hooks/media/useMediaPicker'
import { useOfflineQueue } from '../../hooks/offlineQueue/useOfflineQueue'
import { useSocket } from '../../hooks/socket/useSocket'
import { useDraft } from '../../hooks/useDraft'
import { buildMessagePayloads, MAX_BODY_LENGTH } from '../../lib/chat/messagePayloads'
import { ComposerBar } from '../ui/ComposerBar'
import { IconButton } from '../ui/IconButton'
import { showActionMenu } from '../ui/SheetHost'
import { ComposerAttachments } from './ComposerAttachments'

const MAX_PHOTO_COUNT = 10

/**
 * The input bar. It alone holds the typed text, so that typing re-renders nothing else.
 *
 * @param {object} props
 * @param {string} props.conversationId
 * @param {import('../../api/generated/types').Message | null} props.quotedMessage
 * @param {import('react').Ref<object>} props.inputRef
 * @param {() => void} props.onCancelReply
 * @param {() => void} props.onSent
 */
export function ChatComposer({ conversationId, quotedMessage, inputRef, onCancelReply, onSent }) {
  const { t } = useTranslation('chat')
  const router = useRouter()
  const socket = useSocket()
  const { enqueue } = useOfflineQueue()
  const { pickMedia, preparation } = useMediaPicker()
  const [text, setText, clearText] = useDraft(`chat:${conversationId}`, '')
  const attachments = useChatAttachments(conversationId)
  const { photos, dilemma } = attachments

  const announceTyping = useMemo(
    () =>
      throttle(() => socket.emit('typing', { conversationId }), TYPING_INTERVAL_MS, {
        trailing: false,
      }),
    [conversationId, socket],
  )

  function handleChangeText(nextText) {
    setText(nextText)
    if (nextText !== '') announceTyping()
  }

  function handleSend() {
    const draft = { text, photos, dilemmaId: dilemma?.id, quotedId: quotedMessage?.id }
    buildMessagePayloads(conversationId, draft).forEach((payload) => enqueue('message', payload))
    clearText()
    attachments.clearAttachments()
    announceTyping.cancel()
    onSent()
  }

  function openAttachmentMenu() {
    const selectionLimit = MAX_PHOTO_COUNT - photos.length
    const createPhotoAction = (source, icon) =>
      selectionLimit > 0 && {
        label: t(`composer.${source}`),
        icon,
        onPress: async () => attachments.addPhotos(await pickMedia({ source, selectionLimit })),
      }
    showActionMenu({
      actions: [
        createPhotoAction('library', 'images-outline'),
        createPhotoAction('camera', 'camera-outline'),
        {
          label: t('attachment.dilemma'),
          icon: 'help-circle-outline',
          onPress: () => router.push(`/chats/${conversationId}/dilemmas`),
        },
      ],
    })
  }

  return (
    <ComposerBar
      value={text}
      onChangeText={handleChangeText}
      onSend={handleSend}
      canSend={!preparation && (text.trim() !== '' || photos.length > 0 || Boolean(dilemma))}
      placeholder={t('composer.placeholder')}
      sendLabel={t('common:send')}
      maxCodePoints={MAX_BODY_LENGTH}
      inputRef={inputRef}
      leading={
        <IconButton
          icon="add-circle-outline"
          size={30}
          color="primary"
          label={t('composer.attach')}
          disabled={Boolean(preparation)}
          onPress={openAttachmentMenu}
          style={styles.attachButton}
        />
      }
      accessory={
        <ComposerAttachments
          attachments={attachments}
          quotedMessage={quotedMessage}
          isPreparing={Boolean(preparation)}
          onCancelReply={onCancelReply}
        />
      }
    />
  )
}

const styles = StyleSheet.create({
  attachButton: { marginHorizontal: -spacing.xs },
})
