import { useTranslation } from 'react-i18next'

import { useGoBack } from '../../hooks/useGoBack'
import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'
import { ScrollContainer } from '../ui/ScrollContainer'

export function UnderageScreen() {
  const { t } = useTranslation('auth')
  const goBack = useGoBack()

  return (
    <Screen surface title={t('welcome.createAccount')}>
      <ScrollContainer>
        <EmptyState
          icon="hourglass-outline"
          title={t('onboarding.underage.title')}
          message={t('onboarding.underage.message')}
          action={{ label: t('onboarding.underage.action'), onPress: goBack }}
        />
      </ScrollContainer>
    </Screen>
  )
}
