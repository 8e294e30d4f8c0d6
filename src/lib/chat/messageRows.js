const GROUP_GAP_MS = 5 * 60 * 1000
const SEPARATOR_GAP_MS = 60 * 60 * 1000

const getGapMs = (earlier, later) => Date.parse(later.createdAt) - Date.parse(earlier.createdAt)
const getLocalDay = ({ createdAt }) => new Date(createdAt).toDateString()

/** A dilemma card on its own has no bubble. */
export const hasBubble = ({ dilemmaId, body, media, quote }) =>
  !dilemmaId || Boolean(body || media || quote)

/**
 * Converts an item of the offline queue to the shape of a message.
 *
 * @param {import('../../store/offlineQueue/slice').QueueItem} queuedItem
 * @param {{ id: string }} sender
 * @param {object[]} messages The loaded messages, among which the quoted one is looked up.
 */
export function convertQueuedItem(queuedItem, sender, messages) {
  const { body, localMedia, dilemmaId, quotedId } = queuedItem.payload
  return {
    id: queuedItem.id,
    queuedItem,
    status: 'visible',
    sender,
    body,
    media: localMedia,
    dilemmaId,
    quote: quotedId && messages.find(({ id }) => id === quotedId),
    reactions: [],
    createdAt: queuedItem.createdAt,
  }
}

/**
 * Returns the rows of a chat, oldest first: messages, time separators and the unread marker.
 *
 * @param {object[]} messages
 * @param {object} options
 * @param {string} options.viewerId
 * @param {boolean} options.hasOlder If true, the first message gets no separator, because older
 *   messages of the same day may load above it.
 * @param {number | null} options.firstUnreadSequence
 */
export function buildMessageRows(messages, { viewerId, hasOlder, firstUnreadSequence }) {
  const rows = []
  let isGroupNamed = false
  messages.forEach((message, index) => {
    const previous = messages[index - 1]
    // A queued message and its stored copy share the key, so the row stays mounted once it is sent.
    const key = message.idempotencyKey ?? message.id
    const needsSeparator = previous
      ? getLocalDay(previous) !== getLocalDay(message) ||
        getGapMs(previous, message) >= SEPARATOR_GAP_MS
      : !hasOlder
    if (needsSeparator)
      rows.push({ type: 'time', key: `time:${key}`, timestamp: message.createdAt })
    if (previous && message.sequence === firstUnreadSequence)
      rows.push({ type: 'unread', key: 'unread' })

    const previousRow = rows.at(-1)
    const continuesGroup =
      previousRow?.type === 'message' &&
      previous.sender?.id === message.sender?.id &&
      getGapMs(previous, message) < GROUP_GAP_MS
    if (continuesGroup) previousRow.endsGroup = false
    else isGroupNamed = false
    const showsName = !isGroupNamed && message.status === 'visible' && hasBubble(message)
    isGroupNamed ||= showsName
    rows.push({
      type: 'message',
      key,
      message,
      isOwn: message.sender?.id === viewerId,
      startsGroup: !continuesGroup,
      endsGroup: true,
      showsName,
    })
  })
  return rows
}
