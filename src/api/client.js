import { OpenAPIClientAxios } from 'openapi-client-axios'

import { convertHttpError } from './errors'
import definition from './generated/definition.json'

export const REQUEST_TIMEOUT_MS = 15_000

/**
 * Creates the API client of one session. It has one method per `operationId`.
 *
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {string | null} options.token
 * @param {(error: import('./errors').ApiError) => void} [options.onError]
 * @returns {import('./generated/types').Client}
 */
export function createApiClient({ serverUrl, token, onError }) {
  const api = new OpenAPIClientAxios({
    definition,
    quick: true,
    axiosConfigDefaults: {
      baseURL: serverUrl,
      timeout: REQUEST_TIMEOUT_MS,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    },
  }).initSync()

  api.interceptors.response.use(undefined, (cause) => {
    const error = convertHttpError(cause)
    onError?.(error)
    throw error
  })
  return api
}
