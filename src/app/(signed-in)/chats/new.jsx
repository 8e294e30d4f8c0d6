import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ContactPicker } from '../../../components/chat/ContactPicker'
import { GroupNameForm } from '../../../components/chat/GroupNameForm'
import { Button } from '../../../components/ui/Button'
import { Screen } from '../../../components/ui/Screen'
import { Sheet } from '../../../components/ui/Sheet'
import { useMemberSelection } from '../../../hooks/chat/useMemberSelection'
import { useOpenDirectChat } from '../../../hooks/chat/useOpenDirectChat'

export default function NewChatScreen() {
  const { t } = useTranslation('chat')
  const router = useRouter()
  const selection = useMemberSelection(1)
  const { openDirectChat, isOpening } = useOpenDirectChat({ replace: true })
  const [isNaming, setIsNaming] = useState(false)
  const [createdGroup, setCreatedGroup] = useState(null)
  const users = selection.selectedItems
  const isGroup = users.length > 1

  return (
    <Screen title={t('messages.newChat')} subtitle={t('newChat.subtitle')}>
      <ContactPicker
        selection={selection}
        submitButton={
          <Button
            label={t(isGroup ? 'newChat.nameGroup' : 'newChat.start')}
            disabled={users.length === 0}
            loading={isOpening}
            onPress={() => (isGroup ? setIsNaming(true) : openDirectChat(users[0]))}
          />
        }
      />
      <Sheet
        visible={isNaming && !createdGroup}
        title={t('newChat.nameGroup')}
        onClose={() => setIsNaming(false)}
        onHidden={() => createdGroup && router.replace(`/chats/${createdGroup.id}`)}
      >
        <GroupNameForm
          submitLabel={t('newChat.create')}
          request={(api, { name }) =>
            api.createConversation(null, { name, memberIds: users.map(({ id }) => id) })
          }
          onSuccess={setCreatedGroup}
        />
      </Sheet>
    </Screen>
  )
}
