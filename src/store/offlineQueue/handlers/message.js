import { applyNewMessage } from '../../../api/chatCache'
import { chatKeys } from '../../../api/queryKeys/chat'
import { uploadMedia } from '../../../api/uploadMedia'

/**
 * The payload is `{ conversationId, body, quotedId?, dilemmaId?, localMedia?, mediaId? }`.
 * `mediaId` is stored once `localMedia` has been uploaded, so that a retry does not upload again.
 *
 * @type {import('./index').QueueHandler}
 */
export const messageHandler = {
  getLaneId: (payload) => payload.conversationId,

  async send({ id, payload }, { api, socket, services, updatePayload }) {
    const { localMedia, ...fields } = payload
    const sendWithMedia = (mediaId) =>
      socket.request('message:send', { ...fields, mediaId, idempotencyKey: id })

    if (!localMedia) return sendWithMedia(undefined)
    if (payload.mediaId) {
      try {
        return await sendWithMedia(payload.mediaId)
      } catch (error) {
        // The server purges an upload that stays unattached for a day.
        if (error.code !== 'media_not_found') throw error
      }
    }
    const upload = await uploadMedia({ api, services, media: localMedia })
    updatePayload({ mediaId: upload.id })
    return sendWithMedia(upload.id)
  },

  onSuccess(message, _item, { queryClient }) {
    applyNewMessage(queryClient, message)
  },

  // The viewer may have been blocked or removed meanwhile.
  onRejection(_error, { payload }, { queryClient }) {
    queryClient.invalidateQueries({ queryKey: chatKeys.detail(payload.conversationId) })
  },

  onRemove({ payload }, { services }) {
    if (payload.localMedia) services.localFiles.remove(payload.localMedia.key)
  },
}
