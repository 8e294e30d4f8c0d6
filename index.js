import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'

import { Root } from './src/Root'
import { compressVideo } from './src/services/compressVideo'
import { phoneServices } from './src/services/phoneServices'

const services = {
  ...phoneServices,
  serverUrl: Constants.expoConfig.extra.serverUrl,
  compressVideo,
}

registerRootComponent(function App() {
  return <Root services={services} />
})
