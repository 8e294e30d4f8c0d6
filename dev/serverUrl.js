const SERVER_PORT = process.env.EXPO_PUBLIC_SERVER_PORT ?? '8000'

/** The dev server runs on the host that serves the JavaScript bundle. */
export const buildServerUrl = (hostname) => `http://${hostname}:${SERVER_PORT}`
