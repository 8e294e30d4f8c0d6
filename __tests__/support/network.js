import { AxiosError, CanceledError } from 'axios'

import definition from '../../src/api/generated/definition.json'
import { isDeviceOnline } from './device'

// A path with fewer parameters wins, so `/users/suggested` is not read as `/users/{handle}`.
const OPERATIONS = Object.entries(definition.paths)
  .sort(([first], [second]) => first.split('{').length - second.split('{').length)
  .flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { operationId }]) => ({
      operationId,
      method,
      pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    })),
  )

class HttpResponse {
  constructor(status, data, headers = {}) {
    Object.assign(this, { status, data, headers })
  }
}

const handlers = new Map()
let recordedRequests = []

/** The fake HTTP server. An operation without a handler stays pending until it times out. */
export const network = {
  /** `response` is a body, an `apiError`, or a function of the request that returns one. */
  on(operationId, response) {
    if (!OPERATIONS.some((operation) => operation.operationId === operationId)) {
      throw new Error(`The OpenAPI file has no operationId ${operationId}`)
    }
    handlers.set(operationId, typeof response === 'function' ? response : () => response)
  },
  hasHandler: (operationId) => handlers.has(operationId),
  /** @returns {{ params: object, body: unknown, headers: object }[]} */
  requests: (operationId) => recordedRequests.filter((entry) => entry.operationId === operationId),

  listBodies: (operationId) => network.requests(operationId).map(({ body }) => body),
  reset() {
    handlers.clear()
    recordedRequests = []
  },
}

/** An error response. `details` may hold `fields`, `retryAfterSeconds` and other body members. */
export function apiError(status, code, { retryAfterSeconds, ...details } = {}) {
  const headers = retryAfterSeconds ? { 'retry-after': String(retryAfterSeconds) } : {}
  return new HttpResponse(status, { code, message: code, ...details }, headers)
}

/** A connection that drops before the response arrives. */
export function networkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK)
}

export function buildResponse(body, headers) {
  return new HttpResponse(200, body, headers)
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor }
}

function parseRequest({ method, url, params, data, headers, onUploadProgress }) {
  const { operationId, pattern } = OPERATIONS.find(
    (operation) => operation.method === method && operation.pattern.test(url),
  )
  const pathParams = Object.entries(url.match(pattern).groups ?? {})
  return {
    operationId,
    params: {
      ...Object.fromEntries(pathParams.map(([name, value]) => [name, decodeURIComponent(value)])),
      ...params,
    },
    body: typeof data === 'string' ? JSON.parse(data) : data,
    headers: headers.toJSON(),
    onUploadProgress,
  }
}

function raceWithTimeoutAndAbort(promise, { timeout, signal }) {
  return new Promise((resolve, reject) => {
    const timer = timeout && setTimeout(reject, timeout, new AxiosError('timeout', 'ECONNABORTED'))
    signal?.addEventListener('abort', () => reject(new CanceledError()))
    promise.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

/** The axios adapter. */
export async function handleRequest(config) {
  if (!isDeviceOnline()) throw networkError()
  const request = parseRequest(config)
  recordedRequests.push(request)

  const handler = handlers.get(request.operationId) ?? (() => new Promise(() => {}))
  const result = await raceWithTimeoutAndAbort(Promise.resolve(handler(request)), config)
  if (result instanceof Error) throw result

  const { status, data, headers } = result instanceof HttpResponse ? result : buildResponse(result)
  const response = { status, data: JSON.stringify(data), headers, config }
  if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response)
  return response
}
