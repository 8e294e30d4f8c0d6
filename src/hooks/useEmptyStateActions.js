import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

/** Returns the next steps that empty states share, each in the shape of EmptyState's `action`. */
export function useEmptyStateActions() {
  const { t } = useTranslation()
  const router = useRouter()
  // From a pushed screen, `navigate` would stack a second set of tabs.
  const openTab = (href) => (router.canDismiss() ? router.dismissTo(href) : router.navigate(href))

  return {
    browseFeedAction: { label: t('browseFeed'), onPress: () => openTab('/') },
    findPeopleAction: { label: t('findPeople'), onPress: () => openTab('/search') },
    openMessagesAction: { label: t('backToMessages'), onPress: () => openTab('/messages') },
    postDilemmaAction: { label: t('postDilemma'), onPress: () => router.push('/compose') },
  }
}
