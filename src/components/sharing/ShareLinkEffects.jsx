import { useRouter, useSegments } from 'expo-router'
import { useEffect } from 'react'

import { usePendingShareId } from '../../hooks/sharing/usePendingShareId'

/** Opens the pending share link as soon as a signed-in screen is showing. */
export function ShareLinkEffects() {
  const router = useRouter()
  const [shareId, setShareId] = usePendingShareId()
  const isOnSignedInScreen = useSegments()[0] === '(signed-in)'

  useEffect(() => {
    if (!shareId || !isOnSignedInScreen) return
    setShareId(null)
    router.push(`/share-links/${encodeURIComponent(shareId)}`)
  }, [shareId, setShareId, isOnSignedInScreen, router])

  return null
}
