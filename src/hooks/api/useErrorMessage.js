import { useTranslation } from 'react-i18next'

import { translateError } from '../../api/translateError'

/** Returns `translateError`, and re-renders the component when the language changes. */
export function useErrorMessage() {
  useTranslation('errors')
  return translateError
}
