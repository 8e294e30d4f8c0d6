// Fast Refresh in the browser requires this import to come first.
import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'
import { LogBox, Platform } from 'react-native'

import { Root } from '../src/Root'
import { TestAccountPicker } from './TestAccountPicker'

LogBox.ignoreLogs([
  // expo-notifications logs these on import in Expo Go, where the notice would cover the tab bar.
  /expo-notifications.*Expo Go/,
  // react-native-modal logs these for every sheet.
  'BackHandler is not supported on web',
  'InteractionManager has been deprecated',
  '`useNativeDriver` is not supported',
])

function registerApp(platformServices) {
  const services = {
    ...platformServices,
    SignInExtras: TestAccountPicker,
    // Neither a browser nor Expo Go has the native compressor.
    compressVideo: async (uri) => uri,
  }
  registerRootComponent(function App() {
    return <Root services={services} />
  })
}

// Each module is loaded on its own platform only: several phone libraries throw on import in a browser.
if (Platform.OS === 'web') {
  const { createBrowserServices } = require('./browser/browserServices')
  createBrowserServices().then(registerApp)
} else {
  const { expoGoServices } = require('./expoGoServices')
  registerApp(expoGoServices)
}
