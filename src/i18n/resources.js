import isPlainObject from 'lodash/isPlainObject'

const catalogueContext = require.context('./locales', true, /\.json$/)

// Spanish has the plural category `many` for exact millions, whose wording is that of `other`.
function addManyForms(catalogue) {
  const result = {}
  for (const [key, value] of Object.entries(catalogue)) {
    result[key] = isPlainObject(value) ? addManyForms(value) : value
    if (key.endsWith('_other')) result[key.replace(/other$/, 'many')] ??= value
  }
  return result
}

/** Every `locales/<language>/<namespace>.json`, in the shape that i18next takes. */
export const resources = {}

for (const path of catalogueContext.keys()) {
  const [, language, namespace] = path.match(/([^/]+)\/([^/]+)\.json$/)
  resources[language] = {
    ...resources[language],
    [namespace]: addManyForms(catalogueContext(path)),
  }
}
