import { isAxiosError, isCancel } from 'axios'

const TRANSIENT_CODES = ['offline', 'timeout', 'server_error', 'rate_limited']
const SESSION_CODES = ['unauthenticated', 'account_suspended']
const SERVER_FAULT_CODES = ['internal_error', 'service_unavailable']
const TIMEOUT_AXIOS_CODES = ['ECONNABORTED', 'ETIMEDOUT']

/**
 * A failed HTTP request or socket event. `code` is the server's error code, or one of `offline`,
 * `timeout`, `server_error` and `cancelled` when the server gave no verdict on the request.
 */
export class ApiError extends Error {
  constructor({ code, status, fields, retryAfterSeconds, body }) {
    super(`Request failed with code ${code}`)
    this.name = 'ApiError'
    this.code = code
    this.status = status
    this.fields = fields ?? {}
    this.retryAfterSeconds = retryAfterSeconds
    this.body = body
  }

  /** Whether the same request can succeed later. */
  get isTransient() {
    return TRANSIENT_CODES.includes(this.code)
  }

  /** Whether the server refused the session rather than the request. */
  get isSessionError() {
    return SESSION_CODES.includes(this.code)
  }
}

function getResponseErrorCode({ status, data }) {
  if (status >= 500) return 'server_error'
  if (data?.code) return data.code
  // A body without `code` comes from a proxy or captive portal, not from the API.
  if (status === 413) return 'payload_too_large'
  return status === 429 ? 'rate_limited' : 'server_error'
}

/** Converts an axios rejection to an ApiError. Any other error is returned unchanged. */
export function convertHttpError(error) {
  if (isCancel(error)) return new ApiError({ code: 'cancelled' })
  if (!isAxiosError(error)) return error

  const { response } = error
  if (!response) {
    return new ApiError({ code: TIMEOUT_AXIOS_CODES.includes(error.code) ? 'timeout' : 'offline' })
  }
  return new ApiError({
    code: getResponseErrorCode(response),
    status: response.status,
    fields: response.data?.fields,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
    body: response.data,
  })
}

/** Converts the `error` member of a socket acknowledgement to an ApiError. */
export function convertSocketError(body) {
  return new ApiError({
    code: SERVER_FAULT_CODES.includes(body.code) ? 'server_error' : body.code,
    fields: body.fields,
    retryAfterSeconds: body.retryAfterSeconds,
    body,
  })
}
