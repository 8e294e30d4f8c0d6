import { focusManager, onlineManager } from '@tanstack/react-query'
import without from 'lodash/without'

import { createApiClient } from './client'

async function readPendingTokens(storage) {
  // Android cannot decrypt a value whose key the system has invalidated.
  const json = await storage.get().catch(() => null)
  return JSON.parse(json) ?? []
}

async function updatePendingTokens(storage, update) {
  const tokens = update(await readPendingTokens(storage))
  await (tokens.length > 0 ? storage.set(JSON.stringify(tokens)) : storage.remove())
}

/** Keeps `token` in the secure store until `sendRevocations` has revoked its session. */
export function queueRevocation({ revocationStorage }, token) {
  return updatePendingTokens(revocationStorage, (tokens) => [...tokens, token])
}

/** Revokes the queued sessions, which also stops their pushes. A transient failure stays queued. */
export async function sendRevocations({ serverUrl, revocationStorage }) {
  if (!onlineManager.isOnline()) return

  for (const token of await readPendingTokens(revocationStorage)) {
    try {
      await createApiClient({ serverUrl, token }).signOut()
    } catch (error) {
      if (error.isTransient) return
    }
    await updatePendingTokens(revocationStorage, (tokens) => without(tokens, token))
  }
}

/**
 * Sends the queued revocations now, and whenever connectivity or the foreground state changes.
 *
 * @returns {() => void} Stops watching.
 */
export function watchRevocations(services) {
  const send = () => sendRevocations(services)
  const unsubscribeFunctions = [onlineManager.subscribe(send), focusManager.subscribe(send)]
  send()
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
}
