import DateTimePicker from '@react-native-community/datetimepicker'
import { screen } from '@testing-library/react-native'
import * as ImagePicker from 'expo-image-picker'
import * as MediaLibrary from 'expo-media-library'
import * as Notifications from 'expo-notifications'
import * as SecureStore from 'expo-secure-store'
import { Appearance, Platform, Share } from 'react-native'
import { Video } from 'react-native-compressor'

import { compressVideo } from '../../src/services/compressVideo'
import { phoneServices } from '../../src/services/phoneServices'
import { renderScreen } from '../support/render'

jest.mock('@react-native-community/datetimepicker', () => () => null)
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}))
jest.mock('expo-media-library', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}))
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}))
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }))
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}))

const { DatePicker, mediaPicker, push, sharing, systemAppearance, tokenStorage } = phoneServices
const isAndroid = Platform.OS === 'android'

test('the token is read from the key and keychain class that it was written to', async () => {
  await tokenStorage.set('secret')
  await tokenStorage.get()

  const [[key, , options]] = SecureStore.setItemAsync.mock.calls
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith(key, options)
})

test('a shared link is part of the message on Android and a separate item on iOS', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction })

  const result = await sharing.shareLink({ message: 'Vote', url: 'https://tossup.test/s/1' })

  expect(result).toBe('dismissed')
  expect(Share.share).toHaveBeenCalledWith(
    isAndroid
      ? { message: 'Vote\nhttps://tossup.test/s/1' }
      : { message: 'Vote', url: 'https://tossup.test/s/1' },
  )
})

test('the date picker reports the local calendar date, and only the Android dialog then closes', async () => {
  const callbacks = { onChange: jest.fn(), onDismiss: jest.fn() }
  await renderScreen(
    <DatePicker value="" initialValue="2000-01-01" maximumDate="2027-01-01" {...callbacks} />,
  )

  screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date(1995, 3, 4, 23, 30))

  expect(callbacks.onChange).toHaveBeenCalledWith('1995-04-04')
  expect(callbacks.onDismiss).toHaveBeenCalledTimes(isAndroid ? 1 : 0)
})

test('aborting a compression cancels it natively', () => {
  Video.compress.mockImplementation((_uri, { getCancellationId }) => getCancellationId('job'))
  const controller = new AbortController()
  compressVideo('file:///clip.mov', { signal: controller.signal })

  controller.abort()

  expect(Video.cancelCompression).toHaveBeenCalledWith('job')
})

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the appearance %s sets the native colour scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {})

  systemAppearance.set(appearance)

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme)
})

describe('mediaPicker', () => {
  test('asks for the permission of the chosen source', async () => {
    MediaLibrary.getPermissionsAsync.mockResolvedValue({ granted: false })
    MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: true })
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })

    expect(await mediaPicker.requestPermission('library')).toBe(true)
    expect(await mediaPicker.requestPermission('camera')).toBe(false)
  })

  test('does not prompt again after access to selected photos was granted', async () => {
    MediaLibrary.getPermissionsAsync.mockResolvedValue({
      granted: true,
      accessPrivileges: 'limited',
    })

    expect(await mediaPicker.requestPermission('library')).toBe(true)
    expect(MediaLibrary.requestPermissionsAsync).not.toHaveBeenCalled()
  })

  test('lets the library download an original from iCloud', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [] })

    await mediaPicker.pickAssets({ source: 'library', selectionLimit: 1 })

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ shouldDownloadFromNetwork: true }),
    )
  })

  test('returns no assets when the picker is cancelled', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null })

    expect(await mediaPicker.pickAssets({ source: 'library', selectionLimit: 3 })).toEqual([])
  })
})

describe('push', () => {
  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('the permission %j has the status %s', async (permission, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission)

    expect(await push.getPermissionStatus()).toBe(expectedStatus)
  })

  test('a channel is created before the prompt on Android only', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true })

    expect(await push.requestPermission()).toBe('granted')
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0)
  })

  test('a channel is also created with the token, which may follow no prompt', async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'token', type: Platform.OS })

    expect(await push.getToken()).toEqual({ token: 'token', platform: Platform.OS })
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0)
  })

  test('a build without push credentials has no token', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(
      new Error('Firebase is not initialised'),
    )

    expect(await push.getToken()).toBeNull()
  })

  test('the tap that launched the app is delivered and cleared', () => {
    const data = { kind: 'vote' }
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: { data } } },
    })
    const onTap = jest.fn()

    push.subscribeToTaps(onTap)

    expect(onTap.mock.calls).toEqual([[data]])
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1)
  })
})
