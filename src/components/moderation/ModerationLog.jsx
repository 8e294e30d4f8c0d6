import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useModerationLog } from '../../hooks/moderation/useModerationLists'
import { PagedList } from '../ui/PagedList'
import { LogCard } from './LogCard'
import { ModerationSkeleton } from './ModerationSkeleton'

// The key resets a card's state when the list recycles its cell.
const renderItem = ({ item }) => <LogCard key={item.id} entry={item} />

export function ModerationLog() {
  const { t } = useTranslation('moderation')
  const router = useRouter()
  const query = useModerationLog()

  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      skeleton={<ModerationSkeleton />}
      empty={{
        icon: 'time-outline',
        title: t('log.emptyTitle'),
        message: t('log.emptyMessage'),
        action: { label: t('log.openQueue'), onPress: () => router.dismissTo('/moderation') },
      }}
    />
  )
}
