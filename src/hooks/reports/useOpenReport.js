import { useRouter } from 'expo-router'
import { useCallback } from 'react'

/** Returns `openReport({ targetKind, targetId, handle })`. `handle` is the target's author. */
export function useOpenReport() {
  const router = useRouter()
  return useCallback((params) => router.push({ pathname: '/report', params }), [router])
}
