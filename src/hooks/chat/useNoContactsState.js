import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

/** Returns the EmptyState props for a recipient list without rows. */
export function useNoContactsState(searchText) {
  const { t } = useTranslation('chat')
  const router = useRouter()
  const text = searchText.trim()
  return {
    icon: text ? 'search-outline' : 'people-outline',
    title: text ? t('picker.noMatchTitle', { text }) : t('picker.emptyTitle'),
    message: t(text ? 'picker.noMatchMessage' : 'picker.emptyMessage'),
    action: { label: t('picker.emptyAction'), onPress: () => router.dismissTo('/search') },
    compact: Boolean(text),
  }
}
