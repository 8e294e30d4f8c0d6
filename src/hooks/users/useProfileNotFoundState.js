import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

/** The EmptyState props for a user who does not exist or is not visible to the viewer. */
export function useProfileNotFoundState() {
  const { t } = useTranslation('users')
  const router = useRouter()

  return {
    icon: 'person-outline',
    title: t('profile.notFoundTitle'),
    message: t('profile.notFoundMessage'),
    action: { label: t('findPeople'), onPress: () => router.navigate('/search') },
  }
}
