import { createDilemmaQueryOptions } from './dilemmaCache'
import { removeCachedEntities, updateCachedEntity, updateCachedQueries } from './entityCache'
import { commentKeys } from './queryKeys/comments'

const PLACEHOLDER_FIELDS = {
  state: 'deleted',
  isDeletedLocally: true,
  author: null,
  text: '',
  mentions: [],
  likeCount: 0,
  isLiked: false,
}

function updateCounts({ api, queryClient }, { dilemmaId, parentId }, delta) {
  if (parentId) {
    updateCachedEntity(queryClient, parentId, (thread) => ({
      ...thread,
      replyCount: (thread.replyCount ?? 0) + delta,
    }))
  }
  queryClient.invalidateQueries({ queryKey: commentKeys.threads(dilemmaId), refetchType: 'none' })
  queryClient.prefetchQuery({
    ...createDilemmaQueryOptions({ api, queryClient }, dilemmaId),
    staleTime: 0,
  })
}

/**
 * Shows `comments` on the dilemma's open screen, in addition to its ranked pages.
 *
 * @param {Record<string, string | null>} [repliesCursors] The next cursor, by thread id.
 */
export function addExtraComments(queryClient, dilemmaId, comments, repliesCursors) {
  updateCachedQueries(queryClient, commentKeys.extras(dilemmaId), (extras) => ({
    comments: [...comments, ...extras.comments],
    repliesCursors: { ...extras.repliesCursors, ...repliesCursors },
  }))
}

/** @param {{ api: object, queryClient: object }} clients */
export function addPostedComment(clients, comment) {
  addExtraComments(clients.queryClient, comment.dilemmaId, [comment])
  updateCounts(clients, comment, 1)
}

/** A top-level comment becomes a placeholder, which is shown only while it has replies. */
export function removeDeletedComment(clients, comment) {
  if (comment.parentId) removeCachedEntities(clients.queryClient, ({ id }) => id === comment.id)
  else updateCachedEntity(clients.queryClient, comment.id, PLACEHOLDER_FIELDS)
  updateCounts(clients, comment, -1)
}
