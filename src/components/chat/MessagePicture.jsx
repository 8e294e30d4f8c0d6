import clamp from 'lodash/clamp'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { defineStyles } from '../../hooks/theme/defineStyles'
import { useServices } from '../../hooks/useServices'
import { MediaImage } from '../media/MediaImage'
import { PhotoViewer } from '../media/PhotoViewer'
import { Pressable } from '../ui/Pressable'
import { ConcealedContent } from './ConcealedContent'

const MIN_ASPECT_RATIO = 0.75
const MAX_ASPECT_RATIO = 2

/**
 * @param {object} props
 * @param {object} props.media - The server's media, or the local copy of a queued message.
 * @param {boolean} props.isConcealed - Shows the picture only after a press.
 * @param {object} props.accessibilityProps
 * @param {object} [props.style]
 */
export function MessagePicture({ media, isConcealed, accessibilityProps, style }) {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const { localFiles } = useServices()
  const [isRevealed, setIsRevealed] = useState(false)
  const [isViewerOpen, setIsViewerOpen] = useState(false)
  const photo = media.key ? { ...media, url: localFiles.getUri(media.key) } : media
  const aspectRatio = clamp(media.width / media.height || 1, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO)

  if (isConcealed && !isRevealed) {
    return (
      <ConcealedContent
        {...accessibilityProps}
        text={t('message.reveal', { kind: t(`attachment.${media.kind}`) })}
        onPress={() => setIsRevealed(true)}
        style={style}
      />
    )
  }

  return (
    <>
      <Pressable
        {...accessibilityProps}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, { aspectRatio }, style]}
      >
        {/* A thumbnail is a still image, so a GIF needs its full file to play. */}
        <MediaImage
          media={photo}
          variant={media.kind === 'gif' ? 'full' : 'thumbnail'}
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      </Pressable>
      <PhotoViewer photos={[photo]} visible={isViewerOpen} onClose={() => setIsViewerOpen(false)} />
    </>
  )
}

const useStyles = defineStyles((colors) => ({
  frame: { width: '100%', backgroundColor: colors.outline },
}))
