import { useSessionClients } from '../session/useSessionClients'

/** Returns `enqueue(kind, payload)`, `retry(itemId)` and `discard(itemId)`. */
export function useOfflineQueue() {
  const { enqueue, retry, discard } = useSessionClients().offlineQueue
  return { enqueue, retry, discard }
}
