import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useProfileNotFoundState } from '../../hooks/users/useProfileNotFoundState'
import { useFollows } from '../../hooks/users/useUserQueries'
import { EmptyState } from '../ui/EmptyState'
import { PagedList } from '../ui/PagedList'
import { RowSkeleton } from '../ui/RowSkeleton'
import { Screen } from '../ui/Screen'
import { ScrollContainer } from '../ui/ScrollContainer'
import { FollowableUserRow } from './FollowableUserRow'

const renderUser = ({ item }) => <FollowableUserRow user={item} />

/**
 * The followers of the route's `handle`, or the people whom that user follows.
 *
 * @param {{ direction: 'followers' | 'following' }} props
 */
export function FollowListScreen({ direction }) {
  const { t } = useTranslation('users')
  const { handle } = useLocalSearchParams()
  const query = useFollows(handle, direction)
  const notFound = useProfileNotFoundState()

  return (
    <Screen title={t(`${direction}.title`)} subtitle={`@${handle}`}>
      {query.error?.status === 404 ? (
        <ScrollContainer>
          <EmptyState {...notFound} />
        </ScrollContainer>
      ) : (
        <PagedList
          grouped
          query={query}
          renderItem={renderUser}
          skeleton={<RowSkeleton />}
          empty={{
            icon: 'people-outline',
            title: t(`${direction}.emptyTitle`),
            message: t(`${direction}.emptyMessage`, { handle }),
            action: notFound.action,
          }}
        />
      )}
    </Screen>
  )
}
