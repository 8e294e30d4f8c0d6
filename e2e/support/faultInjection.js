import { setTimeout as delay } from 'node:timers/promises'

const FAULT_KINDS = ['dropRequest', 'loseResponse', 'delayRequest']
const FAULT_PROBABILITY = 0.3
const MAX_FAULT_COUNT = 3
const REQUEST_DELAY_MS = 400
// A Socket.IO event that asks for an acknowledgement is `42<id>[name, payload]`; the answer is `43<id>[…]`.
const MESSAGE_SEND_PACKET = /^42(\d+)(\["message:send".*)$/s

/** Returns a seeded generator of numbers in [0, 1) (Park–Miller). */
export function createRandom(seed) {
  const modulus = 2 ** 31 - 1
  let state = seed
  return () => {
    state = (state * 48_271) % modulus
    return state / modulus
  }
}

export const pickRandom = (random, values) => values[Math.floor(random() * values.length)]

/** Returns the faults that the successive attempts of one action meet. */
export function planFaults(random) {
  const faults = []
  while (faults.length < MAX_FAULT_COUNT && random() < FAULT_PROBABILITY) {
    faults.push(pickRandom(random, FAULT_KINDS))
    // A delayed request succeeds, so no attempt follows it.
    if (faults.at(-1) === 'delayRequest') break
  }
  return faults
}

async function handleHttpRequest(route, takeFault) {
  const body = route.request().postDataJSON()
  const fault = takeFault(body.idempotencyKey ?? body.optionId)
  if (fault === 'delayRequest') await delay(REQUEST_DELAY_MS)
  if (fault === 'loseResponse') await route.fetch()
  await (fault === 'dropRequest' || fault === 'loseResponse' ? route.abort() : route.continue())
}

function handleSocket(client, takeFault) {
  const server = client.connectToServer()
  const closeConnection = () => Promise.all([client.close(), server.close()])
  let lostAcknowledgementPrefix

  client.onMessage(async (packet) => {
    const [, acknowledgementId, event] = packet.match(MESSAGE_SEND_PACKET) ?? []
    const fault = event && takeFault(JSON.parse(event)[1].idempotencyKey)
    if (fault === 'delayRequest') await delay(REQUEST_DELAY_MS)
    if (fault === 'loseResponse') lostAcknowledgementPrefix ??= `43${acknowledgementId}[`
    if (fault === 'dropRequest') await closeConnection()
    else server.send(packet)
  })
  server.onMessage(async (packet) => {
    if (lostAcknowledgementPrefix && packet.startsWith(lostAcknowledgementPrefix)) {
      await closeConnection()
    } else {
      client.send(packet)
    }
  })
}

/**
 * Applies faults to the votes, comments and messages that `page` sends to `backend`.
 *
 * @param {(key: string) => string | undefined} takeFault Returns the next fault for an idempotency
 *   key, or for the `optionId` of a vote.
 */
export async function injectFaults(page, backend, takeFault) {
  const isServerUrl = (url) => url.host === new URL(backend.url).host
  await page.route(
    (url) => isServerUrl(url) && /\/(vote|comments)$/.test(url.pathname),
    (route) =>
      route.request().method() === 'POST' ? handleHttpRequest(route, takeFault) : route.continue(),
  )
  await page.routeWebSocket(isServerUrl, (client) => handleSocket(client, takeFault))
}
