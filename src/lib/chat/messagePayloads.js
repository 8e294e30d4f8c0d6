import { normalizeText } from '../text'
import { getFieldLimits } from '../validation'

export const MAX_BODY_LENGTH = getFieldLimits('MessageSend', 'body').maxLength

/**
 * Returns the queue payloads for a draft: one message for each attachment, or one for the text
 * alone. The first carries the quote, and the last the text.
 */
export function buildMessagePayloads(conversationId, { text, photos = [], dilemmaId, quotedId }) {
  const attachments = [
    ...(dilemmaId ? [{ dilemmaId }] : []),
    ...photos.map((localMedia) => ({ localMedia })),
  ]
  const contents = attachments.length > 0 ? attachments : [{}]
  return contents.map((content, index) => ({
    conversationId,
    body: index === contents.length - 1 ? normalizeText(text) : '',
    quotedId: index === 0 ? quotedId : undefined,
    ...content,
  }))
}
