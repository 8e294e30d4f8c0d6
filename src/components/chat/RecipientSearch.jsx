import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { Chip } from '../ui/Chip'
import { SearchField } from '../ui/SearchField'

/**
 * A search field above the chips of the recipients chosen so far.
 *
 * @param {object} props - Also takes the props of SearchField.
 * @param {ReturnType<typeof import('../../hooks/chat/useSelection').useSelection>} props.selection -
 *   Its items have a `displayName`.
 */
export function RecipientSearch({ selection, ...searchProps }) {
  const { t } = useTranslation('chat')
  const scrollRef = useRef(null)

  return (
    <View style={styles.container}>
      <SearchField {...searchProps} style={styles.field} />
      {selection.selectedItems.length > 0 && (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
          contentContainerStyle={styles.chips}
        >
          {selection.selectedItems.map((item) => (
            <Chip
              key={item.id}
              tone="primary"
              label={item.displayName}
              removeLabel={t('picker.remove', { name: item.displayName })}
              onRemove={() => selection.deselect(item)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.md },
  field: { marginHorizontal: spacing.md },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
})
