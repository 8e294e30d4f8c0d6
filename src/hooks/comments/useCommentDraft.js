import { useOfflineQueue } from '../offlineQueue/useOfflineQueue'
import { useSession } from '../session/useSession'
import { useDraft } from '../useDraft'

const EMPTY_DRAFT = { text: '', target: null }

/** Removes the mention that `target` added to the start of `text`. */
function removePrefix({ text, target }) {
  return target && text.startsWith(target.prefix) ? text.slice(target.prefix.length) : text
}

/** The comment being written on a dilemma, and the comment that it answers. Both are persisted. */
export function useCommentDraft(dilemmaId) {
  const { accountId } = useSession()
  const { enqueue } = useOfflineQueue()
  const [draft, setDraft, clearDraft] = useDraft(`comment:${dilemmaId}`, EMPTY_DRAFT)

  function startReply({ id, parentId, author }) {
    const prefix = parentId && author.id !== accountId ? `@${author.handle} ` : ''
    setDraft({
      text: prefix + removePrefix(draft),
      target: { id, threadId: parentId ?? id, name: author.displayName, prefix },
    })
  }

  /** Returns the id of the queued item. */
  function send() {
    const { text, target } = draft
    const payload = {
      dilemmaId,
      text: text.trim(),
      parentId: target?.id,
      threadId: target?.threadId,
    }
    const itemId = enqueue('comment', payload)
    clearDraft()
    return itemId
  }

  return {
    ...draft,
    canSend: ![draft.target?.prefix.trim(), ''].includes(draft.text.trim()),
    setText: (text) => setDraft((previousDraft) => ({ ...previousDraft, text })),
    startReply,
    cancelReply: () => setDraft({ text: removePrefix(draft), target: null }),
    send,
  }
}
