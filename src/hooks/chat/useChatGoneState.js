import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

/** Returns the EmptyState props for a conversation that the viewer cannot open. */
export function useChatGoneState() {
  const { t } = useTranslation('chat')
  const router = useRouter()
  return {
    icon: 'chatbubbles-outline',
    title: t('chat.goneTitle'),
    message: t('chat.goneMessage'),
    action: { label: t('requests.emptyAction'), onPress: () => router.dismissTo('/messages') },
  }
}
