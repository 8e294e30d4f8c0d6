const catalogueContext = require.context('./locales', true, /\.json$/)

/** Every `locales/<language>/<namespace>.json`, in the shape that i18next takes. */
export const resources = {}

for (const path of catalogueContext.keys()) {
  const [, language, namespace] = path.match(/([^/]+)\/([^/]+)\.json$/)
  resources[language] = { ...resources[language], [namespace]: catalogueContext(path) }
}
