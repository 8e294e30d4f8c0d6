import { useRouter } from 'expo-router'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { getFieldLimits } from '../../lib/validation'
import { FormError } from '../forms/FormError'
import { FormTextField } from '../forms/FormTextField'
import { Button } from '../ui/Button'
import { AuthForm } from './AuthForm'
import { EmailField } from './EmailField'
import { GuidelinesField } from './GuidelinesField'

const PASSWORD_LIMITS = getFieldLimits('OnboardingRequest', 'password')

/** @param {{ onboarding: ReturnType<typeof import('../../hooks/auth/useOnboarding').useOnboarding> }} props */
export function CredentialsStep({
  onboarding: { form, completeStep, isSubmitting, errorMessage },
}) {
  const { t } = useTranslation('auth')
  const router = useRouter()
  const { errors } = useFormState({ control: form.control, name: 'email' })
  const openSignIn = () =>
    router.push({ pathname: '/sign-in', params: { email: form.getValues('email').trim() } })

  return (
    <AuthForm
      title={t('onboarding.credentials.title')}
      subtitle={t('onboarding.credentials.subtitle')}
      footer={
        <>
          <FormError message={errorMessage} />
          <Button
            label={t('welcome.createAccount')}
            loading={isSubmitting}
            onPress={completeStep}
          />
        </>
      }
    >
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
      {errors.email?.type === 'email_taken' && (
        <Button
          variant="tonal"
          size="small"
          label={t('onboarding.signInInstead')}
          onPress={openSignIn}
        />
      )}
      <FormTextField
        control={form.control}
        name="password"
        label={t('fields.password')}
        hint={t('fields.passwordHint', { limit: PASSWORD_LIMITS.minLength })}
        isPassword
        autoComplete="new-password"
        returnKeyType="done"
      />
      <GuidelinesField control={form.control} />
    </AuthForm>
  )
}
