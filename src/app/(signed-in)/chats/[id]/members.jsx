import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { MemberList } from '../../../../components/chat/MemberList'
import { QueryState } from '../../../../components/ui/QueryState'
import { RowSkeleton } from '../../../../components/ui/RowSkeleton'
import { Screen } from '../../../../components/ui/Screen'
import { useChatNotFoundState } from '../../../../hooks/chat/useChatNotFoundState'
import { useConversation } from '../../../../hooks/chat/useConversation'

export default function MembersScreen() {
  const { t } = useTranslation('chat')
  const { id } = useLocalSearchParams()
  const query = useConversation(id)
  const notFoundState = useChatNotFoundState()

  return (
    <Screen title={t('group.members')} subtitle={query.data?.name}>
      <QueryState query={query} skeleton={<RowSkeleton />} notFound={notFoundState}>
        {(group) => <MemberList group={group} />}
      </QueryState>
    </Screen>
  )
}
