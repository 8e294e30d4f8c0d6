import * as SecureStore from 'expo-secure-store'

// A tapped notification can launch the app before the device has finished unlocking.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** Stores one string in the iOS Keychain or the Android Keystore. */
const createSecureStorage = (key) => ({
  get: () => SecureStore.getItemAsync(key, STORE_OPTIONS),
  set: (value) => SecureStore.setItemAsync(key, value, STORE_OPTIONS),
  remove: () => SecureStore.deleteItemAsync(key, STORE_OPTIONS),
})

export const tokenStorage = createSecureStorage('sessionToken')

/** The tokens of signed-out sessions that the server has yet to revoke. */
export const revocationStorage = createSecureStorage('pendingRevocations')
