import { ExpoRoot } from 'expo-router'

import { AppProviders } from './components/providers/AppProviders'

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
