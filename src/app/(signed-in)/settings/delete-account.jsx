import { useTranslation } from 'react-i18next'

import { ExportDataRow } from '../../../components/accounts/ExportDataRow'
import { IconList } from '../../../components/accounts/IconList'
import { Button } from '../../../components/ui/Button'
import { Card } from '../../../components/ui/Card'
import { Notice } from '../../../components/ui/Notice'
import { Screen } from '../../../components/ui/Screen'
import { ScreenFooter } from '../../../components/ui/ScreenFooter'
import { ScrollContainer } from '../../../components/ui/ScrollContainer'
import { useDeleteAccount } from '../../../hooks/accounts/useDeleteAccount'

const ERASED_ICONS = {
  profile: 'person-outline',
  dilemmas: 'images-outline',
  conversations: 'chatbubbles-outline',
  relationships: 'people-outline',
}
const KEPT_ICONS = { votes: 'stats-chart-outline', reports: 'flag-outline' }

export default function DeleteAccountScreen() {
  const { t } = useTranslation('accounts')
  const { requestDeletion, isDeleting } = useDeleteAccount()

  const buildItems = (group, iconsByName) =>
    Object.entries(iconsByName).map(([name, icon]) => ({
      icon,
      text: t(`deletion.${group}.${name}`),
    }))

  return (
    <Screen title={t('deletion.title')}>
      <ScrollContainer>
        <Notice tone="aura" icon="warning-outline" text={t('deletion.warning')} />
        <Card title={t('deletion.erasedTitle')}>
          <IconList iconColor="error" items={buildItems('erased', ERASED_ICONS)} />
        </Card>
        <Card title={t('deletion.keptTitle')}>
          <IconList iconColor="textSecondary" items={buildItems('kept', KEPT_ICONS)} />
        </Card>
        <Card padded={false}>
          <ExportDataRow />
        </Card>
      </ScrollContainer>
      <ScreenFooter>
        <Button
          variant="danger"
          label={t('deletion.action')}
          loading={isDeleting}
          onPress={requestDeletion}
        />
      </ScreenFooter>
    </Screen>
  )
}
