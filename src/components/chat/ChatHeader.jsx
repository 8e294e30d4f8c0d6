import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useLeaveConversation } from '../../hooks/chat/useLeaveConversation'
import { useSafetyActions } from '../../hooks/reports/useSafetyActions'
import { useSession } from '../../hooks/session/useSession'
import { useGoBack } from '../../hooks/useGoBack'
import { useOpenProfile } from '../../hooks/users/useOpenProfile'
import { getConversationTitle, getPeer, isGroup } from '../../lib/chat/conversations'
import { IconButton } from '../ui/IconButton'
import { ScreenHeader } from '../ui/ScreenHeader'
import { showActionMenu } from '../ui/SheetHost'
import { ConversationAvatar } from './ConversationAvatar'
import { RenameGroupSheet } from './RenameGroupSheet'

/**
 * @param {object} props
 * @param {import('../../api/generated/types').ConversationDetail} props.conversation
 */
export function ChatHeader({ conversation }) {
  const { t } = useTranslation('chat')
  const router = useRouter()
  const goBack = useGoBack()
  const { accountId } = useSession()
  const openProfile = useOpenProfile()
  const createSafetyActions = useSafetyActions({ leavesOnBlock: true })
  const { createLeaveAction } = useLeaveConversation(goBack)
  const [isRenaming, setIsRenaming] = useState(false)
  const peer = getPeer(conversation, accountId)

  const getGroupDetails = () => ({
    subtitle: t('memberCount', { count: conversation.memberCount }),
    actions: [
      {
        label: t('group.members'),
        icon: 'people-outline',
        onPress: () => router.push(`/chats/${conversation.id}/members`),
      },
      conversation.ownerId === accountId && {
        label: t('group.rename'),
        icon: 'create-outline',
        onPress: () => setIsRenaming(true),
      },
    ],
  })

  const getPeerDetails = () => ({
    subtitle: peer.online ? t('common:online') : `@${peer.handle}`,
    actions: [
      {
        label: t('chat.viewProfile'),
        icon: 'person-outline',
        onPress: () => openProfile(peer),
      },
      ...createSafetyActions({ targetKind: 'user', targetId: peer.id, handle: peer.handle }),
    ],
  })

  const details = isGroup(conversation) ? getGroupDetails() : peer && getPeerDetails()
  const actions = [...(details?.actions ?? []), createLeaveAction(conversation)]

  return (
    <>
      <ScreenHeader
        title={getConversationTitle(conversation, accountId)}
        subtitle={details?.subtitle}
        titleLeading={<ConversationAvatar conversation={conversation} size={38} />}
        onTitlePress={details?.actions[0].onPress}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('messages.options')}
            onPress={() => showActionMenu({ actions })}
          />
        }
      />
      {isGroup(conversation) && (
        <RenameGroupSheet
          group={conversation}
          visible={isRenaming}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  )
}
