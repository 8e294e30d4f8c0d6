import { useSession } from '../../hooks/session/useSession'
import { getPeer, isGroup } from '../../lib/chat/conversations'
import { Avatar } from '../ui/Avatar'

/**
 * The other person with their presence dot, or the initial of a group.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').ConversationDetail} props.conversation
 * @param {number} props.size
 */
export function ConversationAvatar({ conversation, size }) {
  const { accountId } = useSession()
  const user = isGroup(conversation)
    ? { id: conversation.id, displayName: conversation.name }
    : getPeer(conversation, accountId)

  return <Avatar user={user} size={size} online={user?.online} />
}
