import { useLocalSearchParams, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { AuthForm } from '../../components/auth/AuthForm'
import { EmailField } from '../../components/auth/EmailField'
import { FormError } from '../../components/forms/FormError'
import { FormTextField } from '../../components/forms/FormTextField'
import { Button } from '../../components/ui/Button'
import { Screen } from '../../components/ui/Screen'
import { spacing } from '../../constants/theme'
import { useSignInForm } from '../../hooks/auth/useSignInForm'
import { useServices } from '../../hooks/useServices'

export default function SignInScreen() {
  const { t } = useTranslation('auth')
  const router = useRouter()
  const params = useLocalSearchParams()
  const { SignInExtras } = useServices()
  const { form, control, submit, isSubmitting, errorMessage } = useSignInForm(params.email)

  function submitCredentials({ email, password }) {
    form.reset({ email, password })
    submit()
  }

  function openForgotPassword() {
    router.push({ pathname: '/forgot-password', params: { email: form.getValues('email').trim() } })
  }

  return (
    <Screen surface title={t('signIn.action')}>
      <AuthForm title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
        <EmailField control={control} onSubmitEditing={() => form.setFocus('password')} />
        <FormTextField
          control={control}
          name="password"
          label={t('fields.password')}
          isPassword
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <Button
          variant="text"
          size="small"
          label={t('signIn.forgotPassword')}
          onPress={openForgotPassword}
          style={styles.forgotPassword}
        />
        <FormError message={errorMessage} />
        <Button label={t('signIn.action')} loading={isSubmitting} onPress={submit} />
        <Button
          variant="tonal"
          label={t('welcome.createAccount')}
          onPress={() => router.dismissTo('/onboarding')}
        />
        {SignInExtras && <SignInExtras onSelect={submitCredentials} />}
      </AuthForm>
    </Screen>
  )
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.sm, marginRight: -spacing.lg },
})
