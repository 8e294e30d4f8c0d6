import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { TabScreen } from '../../../components/navigation/TabScreen'
import { SearchResults } from '../../../components/search/SearchResults'
import { SearchField } from '../../../components/ui/SearchField'
import { spacing } from '../../../constants/theme'
import { useRecentSearches } from '../../../hooks/search/useRecentSearches'
import { useDebouncedValue } from '../../../hooks/useDebouncedValue'
import { parseSearchQuery } from '../../../lib/searchQuery'

export default function SearchScreen() {
  const { t } = useTranslation('search')
  const [text, setText] = useState('')
  const debouncedText = useDebouncedValue(text)
  const { addSearch } = useRecentSearches()

  function recordTagSearch() {
    const { kind, term } = parseSearchQuery(text)
    if (kind === 'tag' && term !== '') addSearch(`#${term}`)
  }

  return (
    <TabScreen title={t('common:search')}>
      <SearchField
        label={t('field')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={recordTagSearch}
        style={styles.field}
      />
      <SearchResults text={text && debouncedText} />
    </TabScreen>
  )
}

const styles = StyleSheet.create({
  field: { marginTop: spacing.md, marginHorizontal: spacing.md, marginBottom: spacing.xs },
})
