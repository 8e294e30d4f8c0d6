import { useTranslation } from 'react-i18next'

import { translateFieldError } from '../../api/translateError'

/** Returns `translateFieldError`, and re-renders the component when the language changes. */
export function useFieldErrorMessage() {
  useTranslation('errors')
  return translateFieldError
}
