import { i18n, resolveLanguage } from '../../src/i18n'
import { resources } from '../../src/i18n/resources'

function flattenCatalogue(node, path = '') {
  if (typeof node === 'string') return [[path, node]]
  return Object.entries(node).flatMap(([key, child]) => flattenCatalogue(child, `${path}/${key}`))
}

function listVariables(text) {
  // A singular form may spell its count out.
  const names = Array.from(text.matchAll(/{{\s*(\w+)/g), ([, name]) => name)
  return [...new Set(names)].filter((name) => name !== 'count').sort()
}

const listKeys = (language) =>
  flattenCatalogue(resources[language])
    .map(([key]) => key)
    .sort()

const mapVariables = (language) =>
  Object.fromEntries(
    flattenCatalogue(resources[language]).map(([key, text]) => [key, listVariables(text)]),
  )

test('the English and Spanish catalogues have the same keys', () => {
  expect(listKeys('es')).toEqual(listKeys('en'))
})

test('each translation uses the variables of its English text', () => {
  expect(mapVariables('es')).toEqual(mapVariables('en'))
})

test.each([
  ['en', 1, '1 vote'],
  ['en', 0, '0 votes'],
  ['en', 12_345, '12,345 votes'],
  ['es', 1, '1 voto'],
  ['es', 12_345, '12.345 votos'],
  ['es', 1_000_000, '1.000.000 votos'],
])('language %s pluralises %d as "%s"', (lng, count, expected) => {
  expect(i18n.t('voteCount', { lng, count })).toBe(expected)
})

test.each([
  ['es', ['en'], 'es'],
  ['system', ['es', 'en'], 'es'],
  ['system', ['fr', 'es'], 'es'],
  ['system', ['fr', null], 'en'],
])(
  'preference %s with system languages %j resolves to %s',
  (preference, languageCodes, expected) => {
    const systemLocales = languageCodes.map((languageCode) => ({ languageCode }))
    expect(resolveLanguage(preference, systemLocales)).toBe(expected)
  },
)
