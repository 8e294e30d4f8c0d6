import { useQueryClient } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useCallback, useEffect } from 'react'

import { updateCachedDilemma } from '../../api/dilemmaCache'
import { useSocket } from '../socket/useSocket'
import { useSocketConnect } from '../socket/useSocketConnect'
import { useSocketEvent } from '../socket/useSocketEvent'

// During a transition two screens can watch one dilemma, and they share the socket's subscription.
const subscriberCounts = new Map()

function changeSubscriberCount(dilemmaId, change) {
  const count = (subscriberCounts.get(dilemmaId) ?? 0) + change
  if (count === 0) subscriberCounts.delete(dilemmaId)
  else subscriberCounts.set(dilemmaId, count)
  return count
}

function applyUpdate(queryClient, { dilemmaId, ...fields }) {
  updateCachedDilemma(queryClient, { id: dilemmaId, ...fields })
}

/**
 * Keeps every cached copy of `dilemma` current while the screen is focused.
 *
 * @param {import('../../api/generated/types').DilemmaCard | undefined} dilemma
 */
export function useLiveResults(dilemma) {
  const queryClient = useQueryClient()
  const socket = useSocket()
  const dilemmaId = useIsFocused() && dilemma?.state !== 'hidden' ? dilemma?.id : undefined

  const subscribe = useCallback(() => {
    if (!dilemmaId || !socket.isConnected()) return
    socket.request('results:subscribe', { dilemmaId }).then(
      (update) => applyUpdate(queryClient, update),
      // The screen keeps its fetched results, and the next connection subscribes again.
      () => {},
    )
  }, [dilemmaId, queryClient, socket])

  useEffect(() => {
    if (!dilemmaId) return undefined
    changeSubscriberCount(dilemmaId, 1)
    subscribe()

    return () => {
      if (changeSubscriberCount(dilemmaId, -1) === 0)
        socket.emit('results:unsubscribe', { dilemmaId })
    }
  }, [dilemmaId, socket, subscribe])

  useSocketConnect(subscribe)
  useSocketEvent('results:changed', (update) => {
    if (update.dilemmaId === dilemmaId) applyUpdate(queryClient, update)
  })
}
