import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useHandleAvailability } from '../../hooks/auth/useHandleAvailability'
import { getFieldLimits } from '../../lib/validation'
import { FormTextField } from '../forms/FormTextField'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { Spinner } from '../ui/Spinner'
import { AuthForm } from './AuthForm'
import { ProfilePreview } from './ProfilePreview'

const DISPLAY_NAME_LIMITS = getFieldLimits('OnboardingRequest', 'displayName')
const HANDLE_LIMITS = getFieldLimits('OnboardingRequest', 'handle')

const AVAILABILITY_INDICATORS = {
  checking: <Spinner size="small" />,
  available: <Icon name="checkmark-circle" color="primary" />,
  taken: <Icon name="close-circle" color="error" />,
}

const normalizeHandle = (text) => text.trim().replace(/^@/, '')

/** @param {{ onboarding: ReturnType<typeof import('../../hooks/auth/useOnboarding').useOnboarding> }} props */
export function ProfileStep({ onboarding: { form, completeStep } }) {
  const { t } = useTranslation('auth')
  const handle = useWatch({ control: form.control, name: 'handle' })
  const availability = useHandleAvailability(handle)
  const isTaken = availability === 'taken'
  const hint =
    availability === 'available'
      ? t('fields.handleAvailable', { handle })
      : t('fields.handleHint', HANDLE_LIMITS)

  return (
    <AuthForm
      title={t('onboarding.profile.title')}
      subtitle={t('onboarding.profile.subtitle')}
      footer={<Button label={t('common:continue')} disabled={isTaken} onPress={completeStep} />}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('fields.displayName')}
        maxCodePoints={DISPLAY_NAME_LIMITS.maxLength}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('handle')}
      />
      <FormTextField
        control={form.control}
        name="handle"
        label={t('fields.handle')}
        prefix="@"
        transform={normalizeHandle}
        hint={hint}
        error={isTaken ? t('errors:codes.handle_taken') : undefined}
        trailing={AVAILABILITY_INDICATORS[availability]}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={isTaken ? undefined : completeStep}
      />
      <ProfilePreview control={form.control} />
    </AuthForm>
  )
}
