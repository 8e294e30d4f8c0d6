import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '../components/ui/EmptyState'
import { Screen } from '../components/ui/Screen'
import { ScrollContainer } from '../components/ui/ScrollContainer'
import { useSession } from '../hooks/session/useSession'

export default function NotFoundScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const { isSignedIn } = useSession()

  return (
    <Screen title={t('appName')} leading="none">
      <ScrollContainer>
        <EmptyState
          icon="compass-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{
            label: t('notFound.action'),
            onPress: () => router.replace(isSignedIn ? '/' : '/welcome'),
          }}
        />
      </ScrollContainer>
    </Screen>
  )
}
