import { useRouter } from 'expo-router'

/** Returns `openProfile(user)`. */
export function useOpenProfile() {
  const router = useRouter()
  return ({ handle }) => router.push(`/users/${handle}`)
}
