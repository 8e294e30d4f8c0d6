import { addPostedComment } from '../../../api/commentCache'
import { translateError } from '../../../api/translateError'
import { showToast } from '../../../components/ui/Toast'
import { i18n } from '../../../i18n'

/**
 * The payload is `{ dilemmaId, text, parentId?, threadId? }`: `parentId` is the answered comment,
 * and `threadId` the top-level comment under which the reply appears.
 *
 * @type {import('./index').QueueHandler}
 */
export const commentHandler = {
  getLaneId: (payload) => payload.dilemmaId,

  async send({ id, payload: { dilemmaId, text, parentId } }, { api }) {
    return (await api.createComment({ id: dilemmaId }, { text, parentId, idempotencyKey: id })).data
  },

  onSuccess(comment, _item, context) {
    addPostedComment(context, comment)
  },

  // The user may have left the dilemma's screen, where the failed comment is.
  onRejection(error) {
    showToast(i18n.t('comments:rejected', { reason: translateError(error) }), { tone: 'error' })
  },
}
