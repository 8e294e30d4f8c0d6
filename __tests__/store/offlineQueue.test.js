import { act, screen } from '@testing-library/react-native'

import { ApiError } from '../../src/api/errors'
import { useOfflineQueue } from '../../src/hooks/offlineQueue/useOfflineQueue'
import { useQueuedItems } from '../../src/hooks/offlineQueue/useQueuedItems'
import { useSession } from '../../src/hooks/session/useSession'
import { queueHandlers } from '../../src/store/offlineQueue/handlers'
import { setOnline } from '../support/device'
import { buildAccount, buildCredentials } from '../support/factories/users'
import { apiError, network } from '../support/network'
import { killApp, renderAppHook } from '../support/render'
import { socket } from '../support/socket'
import { advanceTime, flushUpdates } from '../support/time'

const account = buildAccount()
let handler
let app

const useQueue = () => ({
  ...useOfflineQueue(),
  items: useQueuedItems('note', 'first'),
  session: useSession(),
})

async function launchApp() {
  app = (await renderAppHook(useQueue, { account })).result
}

async function runAction(action) {
  await act(async () => action(app.current))
  await flushUpdates()
}

const enqueue = (text, laneId = 'first') =>
  runAction((queue) => queue.enqueue('note', { text, laneId }))
const getSentTexts = () => handler.send.mock.calls.map(([item]) => item.payload.text)
const failOnce = (details) => handler.send.mockRejectedValueOnce(new ApiError(details))

beforeEach(async () => {
  handler = queueHandlers.note = {
    getLaneId: ({ laneId }) => laneId,
    send: jest.fn(async () => 'result'),
    onSuccess: jest.fn(),
    onRejection: jest.fn(),
    onRemove: jest.fn(),
  }
  await launchApp()
})

test('sends an item at once, passes on the result and removes the item', async () => {
  await enqueue('a')

  expect(handler.onSuccess.mock.calls[0][0]).toBe('result')
  expect(handler.onRemove).toHaveBeenCalledTimes(1)
  expect(app.current.items).toEqual([])
})

test('holds items while offline, across a restart, then sends them in order', async () => {
  await setOnline(false)
  await enqueue('a')
  await enqueue('b')
  await killApp()
  await launchApp()
  expect(app.current.items.map(({ status }) => status)).toEqual(['pending', 'pending'])
  expect(getSentTexts()).toEqual([])

  await setOnline(true)

  expect(getSentTexts()).toEqual(['a', 'b'])
})

test('a stuck item holds up its own lane only', async () => {
  handler.send.mockReturnValueOnce(new Promise(() => {}))

  await enqueue('a')
  await enqueue('b')
  await enqueue('c', 'second')

  expect(getSentTexts()).toEqual(['a', 'c'])
})

describe('transient failures', () => {
  test.each(['offline', 'timeout', 'server_error', 'rate_limited'])(
    '%s is retried with the same idempotency key',
    async (code) => {
      failOnce({ code })
      await enqueue('a')

      await advanceTime(1000)

      const [[firstAttempt], [secondAttempt]] = handler.send.mock.calls
      expect(secondAttempt.id).toBe(firstAttempt.id)
      expect(app.current.items).toEqual([])
    },
  )

  test('back off exponentially', async () => {
    handler.send.mockRejectedValue(new ApiError({ code: 'server_error' }))
    await enqueue('a')

    await advanceTime(31_000)

    // The delays are at most 1, 2, 4, 8 and 16 s, and at least half of that.
    expect(handler.send).toHaveBeenCalledTimes(6)
  })

  test('a reconnection ends the back-off', async () => {
    failOnce({ code: 'timeout' })
    await enqueue('a')

    await socket.disconnect()
    await socket.reconnect()

    expect(getSentTexts()).toEqual(['a', 'a'])
  })

  test('Retry-After is honoured, also across a reconnection', async () => {
    failOnce({ code: 'rate_limited', retryAfterSeconds: 40 })
    await enqueue('a')
    await setOnline(false)
    await setOnline(true)

    await advanceTime(39_000)
    expect(getSentTexts()).toEqual(['a'])
    await advanceTime(1000)
    expect(getSentTexts()).toEqual(['a', 'a'])
  })

  test('a rate limit is explained once while the item waits', async () => {
    handler.send.mockRejectedValue(new ApiError({ code: 'rate_limited', retryAfterSeconds: 10 }))

    await enqueue('a')
    expect(screen.getByText(/Tossup will send this as soon as it can/)).toBeOnTheScreen()
    await advanceTime(10_000)

    expect(getSentTexts()).toEqual(['a', 'a'])
    expect(screen.queryByRole('alert')).toBeNull()
  })

  test('a retry sees the progress that updatePayload stored', async () => {
    handler.send.mockImplementationOnce(async (_item, { updatePayload }) => {
      updatePayload({ mediaId: 'uploaded' })
      throw new ApiError({ code: 'timeout' })
    })
    await enqueue('a')

    await advanceTime(1000)

    expect(handler.send.mock.lastCall[0].payload.mediaId).toBe('uploaded')
  })
})

