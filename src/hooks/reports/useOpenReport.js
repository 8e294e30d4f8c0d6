import { useRouter } from 'expo-router'
import { useCallback } from 'react'

/**
 * Returns `openReport({ targetKind, targetId, handle })`. `handle` is the target's author.
 *
 * @param {{ leavesOnBlock?: boolean }} [options] - `leavesOnBlock` closes the current screen if the
 *   report ends in a block, for a screen that the block would leave empty.
 */
export function useOpenReport({ leavesOnBlock = false } = {}) {
  const router = useRouter()
  return useCallback(
    (target) =>
      router.push({
        pathname: '/report',
        params: { ...target, ...(leavesOnBlock && { leavesOnBlock }) },
      }),
    [router, leavesOnBlock],
  )
}
