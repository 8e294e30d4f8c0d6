import { useTranslation } from 'react-i18next'

import { useRefetchAfterModeration } from '../../hooks/moderation/useModerationActions'
import { useAccount } from '../../hooks/session/useAccount'
import { useEmptyStateActions } from '../../hooks/useEmptyStateActions'
import { EmptyState } from '../ui/EmptyState'
import { QueryState } from '../ui/QueryState'
import { ScrollContainer } from '../ui/ScrollContainer'
import { ModerationSkeleton } from './ModerationSkeleton'

/**
 * Renders `children` for a moderator, and an explanation for anyone else who follows a link.
 *
 * @param {{ children: import('react').ReactNode }} props
 */
export function ModeratorGate({ children }) {
  const { t } = useTranslation('moderation')
  const accountQuery = useAccount()
  const { browseFeedAction } = useEmptyStateActions()
  useRefetchAfterModeration()

  return (
    <QueryState query={accountQuery} skeleton={<ModerationSkeleton />}>
      {({ role }) =>
        role === 'moderator' ? (
          children
        ) : (
          <ScrollContainer>
            <EmptyState
              icon="lock-closed-outline"
              title={t('forbidden.title')}
              message={t('forbidden.message')}
              action={browseFeedAction}
            />
          </ScrollContainer>
        )
      }
    </QueryState>
  )
}
