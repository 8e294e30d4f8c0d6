import { commentHandler } from './comment'
import { messageHandler } from './message'
import { voteHandler } from './vote'

/**
 * Sends one kind of queued item. `context` is `{ api, socket, queryClient, services }`; for `send`
 * it also has `updatePayload(patch)`, which stores progress such as an uploaded file's id.
 *
 * @typedef {object} QueueHandler
 * @property {(payload: object) => string} getLaneId
 * @property {(item: object, context: object) => Promise<unknown>} send Must be idempotent.
 * @property {(result: unknown, item: object, context: object) => void} onSuccess
 * @property {boolean} [discardsOnRejection] Show a toast and remove the item, instead of keeping it as failed.
 * @property {(error: Error, item: object, context: object) => void} [onRejection]
 * @property {(item: object, context: object) => void} [onRemove] Runs when the item leaves the queue for any reason.
 */

/** @type {Record<string, QueueHandler>} */
export const queueHandlers = {
  comment: commentHandler,
  message: messageHandler,
  vote: voteHandler,
}
