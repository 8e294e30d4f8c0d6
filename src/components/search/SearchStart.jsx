import { useTranslation } from 'react-i18next'

import { useOpenSearchResult } from '../../hooks/search/useOpenSearchResult'
import { useRecentSearches } from '../../hooks/search/useRecentSearches'
import { usePopularTags } from '../../hooks/search/useSearchQueries'
import { useSuggestedUsers } from '../../hooks/users/useUserQueries'
import { Button } from '../ui/Button'
import { Chip } from '../ui/Chip'
import { EmptyState } from '../ui/EmptyState'
import { ErrorState } from '../ui/ErrorState'
import { ScrollContainer } from '../ui/ScrollContainer'
import { SuggestedUsers } from '../users/SuggestedUsers'
import { ChipCard } from './ChipCard'
import { TagCard, TagCardSkeleton } from './TagCard'

/** What Search shows before anything is typed. */
export function SearchStart() {
  const { t } = useTranslation('search')
  const tags = usePopularTags('')
  const suggestions = useSuggestedUsers()
  const refresh = () => Promise.all([tags.refetch(), suggestions.refetch()])

  function renderTags() {
    if (tags.isLoading) return <TagCardSkeleton />
    if (!tags.data)
      return <ErrorState compact={Boolean(suggestions.data)} error={tags.error} onRetry={refresh} />
    if (tags.data.length > 0) return <TagCard title={t('popularTags')} tags={tags.data} />
    return (
      <EmptyState
        compact
        icon="search-outline"
        title={t('start.title')}
        message={t('start.message')}
      />
    )
  }

  return (
    <ScrollContainer keyboardDismissMode="on-drag" onRefresh={refresh}>
      <RecentSearches />
      {renderTags()}
      <SuggestedUsers />
    </ScrollContainer>
  )
}

function RecentSearches() {
  const { t } = useTranslation('search')
  const { searches, clearSearches } = useRecentSearches()
  const openSearchResult = useOpenSearchResult()
  if (searches.length === 0) return null

  return (
    <ChipCard
      title={t('recent')}
      action={
        <Button
          variant="text"
          size="small"
          label={t('clear')}
          accessibilityLabel={t('clearLabel')}
          onPress={clearSearches}
        />
      }
    >
      {searches.map((search) => (
        <Chip
          key={search}
          icon="time-outline"
          label={search}
          onPress={() => openSearchResult(search)}
        />
      ))}
    </ChipCard>
  )
}
