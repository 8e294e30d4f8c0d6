import Constants from 'expo-constants'
import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker'

import { phoneServices } from '../src/services/phoneServices'
import { buildServerUrl } from './serverUrl'

export const expoGoServices = {
  ...phoneServices,
  serverUrl: buildServerUrl(new URL(`http://${Constants.expoConfig.hostUri}`).hostname),
  mediaPicker: {
    ...phoneServices.mediaPicker,
    // Expo Go on Android lacks the manifest permissions that expo-media-library requests.
    async requestPermission(source) {
      const request =
        source === 'camera' ? requestCameraPermissionsAsync : requestMediaLibraryPermissionsAsync
      return (await request()).granted
    },
  },
}
