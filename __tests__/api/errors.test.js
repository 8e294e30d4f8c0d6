import { createApiClient } from '../../src/api/client'
import { convertSocketError } from '../../src/api/errors'
import { translateError } from '../../src/api/translateError'
import { apiError, network, networkError } from '../support/network'
import { SERVER_URL } from '../support/services'

function requestAccount(response, config) {
  network.on('getAccount', response)
  const api = createApiClient({ serverUrl: SERVER_URL, token: 'token', onError: () => {} })
  return api.getAccount(null, null, config)
}

test.each([
  ['a dropped connection', networkError(), 'offline', true],
  ['a 503', apiError(503, 'service_unavailable'), 'server_error', true],
  ['a 429', apiError(429, 'rate_limited'), 'rate_limited', true],
  ['a 404 from a proxy', apiError(404), 'server_error', true],
  ['a 429 from a proxy', apiError(429), 'rate_limited', true],
  ['a 413 from a proxy', apiError(413), 'payload_too_large', false],
  ['a refusal', apiError(403, 'voting_ended'), 'voting_ended', false],
])('classifies %s', async (_description, response, code, isTransient) => {
  await expect(requestAccount(response)).rejects.toMatchObject({ code, isTransient })
})

test('an aborted request has the code cancelled', async () => {
  const controller = new AbortController()
  controller.abort()

  await expect(requestAccount({}, { signal: controller.signal })).rejects.toMatchObject({
    code: 'cancelled',
  })
})

test.each(['internal_error', 'service_unavailable'])(
  'a %s acknowledgement is transient',
  (code) => {
    expect(convertSocketError({ code }).isTransient).toBe(true)
  },
)

describe('translateError', () => {
  test.each([
    [1, 'Try again in 1 second.'],
    [61, 'Try again in 2 minutes.'],
    [7200, 'Try again in 2 hours.'],
    [undefined, 'Try again later.'],
  ])('names the limit and words a Retry-After of %s', (retryAfterSeconds, expectedAdvice) => {
    const error = { code: 'rate_limited', body: { limit: 'failed_sign_ins' }, retryAfterSeconds }

    expect(translateError(error)).toBe(`Too many sign-in attempts. ${expectedAdvice}`)
  })

  test('never shows the message of an unknown error', () => {
    expect(translateError(new TypeError('x is undefined'))).toBe(
      'Something went wrong. Please try again.',
    )
  })
})
