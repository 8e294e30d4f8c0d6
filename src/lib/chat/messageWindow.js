import sortBy from 'lodash/sortBy'

/**
 * Consecutive messages of one conversation.
 *
 * @typedef {object} MessageWindow
 * @property {import('../../api/generated/types').Message[]} messages Oldest first.
 * @property {boolean} hasOlder
 * @property {boolean} hasNewer
 * @property {number} version Every change up to this version of the conversation is applied.
 * @property {number} [maxLength] Beyond it, the oldest messages are dropped.
 * @property {number} [anchorSequence] The message that the window was loaded around.
 */

/** @returns {MessageWindow} */
export function createWindow(page, fields) {
  return {
    messages: sortBy(page.items, 'sequence'),
    hasOlder: page.nextCursor !== null,
    hasNewer: page.hasNewer,
    version: page.version,
    ...fields,
  }
}

/** Returns `summary`, a quote or preview, with the content that `message` has now. */
export function refreshSummary(summary, { status, deletedForAll, sender, body, media, dilemmaId }) {
  return { ...summary, status, deletedForAll, sender, body, media, dilemmaId }
}

function mergeMessages(messages, updates) {
  const messagesById = new Map(messages.map((message) => [message.id, message]))
  for (const update of updates) {
    const current = messagesById.get(update.id)
    if (!current || current.version < update.version) messagesById.set(update.id, update)
  }
  return sortBy([...messagesById.values()], 'sequence')
}

function refreshQuotes(messages, updates) {
  const updatedIds = new Set(updates.map(({ id }) => id))
  // An original that is in the window has been merged, so it is at least as new as its update.
  const originalsById = new Map([...updates, ...messages].map((message) => [message.id, message]))
  return messages.map((message) => {
    const { quote } = message
    const original = updatedIds.has(quote?.id) && originalsById.get(quote.id)
    if (!original || original.status === quote.status) return message
    return { ...message, quote: refreshSummary(quote, original) }
  })
}

/** Applies new and changed messages. One outside the window only updates the quotes of it. */
export function applyMessages(window, updates) {
  const firstSequence = window.hasOlder ? window.messages[0]?.sequence : 0
  const lastSequence = window.hasNewer ? window.messages.at(-1)?.sequence : Infinity
  const inWindow = updates.filter(
    ({ sequence }) => sequence >= firstSequence && sequence <= lastSequence,
  )
  const messages = refreshQuotes(mergeMessages(window.messages, inWindow), updates)
  return messages.length > (window.maxLength ?? Infinity)
    ? { ...window, messages: messages.slice(-window.maxLength), hasOlder: true }
    : { ...window, messages }
}

/** @param {'older' | 'newer'} direction */
export function extendWindow(window, page, direction) {
  return {
    ...window,
    messages: mergeMessages(window.messages, page.items),
    ...(direction === 'older'
      ? { hasOlder: page.nextCursor !== null }
      : { hasNewer: page.hasNewer }),
  }
}

/** Whether messages between the end of `window` and `message` were missed. */
export function hasGapBefore(window, message) {
  const lastMessage = window.messages.at(-1)
  return !window.hasNewer && Boolean(lastMessage) && message.sequence > lastMessage.sequence + 1
}
