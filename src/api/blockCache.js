import { removeCachedEntities } from './entityCache'

function belongsToUser(entity, userId) {
  const users = [entity, entity.author, entity.actor, entity.sender, entity.user]
  return users.some((user) => user?.id === userId)
}

function isDirectConversationWith(entity, userId) {
  return entity.kind === 'direct' && entity.members.some(({ id }) => id === userId)
}

/** Takes a blocked user and their content off every cached screen, without waiting for a request. */
export function removeBlockedUser(queryClient, userId) {
  // Conversations go first, because the second pass removes the user from their members.
  for (const isMatch of [isDirectConversationWith, belongsToUser]) {
    removeCachedEntities(queryClient, (entity) => isMatch(entity, userId))
    queryClient.resetQueries({
      predicate: ({ state }) => Boolean(state.data) && isMatch(state.data, userId),
    })
  }
  // Counts, quotes and previews change too, which only the server can work out.
  queryClient.invalidateQueries()
}
