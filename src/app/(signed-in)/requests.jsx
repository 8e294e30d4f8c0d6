import { useTranslation } from 'react-i18next'

import { RequestCard, RequestSkeleton } from '../../components/chat/RequestCard'
import { Notice } from '../../components/ui/Notice'
import { PagedList } from '../../components/ui/PagedList'
import { Screen } from '../../components/ui/Screen'
import { useConversations } from '../../hooks/chat/useConversations'
import { useEmptyStateActions } from '../../hooks/useEmptyStateActions'

const renderRequest = ({ item }) => <RequestCard conversation={item} />

export default function RequestsScreen() {
  const { t } = useTranslation('chat')
  const { openMessagesAction } = useEmptyStateActions()
  const query = useConversations('request')

  return (
    <Screen title={t('requests.title')}>
      <PagedList
        query={query}
        header={
          query.items.length > 0 && (
            <Notice tone="primary" icon="eye-off-outline" text={t('requests.explanation')} />
          )
        }
        renderItem={renderRequest}
        skeleton={<RequestSkeleton />}
        empty={{
          icon: 'mail-open-outline',
          title: t('requests.emptyTitle'),
          message: t('requests.emptyMessage'),
          action: openMessagesAction,
        }}
      />
    </Screen>
  )
}
