import groupBy from 'lodash/groupBy'

import { i18n } from '../../i18n'

/** Returns `{ emoji, count, includesViewer, names }` for each emoji, in order of first use. */
export function groupReactions(reactions, { members, viewerId }) {
  function getName({ userId }) {
    if (userId === viewerId) return i18n.t('you')
    return members.find(({ id }) => id === userId)?.displayName ?? i18n.t('chat:formerMember')
  }

  return Object.values(groupBy(reactions, 'emoji')).map((group) => ({
    emoji: group[0].emoji,
    count: group.length,
    includesViewer: group.some(({ userId }) => userId === viewerId),
    names: group.map(getName).join(', '),
  }))
}
