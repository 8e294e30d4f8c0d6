import { useSession } from '../session/useSession'
import { useClockValue } from '../time/useClockValue'

/**
 * Derives what the viewer can do with a dilemma. `isOverdue` is true when the deadline has passed
 * but the cached copy still says open.
 *
 * @param {import('../../api/generated/types').DilemmaCard} dilemma
 */
export function useDilemmaStatus({ author, state, closesAt }) {
  const { accountId } = useSession()
  const isOverdue = useClockValue((nowMs) => state === 'open' && nowMs >= Date.parse(closesAt))

  return {
    isAuthor: author.id === accountId,
    isOpen: state === 'open' && !isOverdue,
    isHidden: state === 'hidden',
    isOverdue,
  }
}
