/** Turns the device's network off or on. The page cannot reload while it is off. */
export const setOffline = (page, isOffline) => page.context().setOffline(isOffline)

/**
 * Makes the server unreachable on a working network, so the page can still reload. Sockets are
 * refused from the next page load on. Returns a function that restores the server.
 */
export async function blockServer(page, backend) {
  let isBlocked = true
  const isServerUrl = (url) => url.host === new URL(backend.url).host
  await page.route(isServerUrl, (route) => (isBlocked ? route.abort() : route.fallback()))
  await page.routeWebSocket(isServerUrl, (socket) =>
    isBlocked ? socket.close() : socket.connectToServer(),
  )
  return function unblockServer() {
    isBlocked = false
  }
}
