import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useOtherSessions } from '../../hooks/accounts/useOtherSessions'
import { Card } from '../ui/Card'
import { ListRow } from '../ui/ListRow'
import { SectionHeader } from '../ui/SectionHeader'
import { ActionRow } from './ActionRow'
import { ExportDataRow } from './ExportDataRow'

/** The settings for password, other devices, export and deletion. */
export function AccountSecuritySection() {
  const { t } = useTranslation('accounts')
  const router = useRouter()
  const { sessionCount, requestRevocation, isRevoking } = useOtherSessions()

  return (
    <>
      <SectionHeader title={t('sections.security')} />
      <Card padded={false}>
        <ListRow
          icon="key-outline"
          title={t('password.title')}
          onPress={() => router.push('/settings/password')}
        />
        <ActionRow
          icon="phone-portrait-outline"
          title={t('devices.title')}
          subtitle={
            sessionCount === undefined
              ? t('devices.unknownCount')
              : t('devices.count', { count: sessionCount })
          }
          isPending={isRevoking}
          onPress={requestRevocation}
        />
      </Card>
      <SectionHeader title={t('sections.data')} />
      <Card padded={false}>
        <ExportDataRow />
        <ListRow
          destructive
          icon="trash-outline"
          title={t('deletion.title')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </Card>
    </>
  )
}
