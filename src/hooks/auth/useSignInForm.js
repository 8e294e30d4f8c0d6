import { useApiForm } from '../forms/useApiForm'
import { useSession } from '../session/useSession'

export function useSignInForm(initialEmail = '') {
  const { startSession } = useSession()
  return useApiForm({
    schemaName: 'SignInRequest',
    defaultValues: { email: initialEmail, password: '' },
    request: (api, values) => api.signIn(null, values),
    onSuccess: startSession,
  })
}
