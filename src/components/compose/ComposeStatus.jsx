import sumBy from 'lodash/sumBy'
import { useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { spacing } from '../../constants/theme'
import { useErrorMessage } from '../../hooks/api/useErrorMessage'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { Button } from '../ui/Button'
import { Text } from '../ui/Text'
import { ProgressRow } from './ProgressRow'

/**
 * A bar under the header, where neither scrolling nor the keyboard hides it: the uploads that a
 * post is waiting for, or the reason that an upload or the post failed.
 *
 * @param {object} props
 * @param {{ key: string, kind: string }[]} props.media
 * @param {object} props.uploader
 * @param {boolean} props.isPosting
 * @param {Error | null} props.postError
 * @param {() => void} props.onPost
 */
export function ComposeStatus({ media, uploader, isPosting, postError, onPost }) {
  const { t } = useTranslation('compose')
  const styles = useStyles()
  const translateError = useErrorMessage()
  const statusesByKey = useSyncExternalStore(uploader.store.subscribe, uploader.store.getState)
  const statuses = media.map(({ key }) => statusesByKey[key]).filter(Boolean)

  if (isPosting) {
    if (statuses.length === 0) return null
    const progress = 1 - sumBy(statuses, (status) => 1 - (status.progress ?? 0)) / media.length
    return (
      <ProgressRow
        label={t(progress < 1 ? 'status.uploading' : 'status.processing')}
        progress={progress}
        onCancel={uploader.cancelAll}
        style={styles.bar}
      />
    )
  }

  const uploadErrors = statuses.map(({ error }) => error).filter(Boolean)
  const error = uploadErrors[0] ?? postError
  if (!error || error.code === 'cancelled') return null

  const uploadFailureKey = media[0]?.kind === 'video' ? 'status.videoFailed' : 'status.photosFailed'
  return (
    <FailureBar
      title={
        uploadErrors.length > 0
          ? t(uploadFailureKey, { count: uploadErrors.length })
          : t('status.postFailed')
      }
      message={`${translateError(error)} ${t('status.draftKept')}`}
      onRetry={postError ? onPost : () => uploader.retryFailed(media)}
    />
  )
}

function FailureBar({ title, message, onRetry }) {
  const { t } = useTranslation()
  const styles = useStyles()
  useAnnouncement(`${title}. ${message}`)

  return (
    <View style={[styles.bar, styles.errorBar]}>
      <View accessible role="alert" style={styles.message}>
        <Text variant="bodyStrong" color="error">
          {title}
        </Text>
        <Text variant="caption">{message}</Text>
      </View>
      <Button label={t('retry')} variant="danger" size="small" onPress={onRetry} />
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  bar: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.primaryContainer,
  },
  errorBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    backgroundColor: colors.errorContainer,
  },
  message: { flex: 1 },
}))
