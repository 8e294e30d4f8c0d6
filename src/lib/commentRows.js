import groupBy from 'lodash/groupBy'
import keyBy from 'lodash/keyBy'
import sortBy from 'lodash/sortBy'
import uniqBy from 'lodash/uniqBy'

// The server stops counting a thread's replies here.
const MAX_REPLY_COUNT = 100

const toCommentRow = (comment) => ({ id: comment.id, type: 'comment', comment })
const toQueuedRow = (item, isReply) => ({ id: item.id, type: 'queued', item, isReply })

function buildThreadRows(thread, { extraReplies = [], queuedReplies = [], repliesCursor }) {
  const replies = sortBy(uniqBy([...(thread.replies ?? []), ...extraReplies], 'id'), (reply) =>
    Date.parse(reply.createdAt),
  )
  const isCountExact = thread.replyCount < MAX_REPLY_COUNT && thread.replyCount > replies.length
  const remainingCount = isCountExact ? thread.replyCount - replies.length : null
  const childRows = [
    ...replies.map(toCommentRow),
    ...(repliesCursor
      ? [{ id: `more:${thread.id}`, type: 'more', thread, cursor: repliesCursor, remainingCount }]
      : []),
    ...queuedReplies.map((item) => toQueuedRow(item, true)),
  ]
  if (thread.isDeletedLocally && childRows.length === 0) return []
  return [toCommentRow(thread), ...childRows]
}

/**
 * Flattens a dilemma's comments into list rows of type `comment`, `more` or `queued`.
 *
 * @param {object} sources
 * @param {object[]} sources.threads The ranked pages.
 * @param {object[]} sources.extraComments Comments from outside those pages. A top-level one goes
 *   first, whatever its rank; a reply joins its thread.
 * @param {Record<string, string | null>} sources.repliesCursors Replaces a thread's own cursor.
 * @param {object[]} sources.queuedItems Oldest first.
 */
export function buildCommentRows({ threads, extraComments, repliesCursors, queuedItems }) {
  const rankedThreadsById = keyBy(threads, 'id')
  const pinnedThreads = extraComments
    .filter(({ parentId }) => !parentId)
    .map((comment) => rankedThreadsById[comment.id] ?? comment)
  const allThreads = uniqBy([...pinnedThreads, ...threads], 'id')
  const threadIds = new Set(allThreads.map(({ id }) => id))
  const extraRepliesByThreadId = groupBy(extraComments, 'parentId')
  const queuedRepliesByThreadId = groupBy(queuedItems, 'payload.threadId')

  return [
    // This includes a reply whose thread is deleted, so that its text is not lost.
    ...queuedItems
      .filter(({ payload }) => !threadIds.has(payload.threadId))
      .map((item) => toQueuedRow(item, false))
      .reverse(),
    ...allThreads.flatMap((thread) =>
      buildThreadRows(thread, {
        extraReplies: extraRepliesByThreadId[thread.id],
        queuedReplies: queuedRepliesByThreadId[thread.id],
        repliesCursor:
          thread.id in repliesCursors ? repliesCursors[thread.id] : thread.repliesCursor,
      }),
    ),
  ]
}
