import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { NewPasswordField } from '../../../components/accounts/NewPasswordField'
import { FormError } from '../../../components/forms/FormError'
import { FormTextField } from '../../../components/forms/FormTextField'
import { Button } from '../../../components/ui/Button'
import { Card } from '../../../components/ui/Card'
import { FormContainer } from '../../../components/ui/FormContainer'
import { Notice } from '../../../components/ui/Notice'
import { Screen } from '../../../components/ui/Screen'
import { spacing } from '../../../constants/theme'
import { useChangePasswordForm } from '../../../hooks/accounts/useChangePasswordForm'

export default function ChangePasswordScreen() {
  const { t } = useTranslation('accounts')
  const { form, control, submit, isSubmitting, errorMessage } = useChangePasswordForm()

  return (
    <Screen title={t('password.title')}>
      <FormContainer
        footer={<Button label={t('password.save')} loading={isSubmitting} onPress={submit} />}
      >
        <Card contentStyle={styles.fields}>
          <FormTextField
            control={control}
            name="currentPassword"
            label={t('password.current')}
            hint={t('password.forgotten')}
            isPassword
            autoComplete="current-password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <NewPasswordField control={control} onSubmitEditing={submit} />
          <FormError message={errorMessage} />
          <Notice tone="primary" icon="phone-portrait-outline" text={t('password.notice')} />
        </Card>
      </FormContainer>
    </Screen>
  )
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
})
