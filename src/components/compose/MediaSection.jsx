import { memo, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { useMediaPicker } from '../../hooks/media/useMediaPicker'
import { useServices } from '../../hooks/useServices'
import { addMedia, moveMedia, removeMedia } from '../../lib/compose/draft'
import { MAX_PHOTO_COUNT } from '../../lib/compose/limits'
import { PhotoViewer } from '../media/PhotoViewer'
import { VideoPlayer } from '../media/VideoPlayer'
import { AddMediaButton } from './AddMediaButton'
import { PhotoTile } from './PhotoTile'
import { ProgressRow } from './ProgressRow'
import { TileGrid } from './TileGrid'
import { UploadOverlay } from './UploadOverlay'

const SOURCES = ['library', 'camera']

/**
 * The draft's photos or video, and the buttons that add them.
 *
 * @param {object} props
 * @param {import('../../lib/compose/draft').Draft['media']} props.media
 * @param {object} props.uploader
 * @param {Function} props.editDraft
 * @param {(isPreparing: boolean) => void} props.onPreparingChange
 */
export const MediaSection = memo(function MediaSection({
  media,
  uploader,
  editDraft,
  onPreparingChange,
}) {
  const { t } = useTranslation('compose')
  const { localFiles } = useServices()
  const { pickMedia, preparation, cancelPreparation } = useMediaPicker()
  const [viewedIndex, setViewedIndex] = useState(null)
  const isEmpty = media.length === 0
  const isPreparing = preparation !== null
  const localMedia = media.map((item) => ({ ...item, url: localFiles.getUri(item.key) }))

  useEffect(() => onPreparingChange(isPreparing), [isPreparing, onPreparingChange])

  async function pick(source) {
    const selectionLimit = MAX_PHOTO_COUNT - media.length
    const pickedMedia = await pickMedia({ source, selectionLimit, allowsVideo: isEmpty })
    if (pickedMedia.length > 0) editDraft((draft) => addMedia(draft, pickedMedia))
  }

  function remove({ key }) {
    editDraft((draft) => removeMedia(draft, key))
    localFiles.remove(key)
  }

  if (media[0]?.kind === 'video') {
    return (
      <View style={styles.section}>
        <VideoPlayer video={localMedia[0]} />
        <UploadOverlay
          media={media[0]}
          name={t('media.videoName')}
          uploader={uploader}
          onRemove={() => remove(media[0])}
        />
      </View>
    )
  }

  const canAdd = !isPreparing && media.length < MAX_PHOTO_COUNT
  const addButtons = (canAdd ? SOURCES : []).map((source) => (
    <AddMediaButton
      key={source}
      source={source}
      showsLabel={isEmpty}
      onPress={() => pick(source)}
    />
  ))

  return (
    <View style={styles.section}>
      {isEmpty && canAdd && <View style={styles.buttonRow}>{addButtons}</View>}
      {!isEmpty && (
        <TileGrid>
          {media.map((photo, index) => (
            <PhotoTile
              key={photo.key}
              photo={photo}
              index={index}
              photoCount={media.length}
              uploader={uploader}
              onView={() => setViewedIndex(index)}
              onMove={(toIndex) => editDraft((draft) => moveMedia(draft, index, toIndex))}
              onRemove={() => remove(photo)}
            />
          ))}
          {addButtons}
        </TileGrid>
      )}
      {isPreparing && (
        <ProgressRow
          label={t('media.preparing')}
          progress={preparation.progress}
          onCancel={cancelPreparation}
          style={styles.preparation}
        />
      )}
      <PhotoViewer
        photos={localMedia}
        initialIndex={viewedIndex}
        visible={viewedIndex !== null}
        onClose={() => setViewedIndex(null)}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  buttonRow: { flexDirection: 'row', gap: spacing.sm },
  preparation: { marginTop: spacing.sm },
})
