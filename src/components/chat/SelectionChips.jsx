import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { spacing } from '../../constants/theme'
import { Chip } from '../ui/Chip'

/**
 * The recipients chosen so far. It belongs below the list, where appearing moves no row.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('../../hooks/chat/useSelection').useSelection>} props.selection -
 *   Its items have a `displayName`.
 */
export function SelectionChips({ selection }) {
  const { t } = useTranslation('chat')
  const scrollRef = useRef(null)
  if (selection.selectedItems.length === 0) return null

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {selection.selectedItems.map((item) => (
        <Chip
          key={item.id}
          tone="primary"
          label={item.displayName}
          removeLabel={t('picker.remove', { name: item.displayName })}
          onRemove={() => selection.deselect(item)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.xs },
  chips: { gap: spacing.sm },
  chip: { maxWidth: 180 },
})
