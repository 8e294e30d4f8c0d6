import { useQueryClient } from '@tanstack/react-query'
import throttle from 'lodash/throttle'
import { useEffect, useMemo } from 'react'

import {
  applyMessageChange,
  applyNewMessage,
  applyReadPosition,
  invalidateConversations,
  updateCachedConversations,
  updateMember,
} from '../../api/chatCache'
import { chatKeys } from '../../api/queryKeys/chat'
import { useCachedChatSync } from '../../hooks/chat/useCachedChatSync'
import { useSession } from '../../hooks/session/useSession'
import { useSocket } from '../../hooks/socket/useSocket'
import { useSocketConnect } from '../../hooks/socket/useSocketConnect'
import { useSocketEvent } from '../../hooks/socket/useSocketEvent'

const PRESENCE_PING_INTERVAL_MS = 60_000
const COUNT_REFRESH_INTERVAL_MS = 500

/** Applies chat events to the cache, catches up after a reconnection, and reports presence. */
export function ChatEffects() {
  const queryClient = useQueryClient()
  const socket = useSocket()
  const { accountId } = useSession()
  useCachedChatSync()

  const refreshCounts = useMemo(
    () =>
      throttle(
        () => queryClient.invalidateQueries({ queryKey: chatKeys.counts() }),
        COUNT_REFRESH_INTERVAL_MS,
        { leading: false },
      ),
    [queryClient],
  )
  useEffect(() => refreshCounts.cancel, [refreshCounts])

  // The server counts the connection itself as the first ping.
  useEffect(() => {
    const timer = setInterval(() => socket.emit('presence:ping'), PRESENCE_PING_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [socket])

  useSocketConnect(() => queryClient.invalidateQueries({ queryKey: chatKeys.all }))

  function handleStatusChange(message) {
    applyMessageChange(queryClient, message)
    invalidateConversations(queryClient)
  }
  useSocketEvent('message:deleted', handleStatusChange)
  useSocketEvent('message:restored', handleStatusChange)
  useSocketEvent('reaction:changed', (message) => applyMessageChange(queryClient, message))

  useSocketEvent('message:new', (message) => {
    applyNewMessage(queryClient, message)
    if (message.sender?.id !== accountId) refreshCounts()
  })

  useSocketEvent('conversation:read', (position) => {
    applyReadPosition(queryClient, position, accountId)
    if (position.userId === accountId) refreshCounts()
  })

  useSocketEvent('conversation:changed', ({ conversationId }) => {
    invalidateConversations(queryClient)
    if (conversationId)
      queryClient.invalidateQueries({ queryKey: chatKeys.messages(conversationId) })
  })

  useSocketEvent('presence:changed', ({ userId, online }) =>
    updateCachedConversations(queryClient, (conversation) =>
      updateMember(conversation, userId, (member) => ({ online: online && member.hasAccepted })),
    ),
  )

  return null
}
