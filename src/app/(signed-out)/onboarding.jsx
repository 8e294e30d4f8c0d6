import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useTranslation } from 'react-i18next'

import { AboutStep } from '../../components/auth/AboutStep'
import { CredentialsStep } from '../../components/auth/CredentialsStep'
import { ProfileStep } from '../../components/auth/ProfileStep'
import { StepProgress } from '../../components/auth/StepProgress'
import { UnderageScreen } from '../../components/auth/UnderageScreen'
import { Screen } from '../../components/ui/Screen'
import { requestConfirmation } from '../../components/ui/SheetHost'
import { useOnboarding } from '../../hooks/auth/useOnboarding'

const STEP_COMPONENTS = { about: AboutStep, profile: ProfileStep, credentials: CredentialsStep }

export default function OnboardingScreen() {
  const { t } = useTranslation('auth')
  const navigation = useNavigation()
  const onboarding = useOnboarding()
  const { form, stepName, stepIndex, stepCount, isUnderage } = onboarding
  const Step = STEP_COMPONENTS[stepName]

  // Covers the header's button, Android's back button and the iOS swipe.
  usePreventRemove(form.formState.isDirty && !isUnderage, async ({ data }) => {
    if (stepIndex > 0) {
      onboarding.openPreviousStep()
      return
    }
    const isConfirmed = await requestConfirmation({
      title: t('onboarding.leave.title'),
      message: t('onboarding.leave.message'),
      confirmLabel: t('onboarding.leave.confirm'),
    })
    if (isConfirmed) navigation.dispatch(data.action)
  })

  if (isUnderage) return <UnderageScreen />

  return (
    <Screen
      surface
      title={t('welcome.createAccount')}
      actions={<StepProgress stepIndex={stepIndex} stepCount={stepCount} />}
    >
      <Step onboarding={onboarding} />
    </Screen>
  )
}
