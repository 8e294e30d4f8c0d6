import { useTranslation } from 'react-i18next'

import { ModerationLog } from '../../../components/moderation/ModerationLog'
import { ModeratorGate } from '../../../components/moderation/ModeratorGate'
import { Screen } from '../../../components/ui/Screen'

export default function ModerationLogScreen() {
  const { t } = useTranslation('moderation')

  return (
    <Screen title={t('log.title')}>
      <ModeratorGate>
        <ModerationLog />
      </ModeratorGate>
    </Screen>
  )
}
