import { ExpoRoot } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'

import { AppProviders } from './components/providers/AppProviders'

// The root layout hides it. That module loads only after the providers have drawn an empty frame.
SplashScreen.preventAutoHideAsync()

const routeContext = require.context('./app')

/**
 * The whole app. Each entry registers it with its own `services`.
 *
 * @param {{ services: object }} props
 */
export function Root({ services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  )
}
