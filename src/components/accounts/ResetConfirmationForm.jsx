import { useTranslation } from 'react-i18next'

import { useApiMutation } from '../../hooks/api/useApiMutation'
import { useApiForm } from '../../hooks/forms/useApiForm'
import { useSession } from '../../hooks/session/useSession'
import { getFieldLimits } from '../../lib/validation'
import { AuthForm } from '../auth/AuthForm'
import { FormError } from '../forms/FormError'
import { FormTextField } from '../forms/FormTextField'
import { Button } from '../ui/Button'
import { showToast } from '../ui/Toast'
import { NewPasswordField } from './NewPasswordField'

const SCHEMA_NAME = 'PasswordResetConfirmation'
const { maxLength: CODE_LENGTH } = getFieldLimits(SCHEMA_NAME, 'code')

// A pasted code can bring spaces and the words around it.
const extractCode = (text) => text.replace(/\D/g, '').slice(0, CODE_LENGTH)

/**
 * The second step of a password reset, which signs the user in.
 *
 * @param {object} props
 * @param {string} props.email - Where the code was sent.
 */
export function ResetConfirmationForm({ email }) {
  const { t } = useTranslation('accounts')
  const { startSession } = useSession()

  const { form, control, submit, isSubmitting, errorMessage } = useApiForm({
    schemaName: SCHEMA_NAME,
    defaultValues: { code: '', newPassword: '' },
    request: (api, values) => api.confirmPasswordReset(null, { email, ...values }),
    onSuccess: startSession,
  })
  const resend = useApiMutation({
    request: (api) => api.requestPasswordReset(null, { email }),
    onSuccess() {
      form.resetField('code')
      showToast(t('reset.resent'))
    },
  })

  return (
    <AuthForm title={t('reset.confirmTitle')} subtitle={t('reset.confirmSubtitle', { email })}>
      <FormTextField
        control={control}
        name="code"
        label={t('reset.code', { length: CODE_LENGTH })}
        transform={extractCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={control} onSubmitEditing={submit} />
      <FormError message={errorMessage} />
      <Button label={t('reset.confirm')} loading={isSubmitting} onPress={submit} />
      <Button
        variant="text"
        size="small"
        label={t('reset.resend')}
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </AuthForm>
  )
}
