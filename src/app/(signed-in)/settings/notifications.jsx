import { useTranslation } from 'react-i18next'

import { NotificationSwitches } from '../../../components/notifications/NotificationSwitches'
import { PushPermissionCard } from '../../../components/notifications/PushPermissionCard'
import { QueryState } from '../../../components/ui/QueryState'
import { RowSkeleton } from '../../../components/ui/RowSkeleton'
import { Screen } from '../../../components/ui/Screen'
import { ScrollContainer } from '../../../components/ui/ScrollContainer'
import { useAccount } from '../../../hooks/session/useAccount'

export default function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications')
  const query = useAccount()

  return (
    <Screen title={t('settings.open')}>
      <QueryState query={query} skeleton={<RowSkeleton rowCount={9} />}>
        {(account) => (
          <ScrollContainer>
            <PushPermissionCard />
            <NotificationSwitches account={account} />
          </ScrollContainer>
        )}
      </QueryState>
    </Screen>
  )
}
