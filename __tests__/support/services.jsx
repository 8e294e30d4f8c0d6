import { TextInput } from 'react-native'

export const SERVER_URL = 'https://tossup.test'

/** Stands in for the native picker: `fireEvent.changeText` with 'YYYY-MM-DD' picks that date. */
function FakeDatePicker({ value, onChange }) {
  return <TextInput testID="date-picker" value={value} onChangeText={onChange} />
}

function createTokenStorage(initialValue) {
  let value = initialValue
  return {
    get: jest.fn(async () => value),
    set: jest.fn(async (nextValue) => {
      value = nextValue
    }),
    remove: jest.fn(async () => {
      value = null
    }),
  }
}

const resolveWith = (value) => jest.fn(async () => value)

/** Creates the phone's services. `credentials` is the stored `{ token, accountId }`, or null. */
export function createServices(credentials = null) {
  return {
    serverUrl: SERVER_URL,
    tokenStorage: createTokenStorage(credentials && JSON.stringify(credentials)),
    revocationStorage: createTokenStorage(null),
    DatePicker: FakeDatePicker,
    systemAppearance: { set: jest.fn() },
    systemSettings: { open: resolveWith() },
    sharing: { shareLink: resolveWith('shared'), shareFile: resolveWith() },
    haptics: { playImpact: jest.fn(), playSelection: jest.fn(), playSuccess: jest.fn() },
    push: {
      getPermissionStatus: resolveWith('denied'),
      requestPermission: resolveWith('denied'),
      getToken: resolveWith(null),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    mediaPicker: { requestPermission: resolveWith(true), pickAssets: resolveWith([]) },
    localFiles: {
      store: jest.fn(async (uri) => uri.split('/').pop()),
      getUri: jest.fn((key) => `file:///documents/${key}`),
      getSize: resolveWith(1000),
      remove: resolveWith(),
      clear: resolveWith(),
      createUploadPart: jest.fn(async (key) => key),
    },
    compressVideo: jest.fn(async (uri) => uri),
  }
}
