import { removeCachedEntities, updateCachedEntity } from './entityCache'
import { dilemmaKeys } from './queryKeys/dilemmas'

/**
 * Applies a response or a live update to every cached copy of a dilemma. Responses can arrive out of
 * order, so an older one never takes back votes, results, the closing or the outcome.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {Partial<import('./generated/types').DilemmaCard> & { id: string }} update
 */
export function updateCachedDilemma(queryClient, update) {
  // The save toggle owns `isSaved`, and may be ahead of the server.
  const { isSaved, ...fields } = update

  updateCachedEntity(queryClient, update.id, (cached) => {
    const isOutdated =
      update.voteCount < cached.voteCount || (update.state === 'open' && cached.state === 'closed')
    const [older, newer] = isOutdated ? [fields, cached] : [cached, fields]
    return {
      ...older,
      ...newer,
      viewerOptionId: newer.viewerOptionId ?? older.viewerOptionId ?? null,
      results: newer.results ?? older.results,
      outcome: newer.outcome ?? older.outcome,
    }
  })
}

/**
 * Returns the options of the query for one dilemma. Its response also refreshes the dilemma's other
 * copies, and a 404 takes it off every list.
 */
export function createDilemmaQueryOptions({ api, queryClient }, id) {
  return {
    queryKey: dilemmaKeys.detail(id),
    staleTime: 0,
    async queryFn() {
      try {
        const { data } = await api.getDilemma({ id })
        updateCachedDilemma(queryClient, data)
        return data
      } catch (error) {
        if (error.status === 404) removeCachedEntities(queryClient, (entity) => entity.id === id)
        throw error
      }
    },
  }
}
