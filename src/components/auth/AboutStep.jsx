import { useTranslation } from 'react-i18next'

import { Button } from '../ui/Button'
import { AuthForm } from './AuthForm'
import { BirthDateField } from './BirthDateField'
import { GenderField } from './GenderField'

/** @param {{ onboarding: ReturnType<typeof import('../../hooks/auth/useOnboarding').useOnboarding> }} props */
export function AboutStep({ onboarding: { form, completeStep } }) {
  const { t } = useTranslation('auth')

  return (
    <AuthForm
      title={t('onboarding.about.title')}
      subtitle={t('onboarding.about.subtitle')}
      footer={<Button label={t('common:continue')} onPress={completeStep} />}
    >
      <BirthDateField control={form.control} />
      <GenderField control={form.control} />
    </AuthForm>
  )
}
