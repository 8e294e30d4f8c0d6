import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

/** Returns the `action` of an empty state that leads back to the feed. */
export function useBrowseFeedAction() {
  const { t } = useTranslation()
  const router = useRouter()
  return { label: t('browseFeed'), onPress: () => router.dismissTo('/') }
}