describe('rejections', () => {
  beforeEach(() => failOnce({ code: 'voting_ended' }))

  test('keep the item as failed and let the lane continue', async () => {
    await enqueue('a')
    await enqueue('b')

    expect(getSentTexts()).toEqual(['a', 'b'])
    expect(app.current.items).toMatchObject([
      { status: 'failed', errorCode: 'voting_ended', payload: { text: 'a' } },
    ])
  })

  test('retry sends a failed item again', async () => {
    await enqueue('a')

    await runAction((queue) => queue.retry(queue.items[0].id))

    expect(getSentTexts()).toEqual(['a', 'a'])
    expect(app.current.items).toEqual([])
  })

  test('discard removes a failed item', async () => {
    await enqueue('a')

    await runAction((queue) => queue.discard(queue.items[0].id))

    expect(app.current.items).toEqual([])
    expect(handler.onRemove).toHaveBeenCalledTimes(1)
  })

  test('with discardsOnRejection remove the item and say why', async () => {
    handler.discardsOnRejection = true

    await enqueue('a')

    expect(app.current.items).toEqual([])
    expect(screen.getByText('Voting has ended')).toBeOnTheScreen()
    expect(handler.onRejection).toHaveBeenCalledTimes(1)
  })
})

describe('sessions', () => {
  const signIn = (user) => runAction(({ session }) => session.startSession(buildCredentials(user)))

  async function enqueueWithResponse(response) {
    network.on('getAccount', response)
    handler.send.mockImplementationOnce((_item, { api }) => api.getAccount())
    await enqueue('a')
    await advanceTime(60_000)
  }

  test('after a 401 the item waits for the same account to sign in', async () => {
    await enqueueWithResponse(apiError(401, 'unauthenticated'))
    expect(getSentTexts()).toEqual(['a'])

    await signIn(account)

    expect(getSentTexts()).toEqual(['a', 'a'])
  })

  test('after a 401 another account neither sees nor sends the item', async () => {
    await enqueueWithResponse(apiError(401, 'unauthenticated'))

    await signIn(buildAccount({ handle: 'bo' }))

    expect(app.current.items).toEqual([])
    expect(getSentTexts()).toEqual(['a'])
  })

  test('a suspension holds the item until it ends', async () => {
    await enqueueWithResponse(apiError(403, 'account_suspended'))
    expect(getSentTexts()).toEqual(['a'])

    await runAction(({ session }) => session.clearSuspension())

    expect(getSentTexts()).toEqual(['a', 'a'])
  })

  test('ending the session discards the items and sends none that was waiting', async () => {
    failOnce({ code: 'timeout' })
    await enqueue('a')
    await enqueue('b')

    await runAction(({ session }) => session.endSession())
    await signIn(account)

    expect(getSentTexts()).toEqual(['a'])
    expect(handler.onRemove).toHaveBeenCalledTimes(2)
  })
})
