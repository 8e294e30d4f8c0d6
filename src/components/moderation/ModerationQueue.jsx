import { useTranslation } from 'react-i18next'

import { useModerationQueue } from '../../hooks/moderation/useModerationLists'
import { useQueuePosition } from '../../hooks/moderation/useQueuePosition'
import { EmptyState } from '../ui/EmptyState'
import { PagedList } from '../ui/PagedList'
import { ModerationSkeleton } from './ModerationSkeleton'
import { QueueCard } from './QueueCard'
import { ResolvedCard } from './ResolvedCard'

// The keys reset a card's state when the list recycles its cell.
const renderItem = ({ item }) =>
  item.resolution ? (
    <ResolvedCard key={item.id} item={item} />
  ) : (
    <QueueCard key={item.id} item={item} />
  )

const getItemType = (item) => (item.resolution ? 'resolved' : 'open')

/** @param {{ onOpenLog: () => void }} props */
export function ModerationQueue({ onOpenLog }) {
  const { t } = useTranslation('moderation')
  const query = useModerationQueue()
  const listRef = useQueuePosition(query.items)

  const { items, hasNextPage } = query
  const isCleared = items.length > 0 && !hasNextPage && items.every((item) => item.resolution)

  return (
    <PagedList
      ref={listRef}
      query={query}
      renderItem={renderItem}
      getItemType={getItemType}
      skeleton={<ModerationSkeleton />}
      empty={{
        icon: 'shield-checkmark-outline',
        title: t('queue.emptyTitle'),
        message: t('queue.emptyMessage'),
        action: { label: t('queue.openLog'), onPress: onOpenLog },
      }}
      footer={
        isCleared && (
          <EmptyState
            compact
            icon="shield-checkmark-outline"
            title={t('queue.clearedTitle')}
            action={{ label: t('queue.checkAgain'), onPress: query.refresh }}
          />
        )
      }
    />
  )
}
