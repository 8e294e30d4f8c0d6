/** Adds the settings that depend on TOSSUP_SERVER_URL to app.json. */
module.exports = ({ config }) => {
  const serverUrl = process.env.TOSSUP_SERVER_URL?.replace(/\/+$/, '')
  if (!serverUrl) {
    if (process.env.NODE_ENV === 'production') {
      throw new Error('TOSSUP_SERVER_URL must be set to the https URL of the server')
    }
    return config
  }

  const { hostname, protocol } = new URL(serverUrl)
  // Android blocks cleartext in a release build, where the app would only ever show "Offline".
  if (process.env.NODE_ENV === 'production' && protocol !== 'https:') {
    throw new Error(`TOSSUP_SERVER_URL must use https in a release build; got ${serverUrl}`)
  }
  const shareLinkFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/s/' }],
  }
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [shareLinkFilter] },
    extra: { ...config.extra, serverUrl },
  }
}
