import { useRouter } from 'expo-router'

/** Returns a function that leaves the screen. After a deep link with no history, it opens the feed. */
export function useGoBack() {
  const router = useRouter()
  return () => (router.canGoBack() ? router.back() : router.replace('/'))
}
