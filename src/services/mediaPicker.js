import { requestCameraPermissionsAsync } from 'expo-image-picker'
import { requestPermissionsAsync as requestLibraryPermissionsAsync } from 'expo-media-library'

import { launchImagePicker } from './launchImagePicker'

export const mediaPicker = {
  /** @param {'library' | 'camera'} source */
  async requestPermission(source) {
    const { granted } =
      source === 'camera'
        ? await requestCameraPermissionsAsync()
        : await requestLibraryPermissionsAsync(false, ['photo', 'video'])
    return granted
  },

  pickAssets: launchImagePicker,
}
