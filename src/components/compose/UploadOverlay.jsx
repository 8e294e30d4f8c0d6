import { useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Icon } from '../ui/Icon'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'
import { ProgressRing } from './ProgressRing'

/**
 * Covers a draft's photo or video with its upload progress or failure, and a button to remove it.
 *
 * @param {object} props
 * @param {{ key: string }} props.media
 * @param {string} props.name - How labels refer to the file, such as "photo 2".
 * @param {object} props.uploader
 * @param {() => void} props.onRemove - Also cancels the upload.
 */
export function UploadOverlay({ media, name, uploader, onRemove }) {
  const { t } = useTranslation('compose')
  const styles = useStyles()
  const status = useSyncExternalStore(
    uploader.store.subscribe,
    () => uploader.store.getState()[media.key],
  )
  const isUploading = Boolean(status) && !status.error

  return (
    <>
      {isUploading && (
        <View style={styles.cover}>
          <ProgressRing
            progress={status.progress}
            label={t('media.uploading', { name })}
            color="onMedia"
          />
        </View>
      )}
      {status?.error && (
        <Pressable
          aria-label={t('media.retry', { name })}
          onPress={() => uploader.retryFailed([media])}
          style={[styles.cover, styles.failed]}
        >
          <Icon name="refresh" size={22} color="onMedia" />
          <Text variant="badge" color="onMedia" numberOfLines={1}>
            {t('common:retry')}
          </Text>
        </Pressable>
      )}
      <Pressable
        aria-label={t(isUploading ? 'media.cancelUpload' : 'media.remove', { name })}
        onPress={onRemove}
        style={styles.removeTarget}
      >
        <View style={styles.removeDisc}>
          <Icon name="close" size={15} color="onMedia" />
        </View>
      </Pressable>
    </>
  )
}

const useStyles = defineStyles((colors) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.md,
    borderRadius: radii.picture,
    backgroundColor: colors.scrim,
  },
  failed: { borderWidth: 2, borderColor: colors.error },
  removeTarget: {
    position: 'absolute',
    top: -10,
    right: -10,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.scrim },
}))
