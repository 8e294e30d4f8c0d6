import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { useOpenSearchResult } from '../../hooks/search/useOpenSearchResult'
import { usePopularTags, useUserSearch } from '../../hooks/search/useSearchQueries'
import { parseSearchQuery } from '../../lib/searchQuery'
import { Card } from '../ui/Card'
import { ListRow } from '../ui/ListRow'
import { PagedList } from '../ui/PagedList'
import { RowSkeleton } from '../ui/RowSkeleton'
import { FollowableUserRow } from '../users/FollowableUserRow'
import { SearchStart } from './SearchStart'
import { TagCard } from './TagCard'
import { TaggedDilemmaList } from './TaggedDilemmaList'

const MAX_TAG_COUNT = 6

/** @param {{ text: string }} props */
export const SearchResults = memo(function SearchResults({ text }) {
  const { kind, term } = parseSearchQuery(text)
  if (term === '') return <SearchStart />

  const Results = { tag: TagResults, person: PeopleResults, any: MixedResults }[kind]
  return <Results key={term} term={term} />
})

function useMatchingTags(term) {
  return usePopularTags(term).data?.slice(0, MAX_TAG_COUNT) ?? []
}

function TagResults({ term }) {
  const { t } = useTranslation('search')
  const otherTags = useMatchingTags(term).filter(({ tag }) => tag !== term)

  return (
    <TaggedDilemmaList
      tag={term}
      keyboardDismissMode="on-drag"
      header={otherTags.length > 0 && <TagCard title={t('tags')} tags={otherTags} />}
    />
  )
}

/** People, under the popular tags that match, or else under a link to the tag as typed. */
function MixedResults({ term }) {
  const { t } = useTranslation('search')
  const openSearchResult = useOpenSearchResult()
  const tags = useMatchingTags(term)
  const isSingleWord = !/\s/.test(term)

  const tagLink = isSingleWord && (
    <Card padded={false}>
      <ListRow
        icon="pricetag-outline"
        title={t('taggedDilemmas', { tag: term })}
        onPress={() => openSearchResult(`#${term}`)}
      />
    </Card>
  )
  const header = tags.length > 0 ? <TagCard title={t('tags')} tags={tags} /> : tagLink
  return <PeopleResults term={term} header={header} />
}

function PeopleResults({ term, header }) {
  const { t } = useTranslation('search')
  const query = useUserSearch(term)
  const openSearchResult = useOpenSearchResult()

  return (
    <PagedList
      grouped
      query={query}
      header={header}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => (
        <FollowableUserRow user={item} onPress={() => openSearchResult(`@${item.handle}`)} />
      )}
      skeleton={<RowSkeleton rowCount={4} />}
      empty={{
        compact: true,
        icon: 'people-outline',
        title: t('noPeople.title'),
        message: t('noPeople.message'),
      }}
    />
  )
}
