import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { AccountSecuritySection } from '../../../components/accounts/AccountSecuritySection'
import { Card } from '../../../components/ui/Card'
import { ListRow } from '../../../components/ui/ListRow'
import { Notice } from '../../../components/ui/Notice'
import { QueryState } from '../../../components/ui/QueryState'
import { RowSkeleton } from '../../../components/ui/RowSkeleton'
import { Screen } from '../../../components/ui/Screen'
import { ScrollContainer } from '../../../components/ui/ScrollContainer'
import { useAccount } from '../../../hooks/session/useAccount'
import { formatDate } from '../../../lib/formatters'

export default function AccountScreen() {
  const { t } = useTranslation('settings')
  const router = useRouter()

  return (
    <Screen title={t('account.title')}>
      <QueryState query={useAccount()} skeleton={<RowSkeleton rowCount={4} />}>
        {(account) => (
          <ScrollContainer>
            <Card padded={false}>
              <ListRow
                icon="person-outline"
                title={t('editProfile.title')}
                subtitle={t('editProfile.summary')}
                onPress={() => router.push('/settings/edit-profile')}
              />
            </Card>
            <Card padded={false}>
              <ListRow icon="at" title={t('account.handle')} subtitle={`@${account.handle}`} />
              <ListRow icon="mail-outline" title={t('account.email')} subtitle={account.email} />
              <ListRow
                icon="calendar-outline"
                title={t('account.birthDate')}
                subtitle={formatDate(account.birthDate)}
              />
            </Card>
            <Notice icon="lock-closed-outline" text={t('account.privacyNote')} />
            <AccountSecuritySection />
          </ScrollContainer>
        )}
      </QueryState>
    </Screen>
  )
}
