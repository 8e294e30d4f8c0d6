import { memo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme'
import {
  addOption,
  assignPhotosToOptions,
  canOfferPhotoOptions,
  isOptionBlank,
  removeOption,
  setOptionPhoto,
  updateOption,
} from '../../lib/compose/draft'
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '../../lib/compose/limits'
import { getOptionError } from '../../lib/compose/submission'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'
import { OptionPhotoSheet } from './OptionPhotoSheet'
import { OptionRow } from './OptionRow'

/**
 * @param {object} props
 * @param {import('../../lib/compose/draft').DraftOption[]} props.options
 * @param {import('../../lib/compose/draft').Draft['media']} props.media
 * @param {Function} props.editDraft
 */
export const OptionsCard = memo(function OptionsCard({ options, media, editDraft }) {
  const { t } = useTranslation('compose')
  const inputsRef = useRef([])
  // Only a row that the user has just added takes the focus, not a restored or generated one.
  const [autoFocusIndex, setAutoFocusIndex] = useState(null)
  const [photoSheet, setPhotoSheet] = useState({ visible: false, option: null })
  const hasPhotos = media.length > 0 && media[0].kind !== 'video'
  const canAdd = options.length < MAX_OPTION_COUNT

  function add() {
    setAutoFocusIndex(options.length)
    editDraft(addOption)
  }

  function assignPhotos() {
    setAutoFocusIndex(null)
    editDraft(assignPhotosToOptions)
  }

  function renderOption(option, index) {
    const isLast = index === options.length - 1
    const canRemove = options.length > MIN_OPTION_COUNT || !isOptionBlank(option)
    return (
      <OptionRow
        key={option.id}
        ref={(input) => {
          inputsRef.current[index] = input
        }}
        option={option}
        position={index + 1}
        error={getOptionError(options, index)}
        autoFocus={index === autoFocusIndex}
        returnKeyType={isLast ? 'done' : 'next'}
        submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
        onChangeText={(label) => editDraft((draft) => updateOption(draft, option.id, { label }))}
        onChoosePhoto={hasPhotos ? () => setPhotoSheet({ visible: true, option }) : null}
        onRemove={canRemove ? () => editDraft((draft) => removeOption(draft, option.id)) : null}
      />
    )
  }

  return (
    <Card title={t('options.title')} contentStyle={canAdd && styles.contentWithAddButton}>
      <View style={styles.list}>
        {canOfferPhotoOptions({ media, options }) && (
          <Button
            label={t('options.usePhotos')}
            icon="images-outline"
            variant="tonal"
            size="small"
            onPress={assignPhotos}
          />
        )}
        {options.map(renderOption)}
      </View>
      {canAdd && (
        <Pressable onPress={add} style={styles.addButton}>
          <Icon name="add-circle-outline" color="primary" />
          <Text variant="bodyStrong" color="primary">
            {t('options.add')}
          </Text>
        </Pressable>
      )}
      <OptionPhotoSheet
        visible={photoSheet.visible}
        photos={media}
        selectedKey={photoSheet.option?.mediaKey}
        onSelect={(mediaKey) =>
          editDraft((draft) => setOptionPhoto(draft, photoSheet.option.id, mediaKey))
        }
        onClose={() => setPhotoSheet({ ...photoSheet, visible: false })}
      />
    </Card>
  )
})

const styles = StyleSheet.create({
  contentWithAddButton: { paddingBottom: spacing.xs },
  list: { gap: spacing.sm },
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET,
    marginTop: 2,
  },
})
