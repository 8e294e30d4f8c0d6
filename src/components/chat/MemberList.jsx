import { useQueryClient } from '@tanstack/react-query'
import { useRouter } from 'expo-router'
import sortBy from 'lodash/sortBy'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { invalidateConversations } from '../../api/chatCache'
import { spacing } from '../../constants/theme'
import { useApiMutation } from '../../hooks/api/useApiMutation'
import { useLeaveConversation } from '../../hooks/chat/useLeaveConversation'
import { useSession } from '../../hooks/session/useSession'
import { useOpenProfile } from '../../hooks/users/useOpenProfile'
import { countHiddenMembers } from '../../lib/chat/conversations'
import { Avatar } from '../ui/Avatar'
import { Card } from '../ui/Card'
import { IconButton } from '../ui/IconButton'
import { ListRow } from '../ui/ListRow'
import { ScrollContainer } from '../ui/ScrollContainer'
import { SectionHeader } from '../ui/SectionHeader'
import { requestConfirmation } from '../ui/SheetHost'
import { RenameGroupSheet } from './RenameGroupSheet'

const AVATAR_SIZE = 44

/**
 * A group's members, with the owner's commands and Leave.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').ConversationDetail} props.group
 */
export function MemberList({ group }) {
  const { t } = useTranslation('chat')
  const router = useRouter()
  const openProfile = useOpenProfile()
  const queryClient = useQueryClient()
  const { accountId } = useSession()
  const [isRenaming, setIsRenaming] = useState(false)
  const { confirmLeave } = useLeaveConversation(() => router.dismissTo('/messages'))
  const { id, ownerId } = group
  const isOwner = ownerId === accountId
  const hiddenCount = countHiddenMembers(group)
  const hiddenTitle = t('group.hiddenMembers', { count: hiddenCount })
  const removal = useApiMutation({
    request: (api, userId) =>
      userId ? api.removeMember({ id, userId }) : api.removeHiddenMembers({ id }),
    onSuccess: () => invalidateConversations(queryClient),
  })

  /** Without `userId`, the button removes the hidden members. */
  function renderRemoveButton(name, userId) {
    async function confirmRemoval() {
      const isConfirmed = await requestConfirmation({
        title: t('group.removeTitle', { name }),
        message: t('group.removeMessage'),
        confirmLabel: t('common:remove'),
      })
      if (isConfirmed) removal.mutate(userId)
    }
    return (
      <IconButton
        icon="remove-circle-outline"
        color="textSecondary"
        label={t('group.removeMember', { name })}
        onPress={confirmRemoval}
        style={styles.removeButton}
      />
    )
  }

  function renderMember(member) {
    const isViewer = member.id === accountId
    const details = [
      `@${member.handle}`,
      member.id === ownerId && t('group.owner'),
      !member.hasAccepted && t('group.invited'),
    ]
    return (
      <ListRow
        key={member.id}
        leading={<Avatar user={member} size={AVATAR_SIZE} online={member.online && !isViewer} />}
        title={isViewer ? t('common:you') : member.displayName}
        titleLineCount={1}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={isOwner && !isViewer && renderRemoveButton(member.displayName, member.id)}
        showChevron={false}
        onPress={() => openProfile(member)}
      />
    )
  }

  const members = sortBy(group.members, [
    (member) => member.id !== ownerId,
    (member) => member.displayName.toLowerCase(),
  ])

  return (
    <ScrollContainer>
      {isOwner && (
        <Card padded={false}>
          <ListRow
            icon="person-add-outline"
            title={t('group.add')}
            onPress={() => router.push(`/chats/${id}/add-members`)}
          />
          <ListRow
            icon="create-outline"
            title={t('group.rename')}
            onPress={() => setIsRenaming(true)}
          />
        </Card>
      )}
      <SectionHeader title={t('memberCount', { count: group.memberCount })} />
      <Card padded={false} contentStyle={styles.members}>
        {members.map(renderMember)}
        {hiddenCount > 0 && (
          <ListRow
            leading={<Avatar user={null} size={AVATAR_SIZE} />}
            title={hiddenTitle}
            subtitle={t('group.hiddenDescription')}
            trailing={isOwner && renderRemoveButton(hiddenTitle)}
          />
        )}
      </Card>
      <Card padded={false}>
        <ListRow
          destructive
          icon="exit-outline"
          title={t('leave.group.action')}
          showChevron={false}
          onPress={() => confirmLeave(group)}
        />
      </Card>
      <RenameGroupSheet group={group} visible={isRenaming} onClose={() => setIsRenaming(false)} />
    </ScrollContainer>
  )
}

const styles = StyleSheet.create({
  members: { paddingVertical: spacing.xs },
  removeButton: { marginRight: -spacing.sm },
})
