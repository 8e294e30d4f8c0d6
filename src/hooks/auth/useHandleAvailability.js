import { accountKeys } from '../../api/queryKeys/account'
import { validateField } from '../../lib/validation'
import { useApiQuery } from '../api/useApiQuery'
import { useDebouncedValue } from '../useDebouncedValue'

/** @returns {'unknown' | 'checking' | 'available' | 'taken'} `unknown` if invalid or unanswered. */
export function useHandleAvailability(handle) {
  const isValid = !validateField('OnboardingRequest', 'handle', handle)
  const isSettled = useDebouncedValue(handle) === handle
  const { data, isError, isPaused } = useApiQuery({
    queryKey: accountKeys.handleAvailability(handle),
    request: (api) => api.getHandleAvailability({ handle }),
    enabled: isValid && isSettled,
  })

  if (!isValid || isError || isPaused) return 'unknown'
  if (!data) return 'checking'
  return data.isAvailable ? 'available' : 'taken'
}
