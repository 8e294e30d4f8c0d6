import { useSessionClients } from '../session/useSessionClients'

/** @returns {ReturnType<typeof import('../../api/client').createApiClient>} */
export function useApi() {
  return useSessionClients().api
}
