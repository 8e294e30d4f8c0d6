import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useRef } from 'react'

/** Refetches a stale `query` when the user returns to a screen that stayed mounted, such as a tab. */
export function useRefetchOnFocus({ isStale, refetch }) {
  const isStaleRef = useRef(isStale)
  const hasBlurredRef = useRef(false)

  useEffect(() => {
    isStaleRef.current = isStale
  }, [isStale])

  useFocusEffect(
    useCallback(() => {
      if (hasBlurredRef.current && isStaleRef.current) refetch({ cancelRefetch: false })
      return () => {
        hasBlurredRef.current = true
      }
    }, [refetch]),
  )
}
