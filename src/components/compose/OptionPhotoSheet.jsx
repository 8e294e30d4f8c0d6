import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { Pressable } from '../ui/Pressable'
import { Sheet } from '../ui/Sheet'
import { DraftPhoto } from './DraftPhoto'
import { TileGrid } from './TileGrid'

/**
 * Chooses which of the draft's photos an option carries.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {{ key: string }[]} props.photos
 * @param {string | null} props.selectedKey
 * @param {(mediaKey: string | null) => void} props.onSelect
 * @param {() => void} props.onClose
 */
export function OptionPhotoSheet({ visible, photos, selectedKey, onSelect, onClose }) {
  const { t } = useTranslation('compose')
  const styles = useStyles()

  function select(mediaKey) {
    onSelect(mediaKey)
    onClose()
  }

  return (
    <Sheet visible={visible} title={t('options.photoSheetTitle')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('options.photoSheetTitle')}>
        <TileGrid>
          {photos.map(({ key }, index) => (
            <Pressable
              key={key}
              role="radio"
              aria-checked={key === selectedKey}
              aria-label={t('media:photoPosition', { position: index + 1, total: photos.length })}
              onPress={() => select(key)}
              style={styles.tile}
            >
              <DraftPhoto mediaKey={key} />
              {key === selectedKey && (
                <View style={styles.selection}>
                  <View style={styles.check}>
                    <Icon name="checkmark" size={15} color="onPrimary" />
                  </View>
                </View>
              )}
            </Pressable>
          ))}
        </TileGrid>
      </View>
      {Boolean(selectedKey) && (
        <Button label={t('options.noPhoto')} variant="tonal" onPress={() => select(null)} />
      )}
    </Sheet>
  )
}

const useStyles = defineStyles((colors) => ({
  tile: { flex: 1 },
  selection: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.picture,
  },
  check: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.primary },
}))
