import { useTranslation } from 'react-i18next'

import { Chip } from '../../../components/ui/Chip'
import { PagedList } from '../../../components/ui/PagedList'
import { RowSkeleton } from '../../../components/ui/RowSkeleton'
import { Screen } from '../../../components/ui/Screen'
import { UserRow } from '../../../components/users/UserRow'
import { useEmptyStateActions } from '../../../hooks/useEmptyStateActions'
import { useUnblockUser } from '../../../hooks/users/useUnblockUser'
import { useBlockedUsers } from '../../../hooks/users/useUserQueries'

export default function BlockedUsersScreen() {
  const { t } = useTranslation('settings')
  const query = useBlockedUsers()
  const { browseFeedAction } = useEmptyStateActions()
  const requestUnblock = useUnblockUser()

  const renderUser = ({ item: user }) => (
    <UserRow
      user={user}
      onPress={null}
      trailing={
        <Chip
          tone="primary"
          label={t('users:unblock.confirm')}
          accessibilityLabel={t('users:unblock.action', { handle: user.handle })}
          onPress={() => requestUnblock(user)}
        />
      }
    />
  )

  return (
    <Screen title={t('blocked.title')}>
      <PagedList
        grouped
        query={query}
        renderItem={renderUser}
        skeleton={<RowSkeleton rowCount={3} />}
        empty={{
          icon: 'ban-outline',
          title: t('blocked.emptyTitle'),
          message: t('blocked.emptyMessage'),
          action: browseFeedAction,
        }}
      />
    </Screen>
  )
}
