import { useTranslation } from 'react-i18next'

import { useEmptyStateActions } from '../useEmptyStateActions'

/** The EmptyState props for a user who does not exist or is not visible to the viewer. */
export function useProfileNotFoundState() {
  const { t } = useTranslation('users')
  const { findPeopleAction } = useEmptyStateActions()

  return {
    icon: 'person-outline',
    title: t('profile.notFoundTitle'),
    message: t('profile.notFoundMessage'),
    action: findPeopleAction,
  }
}
