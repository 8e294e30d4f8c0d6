import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { spacing } from '../../constants/theme'
import { useEmptyStateActions } from '../../hooks/useEmptyStateActions'
import { PagedList } from '../ui/PagedList'
import { RowSkeleton } from '../ui/RowSkeleton'
import { SearchField } from '../ui/SearchField'

/**
 * A search field above a list of people or conversations.
 *
 * @param {object} props - Also takes the props of PagedList.
 * @param {string} props.searchLabel
 * @param {string} props.searchText
 * @param {(text: string) => void} props.onSearchTextChange
 */
export function RecipientList({ searchLabel, searchText, onSearchTextChange, ...listProps }) {
  const { t } = useTranslation('chat')
  const { findPeopleAction } = useEmptyStateActions()
  const text = searchText.trim()

  return (
    <>
      <SearchField
        label={searchLabel}
        value={searchText}
        onChangeText={onSearchTextChange}
        style={styles.field}
      />
      <PagedList
        grouped
        skeleton={<RowSkeleton />}
        empty={{
          icon: text ? 'search-outline' : 'people-outline',
          title: text ? t('picker.noMatchTitle', { text }) : t('picker.emptyTitle'),
          message: t(text ? 'picker.noMatchMessage' : 'picker.emptyMessage'),
          action: findPeopleAction,
          compact: Boolean(text),
        }}
        {...listProps}
      />
    </>
  )
}

const styles = StyleSheet.create({
  field: { marginTop: spacing.md, marginHorizontal: spacing.md },
})
