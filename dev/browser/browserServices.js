import './preview.css'

import { setStringAsync } from 'expo-clipboard'
import { randomUUID } from 'expo-crypto'

import { launchImagePicker } from '../../src/services/launchImagePicker'
import { buildServerUrl } from '../serverUrl'
import { BrowserDatePicker } from './BrowserDatePicker'
import { createBrowserFiles } from './browserFiles'
import storageKeys from './storageKeys.json'

const doNothing = async () => {}

const createStorage = (key) => ({
  get: async () => localStorage.getItem(key),
  set: async (value) => localStorage.setItem(key, value),
  remove: async () => localStorage.removeItem(key),
})

const sharing = {
  async shareLink({ url }) {
    await setStringAsync(url)
    return 'copied'
  },
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }))
    link.download = name
    link.click()
  },
}

const pushToken = `browser-${randomUUID()}`
const push = {
  getPermissionStatus: async () =>
    localStorage.getItem(storageKeys.pushPermission) ?? 'undetermined',
  async requestPermission() {
    const status = localStorage.getItem(storageKeys.pushPermission) ?? 'granted'
    localStorage.setItem(storageKeys.pushPermission, status)
    return status
  },
  getToken: async () => ({ token: pushToken, platform: 'android' }),
  subscribeToTaps: () => () => {},
}

const mediaPicker = {
  requestPermission: async () => localStorage.getItem(storageKeys.mediaPermission) !== 'denied',
  // The browser's picker reports durations in seconds, the phone's in milliseconds.
  async pickAssets(options) {
    const assets = await launchImagePicker(options)
    return assets.map((asset) => ({ ...asset, duration: asset.duration && asset.duration * 1000 }))
  },
}

/** Browser stand-ins for the adapters in src/services/. Tests configure them through localStorage. */
export async function createBrowserServices() {
  return {
    serverUrl: localStorage.getItem(storageKeys.serverUrl) ?? buildServerUrl(location.hostname),
    DatePicker: BrowserDatePicker,
    haptics: { playImpact: doNothing, playSelection: doNothing, playSuccess: doNothing },
    localFiles: await createBrowserFiles(),
    mediaPicker,
    push,
    revocationStorage: createStorage(storageKeys.pendingRevocations),
    sharing,
    systemAppearance: { set: doNothing },
    systemSettings: {
      open: async () => window.alert('On a phone this opens the system settings.'),
    },
    tokenStorage: createStorage(storageKeys.sessionToken),
  }
}
