import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { PresenceSwitch } from '../../../components/chat/PresenceSwitch'
import { ModerationQueueRow } from '../../../components/moderation/ModerationQueueRow'
import { SupportRow } from '../../../components/accounts/SupportRow'
import { Avatar } from '../../../components/ui/Avatar'
import { Card } from '../../../components/ui/Card'
import { ListRow } from '../../../components/ui/ListRow'
import { Screen } from '../../../components/ui/Screen'
import { ScrollContainer } from '../../../components/ui/ScrollContainer'
import { SectionHeader } from '../../../components/ui/SectionHeader'
import { useAccount } from '../../../hooks/session/useAccount'
import { useSignOut } from '../../../hooks/session/useSignOut'
import { usePreference } from '../../../hooks/usePreference'

export default function SettingsScreen() {
  const { t } = useTranslation('settings')
  const router = useRouter()
  const { data: account } = useAccount()
  const [appearance] = usePreference('appearance')
  const [language] = usePreference('language')
  const { requestSignOut, isSigningOut } = useSignOut()

  return (
    <Screen title={t('title')}>
      <ScrollContainer>
        <Card padded={false}>
          <ListRow
            leading={<Avatar user={account} size={48} />}
            title={t('account.title')}
            subtitle={t('account.summary')}
            onPress={() => router.push('/settings/account')}
          />
        </Card>
        <ModerationQueueRow />
        <SectionHeader title={t('sections.privacy')} />
        <Card padded={false}>
          <PresenceSwitch />
          <ListRow
            icon="ban-outline"
            title={t('blocked.title')}
            onPress={() => router.push('/settings/blocked')}
          />
        </Card>
        <SectionHeader title={t('sections.preferences')} />
        <Card padded={false}>
          <ListRow
            icon="notifications-outline"
            title={t('notifications')}
            onPress={() => router.push('/settings/notifications')}
          />
          <ListRow
            icon="contrast-outline"
            title={t('appearance.title')}
            value={t(`appearance.${appearance}`)}
            onPress={() => router.push('/settings/appearance')}
          />
          <ListRow
            icon="language-outline"
            title={t('language.title')}
            value={t(`language.${language}`)}
            onPress={() => router.push('/settings/language')}
          />
        </Card>
        <SectionHeader title={t('sections.help')} />
        <Card padded={false}>
          <ListRow
            icon="book-outline"
            title={t('guidelines')}
            onPress={() => router.push('/guidelines')}
          />
          {account && <SupportRow email={account.supportEmail} />}
        </Card>
        <Card padded={false}>
          <ListRow
            destructive
            icon="log-out-outline"
            title={t('signOut')}
            showChevron={false}
            disabled={isSigningOut}
            onPress={requestSignOut}
          />
        </Card>
      </ScrollContainer>
    </Screen>
  )
}
