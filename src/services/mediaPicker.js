import { requestCameraPermissionsAsync } from 'expo-image-picker'
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library'

import { launchImagePicker } from './launchImagePicker'

const IS_WRITE_ONLY = false
const LIBRARY_MEDIA_TYPES = ['photo', 'video']

// With access to selected photos only, Android 14 shows its prompt again on every request.
async function requestLibraryPermission() {
  const permission = await getPermissionsAsync(IS_WRITE_ONLY, LIBRARY_MEDIA_TYPES)
  if (permission.granted) return permission
  return requestPermissionsAsync(IS_WRITE_ONLY, LIBRARY_MEDIA_TYPES)
}

export const mediaPicker = {
  /** @param {'library' | 'camera'} source */
  async requestPermission(source) {
    const request = source === 'camera' ? requestCameraPermissionsAsync : requestLibraryPermission
    return (await request()).granted
  },

  pickAssets: launchImagePicker,
}
