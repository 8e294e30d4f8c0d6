// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import '@formatjs/intl-pluralrules/polyfill-force.js'
import '@formatjs/intl-pluralrules/locale-data/en.js'
import '@formatjs/intl-pluralrules/locale-data/es.js'
import 'moment/locale/es'

import { createInstance } from 'i18next'
import moment from 'moment'
import { initReactI18next } from 'react-i18next'

import { resources } from './resources'

const DEFAULT_LANGUAGE = 'en'

export const i18n = createInstance()

i18n.on('languageChanged', (language) => moment.locale(language))

i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
})

/**
 * Returns the language to display: the preference, or the first supported system language.
 *
 * @param {'system' | 'en' | 'es'} preference
 * @param {{ languageCode: string | null }[]} systemLocales - In the user's order of preference.
 */
export function resolveLanguage(preference, systemLocales) {
  const candidates = [preference, ...systemLocales.map((locale) => locale.languageCode)]
  return candidates.find((language) => language in resources) ?? DEFAULT_LANGUAGE
}
