import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Pressable } from '../ui/Pressable'
import { showActionMenu } from '../ui/SheetHost'
import { DraftPhoto } from './DraftPhoto'
import { UploadOverlay } from './UploadOverlay'

/**
 * One of the draft's photos. A tap opens a menu to view, move or remove it.
 *
 * @param {object} props
 * @param {{ key: string }} props.photo
 * @param {number} props.index
 * @param {number} props.photoCount
 * @param {object} props.uploader
 * @param {() => void} props.onView
 * @param {(toIndex: number) => void} props.onMove
 * @param {() => void} props.onRemove
 */
export function PhotoTile({ photo, index, photoCount, uploader, onView, onMove, onRemove }) {
  const { t } = useTranslation('compose')
  const name = t('media.photoName', { position: index + 1 })

  function showMenu() {
    showActionMenu({
      title: t('media:photoPosition', { position: index + 1, total: photoCount }),
      actions: [
        { label: t('media.view'), icon: 'expand-outline', onPress: onView },
        index > 1 && {
          label: t('media.moveFirst'),
          icon: 'play-skip-back-outline',
          onPress: () => onMove(0),
        },
        index > 0 && {
          label: t('media.moveEarlier'),
          icon: 'arrow-back',
          onPress: () => onMove(index - 1),
        },
        index < photoCount - 1 && {
          label: t('media.moveLater'),
          icon: 'arrow-forward',
          onPress: () => onMove(index + 1),
        },
        { label: t('common:remove'), icon: 'trash-outline', destructive: true, onPress: onRemove },
      ],
    })
  }

  return (
    <>
      <Pressable aria-label={t('media.edit', { name })} onPress={showMenu} style={styles.photo}>
        <DraftPhoto mediaKey={photo.key} />
      </Pressable>
      <UploadOverlay media={photo} name={name} uploader={uploader} onRemove={onRemove} />
    </>
  )
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
})
