import { removeCachedEntities } from './entityCache'

function belongsToUser(entity, userId) {
  const directMembers = entity.kind === 'direct' ? entity.members : []
  const users = [entity, entity.author, entity.actor, entity.sender, entity.user, ...directMembers]
  return users.some((user) => user?.id === userId)
}

/** Takes a blocked user and their content off every cached screen, without waiting for a request. */
export function removeBlockedUser(queryClient, userId) {
  removeCachedEntities(queryClient, (entity) => belongsToUser(entity, userId))
  queryClient.resetQueries({
    predicate: ({ state }) => Boolean(state.data) && belongsToUser(state.data, userId),
  })
  // Counts, quotes and previews change too, which only the server can work out.
  queryClient.invalidateQueries()
}
