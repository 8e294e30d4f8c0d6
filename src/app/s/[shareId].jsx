import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router'
import { useCallback } from 'react'

import { useSession } from '../../hooks/session/useSession'
import { usePendingShareId } from '../../hooks/sharing/usePendingShareId'

function getHomeHref({ isSignedIn, isSuspended }) {
  if (!isSignedIn) return '/welcome'
  return isSuspended ? '/suspended' : '/'
}

/** The target of a share link in any session state. It stores the id for `ShareLinkEffects`. */
export default function ShareLinkEntryScreen() {
  const router = useRouter()
  const { shareId } = useLocalSearchParams()
  const [, setPendingShareId] = usePendingShareId()
  const homeHref = getHomeHref(useSession())

  useFocusEffect(
    useCallback(() => {
      setPendingShareId(shareId)
      if (router.canGoBack()) router.back()
      else router.replace(homeHref)
    }, [router, shareId, setPendingShareId, homeHref]),
  )

  return null
}
