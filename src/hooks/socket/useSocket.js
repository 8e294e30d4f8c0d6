import { useSessionClients } from '../session/useSessionClients'

/** @returns {ReturnType<typeof import('../../api/socket').createSocketClient>} */
export function useSocket() {
  return useSessionClients().socket
}
