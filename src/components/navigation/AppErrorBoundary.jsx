import * as SplashScreen from 'expo-splash-screen'
import { useEffect } from 'react'

import { ErrorState } from '../ui/ErrorState'
import { Screen } from '../ui/Screen'

/**
 * Replaces a route tree that threw while rendering.
 *
 * @param {import('expo-router').ErrorBoundaryProps} props
 */
export function AppErrorBoundary({ retry }) {
  useEffect(() => {
    SplashScreen.hide()
  }, [])

  return (
    <Screen header={null}>
      <ErrorState onRetry={retry} />
    </Screen>
  )
}
