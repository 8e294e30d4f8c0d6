import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { ActionRow } from '../components/accounts/ActionRow'
import { ExportDataRow } from '../components/accounts/ExportDataRow'
import { SuspensionDetails } from '../components/accounts/SuspensionDetails'
import { Card } from '../components/ui/Card'
import { EmptyState } from '../components/ui/EmptyState'
import { ListRow } from '../components/ui/ListRow'
import { Screen } from '../components/ui/Screen'
import { ScrollContainer } from '../components/ui/ScrollContainer'
import { useAccountStatus } from '../hooks/accounts/useAccountStatus'
import { useDeleteAccount } from '../hooks/accounts/useDeleteAccount'
import { useSignOut } from '../hooks/session/useSignOut'

export default function SuspendedScreen() {
  const { t } = useTranslation('accounts')
  const router = useRouter()
  const statusQuery = useAccountStatus()
  const { requestSignOut, isSigningOut } = useSignOut()
  const { requestDeletion, isDeleting } = useDeleteAccount()

  return (
    <Screen title={t('suspension.title')} leading="none">
      <ScrollContainer onRefresh={statusQuery.refetch}>
        <EmptyState
          compact
          icon="lock-closed-outline"
          title={t('suspension.heading')}
          message={t('suspension.message')}
        />
        <SuspensionDetails query={statusQuery} />
        <Card padded={false}>
          <ListRow
            icon="book-outline"
            title={t('guidelines:title')}
            onPress={() => router.push('/guidelines')}
          />
          <ExportDataRow />
          <ActionRow
            icon="log-out-outline"
            title={t('suspension.signOut')}
            isPending={isSigningOut}
            onPress={requestSignOut}
          />
          <ActionRow
            destructive
            icon="trash-outline"
            title={t('deletion.title')}
            isPending={isDeleting}
            onPress={requestDeletion}
          />
        </Card>
      </ScrollContainer>
    </Screen>
  )
}
