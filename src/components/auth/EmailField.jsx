import { useTranslation } from 'react-i18next'

import { FormTextField } from '../forms/FormTextField'

/** The `email` field of a form. Takes the props of `FormTextField`. */
export function EmailField(props) {
  const { t } = useTranslation('auth')

  return (
    <FormTextField
      name="email"
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  )
}
