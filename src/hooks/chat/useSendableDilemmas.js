import { chatKeys } from '../../api/queryKeys/chat'
import { usePagedQuery } from '../api/usePagedQuery'
import { useAccount } from '../session/useAccount'

const REQUESTS = {
  own: (api, { handle, cursor }) => api.listUserDilemmas({ handle, cursor }),
  saved: (api, { cursor }) => api.listSavedDilemmas({ cursor }),
  voted: (api, { cursor }) => api.listVotedDilemmas({ cursor }),
}

export const DILEMMA_SOURCES = Object.keys(REQUESTS)

/** @param {keyof typeof REQUESTS} source */
export function useSendableDilemmas(source) {
  const handle = useAccount().data?.handle
  const query = usePagedQuery({
    queryKey: chatKeys.sendableDilemmas(source),
    request: (api, cursor) => REQUESTS[source](api, { handle, cursor }),
    enabled: Boolean(handle),
    staleTime: 0,
  })
  return { ...query, items: query.items.filter((dilemma) => dilemma.state !== 'hidden') }
}
