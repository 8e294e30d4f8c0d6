import { useTranslation } from 'react-i18next'

import { useApiForm } from '../../hooks/forms/useApiForm'
import { AuthForm } from '../auth/AuthForm'
import { EmailField } from '../auth/EmailField'
import { FormError } from '../forms/FormError'
import { Button } from '../ui/Button'

/**
 * The first step of a password reset.
 *
 * @param {object} props
 * @param {string} props.initialEmail
 * @param {(email: string) => void} props.onCodeSent
 */
export function ResetRequestForm({ initialEmail, onCodeSent }) {
  const { t } = useTranslation('accounts')
  const { form, control, submit, isSubmitting, errorMessage } = useApiForm({
    schemaName: 'PasswordResetRequest',
    defaultValues: { email: initialEmail },
    request: (api, values) => api.requestPasswordReset(null, values),
    onSuccess: (_data, { email }) => onCodeSent(email.trim()),
  })

  async function skipToCode() {
    if (await form.trigger()) onCodeSent(form.getValues('email').trim())
  }

  return (
    <AuthForm title={t('reset.requestTitle')} subtitle={t('reset.requestSubtitle')}>
      <EmailField control={control} returnKeyType="send" onSubmitEditing={submit} />
      <FormError message={errorMessage} />
      <Button label={t('reset.send')} loading={isSubmitting} onPress={submit} />
      <Button variant="text" size="small" label={t('reset.haveCode')} onPress={skipToCode} />
    </AuthForm>
  )
}
