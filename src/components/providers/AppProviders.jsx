import { useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider, useDispatch, useSelector } from 'react-redux'
import { PersistGate } from 'redux-persist/integration/react'

import { monitorConnectivity } from '../../api/connectivity'
import { watchRevocations } from '../../api/sessionRevocation'
import { usePreference } from '../../hooks/usePreference'
import { ServicesContext, useServices } from '../../hooks/useServices'
import { createStore } from '../../store'
import { clockOffsetMeasured } from '../../store/serverClock'
import { DesignProvider } from '../ui/DesignProvider'
import { SessionProvider } from './SessionProvider'

function useConnectivityMonitor() {
  const dispatch = useDispatch()
  const { serverUrl } = useServices()
  useEffect(() => {
    const onClockOffset = (offsetMs) => dispatch(clockOffsetMeasured(offsetMs))
    return monitorConnectivity({ serverUrl, onClockOffset })
  }, [dispatch, serverUrl])
}

/** The providers that read the store. The splash screen stays until the session is restored. */
function StoreConsumers({ children }) {
  const isSessionRestored = useSelector((state) => state.session.isRestored)
  const [appearance] = usePreference('appearance')
  const [language] = usePreference('language')
  const services = useServices()
  useConnectivityMonitor()
  useEffect(() => watchRevocations(services), [services])
  if (!isSessionRestored) return null

  return (
    <SessionProvider>
      <DesignProvider appearance={appearance} language={language}>
        {children}
      </DesignProvider>
    </SessionProvider>
  )
}

/**
 * @param {object} props
 * @param {object} props.services The server address and the phone adapters.
 * @param {React.ReactNode} props.children
 */
export function AppProviders({ services, children }) {
  const [{ store, persistor }] = useState(() => createStore(services))

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <PersistGate persistor={persistor}>
                <StoreConsumers>{children}</StoreConsumers>
              </PersistGate>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
