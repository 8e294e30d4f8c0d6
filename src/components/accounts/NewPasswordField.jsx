import { useTranslation } from 'react-i18next'

import { getFieldLimits } from '../../lib/validation'
import { FormTextField } from '../forms/FormTextField'

const { minLength } = getFieldLimits('PasswordChangeRequest', 'newPassword')

/** The `newPassword` field of a form. Takes the props of `FormTextField`. */
export function NewPasswordField(props) {
  const { t } = useTranslation('accounts')

  return (
    <FormTextField
      name="newPassword"
      label={t('password.new')}
      hint={t('password.hint', { minLength })}
      isPassword
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  )
}
