import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker'

/**
 * Opens the system picker or the camera and returns the chosen assets, none if cancelled.
 * @param {object} options
 * @param {'library' | 'camera'} options.source
 * @param {('images' | 'videos')[]} options.mediaTypes
 * @param {number} options.selectionLimit
 * @param {number} options.videoMaxDuration Recording limit in seconds.
 * @returns {Promise<import('expo-image-picker').ImagePickerAsset[]>}
 */
export async function launchImagePicker({ source, mediaTypes, selectionLimit, videoMaxDuration }) {
  // Below a quality of 1, Android recompresses a GIF to a still image.
  const commonOptions = { mediaTypes, quality: 1 }
  const { assets } =
    source === 'camera'
      ? await launchCameraAsync({ ...commonOptions, videoMaxDuration })
      : await launchImageLibraryAsync({
          ...commonOptions,
          allowsMultipleSelection: selectionLimit > 1,
          orderedSelection: true,
          selectionLimit,
          // Otherwise iOS fails on a video whose original is only in iCloud.
          shouldDownloadFromNetwork: true,
        })
  return assets ?? []
}
