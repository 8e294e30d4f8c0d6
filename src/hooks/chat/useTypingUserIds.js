import groupBy from 'lodash/groupBy'
import mapValues from 'lodash/mapValues'
import { useEffect, useMemo, useState } from 'react'

import { useSocketEvent } from '../socket/useSocketEvent'

/** How often a typing user repeats the event. */
export const TYPING_INTERVAL_MS = 3000
const TYPING_TIMEOUT_MS = TYPING_INTERVAL_MS + 2000

function removeTypist(entries, conversationId, userId) {
  const isMatch = (entry) => entry.conversationId === conversationId && entry.userId === userId
  return entries.some(isMatch) ? entries.filter((entry) => !isMatch(entry)) : entries
}

/** @returns {Record<string, string[]>} The ids of the users who are typing, by conversation id. */
export function useTypingUserIds() {
  // Ordered by expiry.
  const [entries, setEntries] = useState([])

  useSocketEvent('typing', ({ conversationId, userId }) => {
    const entry = { conversationId, userId, expiresAtMs: Date.now() + TYPING_TIMEOUT_MS }
    setEntries((current) => [...removeTypist(current, conversationId, userId), entry])
  })
  useSocketEvent('message:new', ({ conversationId, sender }) =>
    setEntries((current) => removeTypist(current, conversationId, sender?.id)),
  )

  const [oldestEntry] = entries
  useEffect(() => {
    if (!oldestEntry) return undefined
    const timer = setTimeout(
      () => setEntries((current) => current.filter((entry) => entry !== oldestEntry)),
      oldestEntry.expiresAtMs - Date.now(),
    )
    return () => clearTimeout(timer)
  }, [oldestEntry])

  return useMemo(
    () =>
      mapValues(groupBy(entries, 'conversationId'), (group) => group.map(({ userId }) => userId)),
    [entries],
  )
}
