/** @typedef {import('../api/generated/types').NotificationPublic} Notification */

/**
 * Returns the route that a notification opens.
 *
 * @param {Notification} notification - Or the `data` of a push, which has the fields used here.
 * @param {string} [viewerHandle]
 */
export function getNotificationHref(notification, viewerHandle) {
  const { kind, refId, dilemmaId, commentId, actor, count } = notification

  if (kind === 'message') return `/chats/${refId}`
  if (kind === 'rank_up' && viewerHandle) return `/users/${viewerHandle}`
  if (kind === 'follow' && count > 1 && viewerHandle) return `/users/${viewerHandle}/followers`
  if (kind === 'follow' && actor?.handle) return `/users/${actor.handle}`
  if (dilemmaId) return `/dilemmas/${dilemmaId}${commentId ? `?commentId=${commentId}` : ''}`
  return '/notifications'
}

/**
 * Chooses the sentence for a notification.
 *
 * @param {Notification} notification
 * @returns {{ key: string, count?: number }} `key` is a key of `notifications:titles`.
 */
export function selectNotificationTitle({ kind, count, isReply, isOwnDilemma, optionLabel }) {
  switch (kind) {
    case 'comment':
      return { key: isReply ? 'reply' : 'comment' }
    case 'follow':
    case 'like':
      return count > 1 ? { key: `${kind}Group`, count: count - 1 } : { key: kind }
    case 'dilemma_closed':
      return { key: `${isOwnDilemma ? 'ownClosed' : 'closed'}${optionLabel ? 'WithWinner' : ''}` }
    default:
      return { key: kind, count }
  }
}
