import { useQueryClient } from '@tanstack/react-query'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'
import { ScrollContainer } from '../ui/ScrollContainer'

/**
 * The root layout's error boundary: replaces a route tree that threw while rendering.
 *
 * @param {import('expo-router').ErrorBoundaryProps} props
 */
export function RecoveryScreen({ retry }) {
  const { t } = useTranslation('errors')
  const queryClient = useQueryClient()

  useEffect(() => {
    SplashScreen.hide()
  }, [])

  // A cached response may be what failed to render. The queue and drafts are kept.
  function recover() {
    queryClient.clear()
    retry()
  }

  return (
    <Screen leading="none" title={t('common:appName')}>
      <ScrollContainer>
        <EmptyState
          icon="construct-outline"
          title={t('recovery.title')}
          message={t('recovery.message')}
          action={{ label: t('recovery.action'), onPress: recover }}
        />
      </ScrollContainer>
    </Screen>
  )
}
