import createConfig from '../app.config'
import { expo as config } from '../app.json'

function buildReleaseConfig(serverUrl, overrides) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'production', TOSSUP_SERVER_URL: serverUrl })
  return createConfig({ config: { ...config, ...overrides } })
}

afterEach(() => jest.restoreAllMocks())

test('share links on the server’s host open the app', () => {
  const { ios, android } = buildReleaseConfig('https://tossup.test/')

  expect(ios.associatedDomains).toEqual(['applinks:tossup.test'])
  expect(android.intentFilters[0].data).toEqual([
    { scheme: 'https', host: 'tossup.test', pathPrefix: '/s/' },
  ])
})

test('the server URL joins the other extra values', () => {
  const { extra } = buildReleaseConfig('https://tossup.test/', { extra: { eas: {} } })

  expect(extra).toEqual({ eas: {}, serverUrl: 'https://tossup.test' })
})

test.each([undefined, 'http://tossup.test'])('a release build refuses the server URL %s', (url) => {
  expect(() => buildReleaseConfig(url)).toThrow(/TOSSUP_SERVER_URL must/)
})
