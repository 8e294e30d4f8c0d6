import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { calculateAge, MINIMUM_AGE, toCalendarDate } from '../../lib/birthDate'
import { useApiForm } from '../forms/useApiForm'
import { useSession } from '../session/useSession'
import { useServerTime } from '../useServerTime'

// The birth date comes first, so that a user under the minimum age enters nothing else.
const STEPS = [
  { name: 'about', fields: ['birthDate', 'gender'] },
  { name: 'profile', fields: ['displayName', 'handle'] },
  { name: 'credentials', fields: ['email', 'password', 'acceptsGuidelines'] },
]

const DEFAULT_VALUES = {
  birthDate: '',
  gender: '',
  displayName: '',
  handle: '',
  email: '',
  password: '',
  acceptsGuidelines: false,
}

function validateChoices({ acceptsGuidelines }) {
  return { acceptsGuidelines: !acceptsGuidelines && { code: 'guidelines_not_accepted' } }
}

/** The sign-up form and its steps. The server receives one request, after the last step. */
export function useOnboarding() {
  const { i18n } = useTranslation()
  const { startSession } = useSession()
  const getServerTime = useServerTime()
  const [stepIndex, setStepIndex] = useState(0)
  const [isUnderage, setIsUnderage] = useState(false)

  const { form, submit, isSubmitting, errorMessage } = useApiForm({
    schemaName: 'OnboardingRequest',
    defaultValues: DEFAULT_VALUES,
    validate: validateChoices,
    errorFields: { handle_taken: 'handle', email_taken: 'email' },
    request: (api, { acceptsGuidelines, ...values }) =>
      api.createAccount(null, { ...values, locale: i18n.language }),
    onSuccess: startSession,
    onError(error) {
      setIsUnderage(error.code === 'underage')
      const hasError = (field) => form.getFieldState(field).invalid
      const invalidStepIndex = STEPS.findIndex(({ fields }) => fields.some(hasError))
      if (invalidStepIndex >= 0) setStepIndex(invalidStepIndex)
    },
  })

  async function completeStep() {
    const { fields } = STEPS[stepIndex]
    // The keyboard would cover the error of a field that is not a text input.
    Keyboard.dismiss()
    // A touched field validates on each change, which clears its error once it is corrected.
    fields.forEach((field) => form.setValue(field, form.getValues(field), { shouldTouch: true }))
    const birthDate = form.getValues('birthDate')
    if (birthDate && calculateAge(birthDate, toCalendarDate(getServerTime())) < MINIMUM_AGE) {
      setIsUnderage(true)
      return
    }
    if (!(await form.trigger(fields, { shouldFocus: true }))) return
    if (stepIndex === STEPS.length - 1) submit()
    else setStepIndex(stepIndex + 1)
  }

  return {
    form,
    stepName: STEPS[stepIndex].name,
    stepIndex,
    stepCount: STEPS.length,
    completeStep,
    openPreviousStep: () => setStepIndex(stepIndex - 1),
    isUnderage,
    isSubmitting,
    errorMessage,
  }
}
