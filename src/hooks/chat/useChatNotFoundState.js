import { useTranslation } from 'react-i18next'

import { useEmptyStateActions } from '../useEmptyStateActions'

/** Returns the EmptyState props for a conversation that the viewer cannot open. */
export function useChatNotFoundState() {
  const { t } = useTranslation('chat')
  const { openMessagesAction } = useEmptyStateActions()
  return {
    icon: 'chatbubbles-outline',
    title: t('chat.notFoundTitle'),
    message: t('chat.notFoundMessage'),
    action: openMessagesAction,
  }
}
