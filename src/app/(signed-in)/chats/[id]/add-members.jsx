import { useQueryClient } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { storeConversation } from '../../../../api/chatCache'
import { ContactPicker } from '../../../../components/chat/ContactPicker'
import { Button } from '../../../../components/ui/Button'
import { Screen } from '../../../../components/ui/Screen'
import { useApiMutation } from '../../../../hooks/api/useApiMutation'
import { useConversation } from '../../../../hooks/chat/useConversation'
import { useMemberSelection } from '../../../../hooks/chat/useMemberSelection'
import { useGoBack } from '../../../../hooks/useGoBack'

export default function AddMembersScreen() {
  const { t } = useTranslation('chat')
  const { id } = useLocalSearchParams()
  const goBack = useGoBack()
  const queryClient = useQueryClient()
  const { data: group } = useConversation(id)
  const selection = useMemberSelection(group?.memberCount ?? 1)
  const memberIds = selection.selectedItems.map((user) => user.id)
  const addition = useApiMutation({
    request: (api) => api.addMembers({ id }, { memberIds }),
    onSuccess(updatedGroup) {
      storeConversation(queryClient, updatedGroup)
      goBack()
    },
  })
  const count = memberIds.length

  return (
    <Screen title={t('group.add')} subtitle={t('group.addSubtitle')}>
      <ContactPicker
        selection={selection}
        currentMembers={group?.members}
        submitButton={
          <Button
            label={count > 0 ? t('group.addSelected', { count }) : t('group.add')}
            disabled={count === 0}
            loading={addition.isPending}
            onPress={() => addition.mutate()}
          />
        }
      />
    </Screen>
  )
}
