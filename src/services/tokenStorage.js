import * as SecureStore from 'expo-secure-store'

const TOKEN_KEY = 'sessionToken'
// A tapped notification can launch the app before the device has finished unlocking.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** Stores the session token in the iOS Keychain or the Android Keystore. */
export const tokenStorage = {
  get: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  set: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  remove: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
}
