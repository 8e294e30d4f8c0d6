import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

/** Android reports 'denied' before the first prompt, so `canAskAgain` decides. */
function getStatus({ granted, canAskAgain }) {
  if (granted) return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync('default', {
    name: 'Tossup',
    importance: Notifications.AndroidImportance.HIGH,
  })
}

export const push = {
  /** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
  getPermissionStatus: async () => getStatus(await Notifications.getPermissionsAsync()),

  /** @returns {Promise<'granted' | 'denied'>} */
  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    await createAndroidChannel()
    const { granted } = await Notifications.requestPermissionsAsync()
    return granted ? 'granted' : 'denied'
  },

  /** Returns the APNs or FCM token, or null when the build has no push credentials. */
  async getToken() {
    try {
      // Before Android 13 permission is granted on install, so `requestPermission` never runs.
      await createAndroidChannel()
      const { data, type } = await Notifications.getDevicePushTokenAsync()
      return { token: data, platform: type }
    } catch {
      return null
    }
  },

  /** Calls `onTap` with the data of each tapped notification, including one that launched the app. */
  subscribeToTaps(onTap) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse()
      onTap(response.notification.request.content.data)
    }
    const launchResponse = Notifications.getLastNotificationResponse()
    if (launchResponse) handleResponse(launchResponse)
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
    return () => subscription.remove()
  },
}
