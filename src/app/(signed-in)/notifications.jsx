import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { NotificationRow } from '../../components/notifications/NotificationRow'
import { PushInvitation } from '../../components/notifications/PushInvitation'
import { IconButton } from '../../components/ui/IconButton'
import { PagedList } from '../../components/ui/PagedList'
import { RowSkeleton } from '../../components/ui/RowSkeleton'
import { Screen } from '../../components/ui/Screen'
import { useNotificationInbox } from '../../hooks/notifications/useNotificationInbox'
import { usePushInvitation } from '../../hooks/notifications/usePushInvitation'
import { useEmptyStateActions } from '../../hooks/useEmptyStateActions'

export default function NotificationsScreen() {
  const { t } = useTranslation('notifications')
  const router = useRouter()
  const { postDilemmaAction } = useEmptyStateActions()
  const { query, newIds } = useNotificationInbox()
  const showsInvitation = usePushInvitation().isVisible && query.items.length > 0

  const settingsButton = (
    <IconButton
      icon="options-outline"
      label={t('settings.open')}
      onPress={() => router.push('/settings/notifications')}
    />
  )

  return (
    <Screen title={t('title')} actions={settingsButton}>
      <PagedList
        grouped
        query={query}
        renderItem={({ item }) => (
          <NotificationRow notification={item} isNew={newIds.has(item.id)} />
        )}
        header={showsInvitation && <PushInvitation />}
        skeleton={<RowSkeleton rowCount={8} />}
        empty={{
          icon: 'notifications-outline',
          title: t('empty.title'),
          message: t('empty.message'),
          action: postDilemmaAction,
        }}
      />
    </Screen>
  )
}
