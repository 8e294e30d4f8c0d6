import { useEffect } from 'react'

import { findRankIndex } from '../../lib/ranks'
import { useAccount } from '../session/useAccount'
import { useAccountPreference } from '../useAccountPreference'
import { useAuraRules } from './useAuraRules'

/**
 * Reports whether the account's rank is above the highest that this device has acknowledged. That
 * covers a rank reached while the app was closed, and ignores a rank that was lost and regained.
 */
export function useRankUp() {
  const { data: account } = useAccount()
  const thresholds = useAuraRules().data?.ranks ?? []
  const [acknowledgedRank, setAcknowledgedRank] = useAccountPreference('acknowledgedRank', null)
  const rank = account?.rank

  useEffect(() => {
    if (rank && acknowledgedRank === null) setAcknowledgedRank(rank)
  }, [rank, acknowledgedRank, setAcknowledgedRank])

  return {
    account,
    hasRankedUp:
      acknowledgedRank !== null &&
      findRankIndex(thresholds, rank) > findRankIndex(thresholds, acknowledgedRank),
    acknowledgeRank: () => setAcknowledgedRank(rank),
  }
}
