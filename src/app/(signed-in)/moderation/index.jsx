import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { ModerationQueue } from '../../../components/moderation/ModerationQueue'
import { ModeratorGate } from '../../../components/moderation/ModeratorGate'
import { IconButton } from '../../../components/ui/IconButton'
import { Screen } from '../../../components/ui/Screen'
import { useQueueCount } from '../../../hooks/moderation/useQueueCount'

export default function ModerationQueueScreen() {
  const { t } = useTranslation('moderation')
  const router = useRouter()
  const { count, isModerator } = useQueueCount()

  const openLog = () => router.push('/moderation/log')

  return (
    <Screen
      title={t('queue.title')}
      subtitle={count === undefined ? undefined : t('queue.count', { count })}
      actions={
        isModerator && <IconButton icon="time-outline" label={t('log.title')} onPress={openLog} />
      }
    >
      <ModeratorGate>
        <ModerationQueue onOpenLog={openLog} />
      </ModeratorGate>
    </Screen>
  )
}
