import { useSession } from '../../src/hooks/session/useSession'
import { useSocket } from '../../src/hooks/socket/useSocket'
import { useSocketConnect } from '../../src/hooks/socket/useSocketConnect'
import { useSocketEvent } from '../../src/hooks/socket/useSocketEvent'
import { setAppState, setOnline } from '../support/device'
import { renderAppHook } from '../support/render'
import { socket } from '../support/socket'
import { advanceTime } from '../support/time'

describe('connection', () => {
  test('sends the token in the handshake', async () => {
    await renderAppHook(useSocket)

    expect(socket.getToken()).toBe('token-of-nia')
  })

  test('stays closed while signed out', async () => {
    await renderAppHook(useSocket, { account: null })

    expect(socket.isConnected()).toBe(false)
  })

  test('closes in the background and signals the reconnection in the foreground', async () => {
    const onConnect = jest.fn()
    await renderAppHook(() => useSocketConnect(onConnect))
    onConnect.mockClear()

    await setAppState('background')
    expect(socket.isConnected()).toBe(false)
    await setAppState('active')

    expect(onConnect).toHaveBeenCalledTimes(1)
  })

  test('stays open under a system dialog', async () => {
    await renderAppHook(useSocket)

    await setAppState('inactive')

    expect(socket.isConnected()).toBe(true)
  })

  test('reopens as soon as the server is reachable', async () => {
    await renderAppHook(useSocket)
    await setOnline(false)

    await setOnline(true)

    expect(socket.isConnected()).toBe(true)
  })

  test('retries a handshake that was refused during an outage', async () => {
    socket.refuseHandshakes('service_unavailable')
    await renderAppHook(useSocket)
    socket.refuseHandshakes(null)

    await advanceTime(1000)

    expect(socket.isConnected()).toBe(true)
  })

  test.each([
    ['unauthenticated', { isSignedIn: false }],
    ['account_suspended', { isSignedIn: true, isSuspended: true }],
  ])('applies %s after the server closes the socket', async (code, expectedSession) => {
    const { result } = await renderAppHook(useSession)
    socket.refuseHandshakes(code)

    await socket.disconnect('io server disconnect')
    await advanceTime(1000)

    expect(result.current).toMatchObject(expectedSession)
  })
})

describe('events', () => {
  test('reach useSocketEvent', async () => {
    const onTyping = jest.fn()
    await renderAppHook(() => useSocketEvent('typing', onTyping))

    await socket.receive('typing', { conversationId: 'chat' })

    expect(onTyping).toHaveBeenCalledWith({ conversationId: 'chat' })
  })

  test('request resolves with the data of the acknowledgement', async () => {
    socket.on('message:delete', ({ messageId }) => ({ data: { id: messageId } }))
    const { result } = await renderAppHook(useSocket)

    expect(await result.current.request('message:delete', { messageId: 'a' })).toEqual({ id: 'a' })
  })

  test('request rejects with the error of the acknowledgement', async () => {
    socket.on('message:send', { error: { code: 'rate_limited', retryAfterSeconds: 9 } })
    const { result } = await renderAppHook(useSocket)

    await expect(result.current.request('message:send', {})).rejects.toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: 9,
    })
  })

  test('request times out after 15 seconds', async () => {
    const { result } = await renderAppHook(useSocket)

    const failure = result.current.request('message:send', {}).catch((error) => error)
    await advanceTime(15_000)

    expect((await failure).code).toBe('timeout')
  })

  test('nothing is buffered while disconnected', async () => {
    const { result } = await renderAppHook(useSocket)
    await socket.disconnect()

    result.current.emit('typing', {})

    await expect(result.current.request('typing', {})).rejects.toMatchObject({ code: 'offline' })
    expect(socket.requests('typing')).toEqual([])
  })
})
