import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ResetConfirmationForm } from '../../components/accounts/ResetConfirmationForm'
import { ResetRequestForm } from '../../components/accounts/ResetRequestForm'
import { Screen } from '../../components/ui/Screen'

export default function ForgotPasswordScreen() {
  const { t } = useTranslation('accounts')
  const params = useLocalSearchParams()
  const [email, setEmail] = useState(params.email ?? '')
  const [isCodeSent, setIsCodeSent] = useState(false)

  function handleCodeSent(recipient) {
    setEmail(recipient)
    setIsCodeSent(true)
  }

  return (
    <Screen
      surface
      title={t('reset.title')}
      onLeadingPress={isCodeSent ? () => setIsCodeSent(false) : undefined}
    >
      {isCodeSent ? (
        <ResetConfirmationForm email={email} />
      ) : (
        <ResetRequestForm initialEmail={email} onCodeSent={handleCodeSent} />
      )}
    </Screen>
  )
}
