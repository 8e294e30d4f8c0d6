import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { useSession } from '../../hooks/session/useSession'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { useServices } from '../../hooks/useServices'
import { describeMessage } from '../../lib/chat/conversations'
import { MediaImage } from '../media/MediaImage'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Pressable } from '../ui/Pressable'
import { Spinner } from '../ui/Spinner'
import { Text } from '../ui/Text'

/**
 * What the next message will carry besides its text.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('../../hooks/chat/useChatAttachments').useChatAttachments>} props.attachments
 * @param {import('../../api/generated/types').Message | null} props.quotedMessage
 * @param {boolean} props.isPreparing - Picked photos are being resized.
 * @param {() => void} props.onCancelReply
 */
export function ComposerAttachments({ attachments, quotedMessage, isPreparing, onCancelReply }) {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const { accountId } = useSession()
  const { localFiles } = useServices()
  const { photos, dilemma, removePhoto, setDilemma } = attachments
  const quotedSender = quotedMessage?.sender

  return (
    <>
      {quotedMessage && (
        <AttachmentBanner
          icon="arrow-undo"
          title={
            quotedSender?.id === accountId
              ? t('composer.replyingToSelf')
              : t('composer.replyingTo', { name: quotedSender?.displayName ?? t('formerMember') })
          }
          text={describeMessage(quotedMessage)}
          removeLabel={t('composer.cancelReply')}
          onRemove={onCancelReply}
        />
      )}
      {dilemma && (
        <AttachmentBanner
          icon="help-circle-outline"
          title={t('attachment.dilemma')}
          text={dilemma.text}
          removeLabel={t('composer.removeDilemma')}
          onRemove={() => setDilemma(null)}
        />
      )}
      {(photos.length > 0 || isPreparing) && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.photos}
        >
          {photos.map((photo, index) => (
            <Pressable
              key={photo.key}
              aria-label={t('composer.removePhoto', { position: index + 1 })}
              onPress={() => removePhoto(photo)}
              style={styles.photo}
            >
              <MediaImage
                media={{ url: localFiles.getUri(photo.key) }}
                style={StyleSheet.absoluteFill}
              />
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} color="onMedia" />
              </View>
            </Pressable>
          ))}
          {isPreparing && <Spinner style={styles.photo} />}
        </ScrollView>
      )}
    </>
  )
}

function AttachmentBanner({ icon, title, text, removeLabel, onRemove }) {
  const styles = useStyles()

  return (
    <View style={styles.banner}>
      <Icon name={icon} size={20} color="primary" />
      <View style={styles.bannerText}>
        <Text variant="captionStrong" color="primary" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {text}
        </Text>
      </View>
      <IconButton
        icon="close"
        size={20}
        color="textSecondary"
        label={removeLabel}
        onPress={onRemove}
      />
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingLeft: spacing.sm },
  bannerText: { flex: 1 },
  photos: { gap: spacing.sm },
  photo: {
    width: 76,
    height: 76,
    overflow: 'hidden',
    borderRadius: radii.picture,
    backgroundColor: colors.surfaceVariant,
  },
  removeIcon: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}))
