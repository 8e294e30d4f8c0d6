import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { selectSession } from '../../store/session'
import { MediaImage } from '../media/MediaImage'
import { PhotoViewer } from '../media/PhotoViewer'
import { VideoPlayer } from '../media/VideoPlayer'
import { Icon } from '../ui/Icon'
import { Pressable } from '../ui/Pressable'

const TILE_SIZE = 88
const BLUR_RADIUS = 24

/**
 * Thumbnails of a snapshot's files, which the server gives only to a moderator's token.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').MediaItem[]} props.media - Pictures, or one video.
 * @param {boolean} props.isBlurred
 */
export function EvidenceMedia({ media, isBlurred }) {
  const { t } = useTranslation('moderation')
  const styles = useStyles()
  const { token } = useSelector(selectSession)
  const [openIndex, setOpenIndex] = useState(null)

  const files = useMemo(
    () => media.map((file) => ({ ...file, headers: { Authorization: `Bearer ${token}` } })),
    [media, token],
  )
  const isVideo = files[0].kind === 'video'
  const isOpen = openIndex !== null

  if (isVideo && isOpen) return <VideoPlayer video={files[0]} />

  return (
    <View style={styles.tiles}>
      {files.map((file, index) => (
        <Pressable
          key={file.id}
          aria-label={
            isVideo
              ? t('preview.openVideo')
              : t('media:openPhoto', { position: index + 1, total: files.length })
          }
          onPress={() => setOpenIndex(index)}
          style={styles.tile}
        >
          <MediaImage
            media={file}
            blurRadius={isBlurred ? BLUR_RADIUS : 0}
            style={StyleSheet.absoluteFill}
          />
          {(isVideo || isBlurred) && (
            <View style={styles.disc}>
              <Icon name={isVideo ? 'play' : 'eye-outline'} size={18} color="onMedia" />
            </View>
          )}
        </Pressable>
      ))}
      <PhotoViewer
        photos={files}
        initialIndex={openIndex}
        visible={isOpen}
        onClose={() => setOpenIndex(null)}
      />
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.picture,
    backgroundColor: colors.outline,
  },
  disc: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.scrim },
}))
