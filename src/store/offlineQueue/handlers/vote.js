import { AccessibilityInfo } from 'react-native'

import { createDilemmaQueryOptions, updateCachedDilemma } from '../../../api/dilemmaCache'
import { dilemmaKeys } from '../../../api/queryKeys/dilemmas'
import { i18n } from '../../../i18n'
import { getDisplayOptions, getStanding } from '../../../lib/dilemmaResults'
import { formatPercent } from '../../../lib/formatters'

function announceResults(dilemma) {
  const standing = i18n.t(`dilemmas:standing.${getStanding(dilemma).kind}`)
  const results = getDisplayOptions(dilemma).map(({ label, result }) =>
    i18n.t('dilemmas:card.result', { label, percent: formatPercent(result.percent) }),
  )
  AccessibilityInfo.announceForAccessibility([standing, ...results].join('. '))
}

/** @type {import('./index').QueueHandler} The payload is `{ dilemmaId, optionId, shareId? }`. */
export const voteHandler = {
  getLaneId: (payload) => payload.dilemmaId,
  discardsOnRejection: true,

  async send({ payload: { dilemmaId, ...vote } }, { api }) {
    return (await api.castVote({ id: dilemmaId }, vote)).data
  },

  onSuccess(dilemma, _item, { queryClient }) {
    updateCachedDilemma(queryClient, dilemma)
    queryClient.invalidateQueries({ queryKey: dilemmaKeys.myVotes(), refetchType: 'none' })
    announceResults(dilemma)
  },

  // A rejection means that the cached dilemma is out of date: closed, voted on elsewhere, or deleted.
  onRejection(_error, { payload }, context) {
    context.queryClient.prefetchQuery(createDilemmaQueryOptions(context, payload.dilemmaId))
  },
}
