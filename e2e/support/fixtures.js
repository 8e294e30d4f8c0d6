import { test as baseTest, expect } from '@playwright/test'

import storageKeys from '../../dev/browser/storageKeys.json'
import { createBackend } from './backend'
import { startDevServer } from './devServer'

const SERVER_START_TIMEOUT_MS = 240_000

function buildStorageState({ serverUrl, user, settings }) {
  const sessionToken = user && JSON.stringify({ token: user.token, accountId: user.id })
  const localStorage = Object.entries({ serverUrl, sessionToken, ...settings })
    .filter(([, value]) => value)
    .map(([name, value]) => ({ name: storageKeys[name], value }))
  return { cookies: [], origins: [{ origin: process.env.E2E_APP_URL, localStorage }] }
}

export const test = baseTest.extend({
  /** The worker's own server, or the one at E2E_SERVER_URL. */
  backend: [
    async ({}, use) => {
      const server = process.env.E2E_SERVER_URL ? null : await startDevServer()
      await use(createBackend(process.env.E2E_SERVER_URL ?? server.url))
      await server?.stop()
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  /**
   * `openApp(user, path, options)` opens the app in a new browser context, signed out if `user` is
   * null. `options` takes Playwright's context options, `settings` for the browser stand-ins and
   * `beforeLoad(page)`. An uncaught error in any page fails the test.
   */
  openApp: async ({ browser, backend }, use) => {
    const contexts = []
    const pageErrors = []

    await use(async (user, path = '/', { settings, beforeLoad, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: process.env.E2E_APP_URL,
        storageState: buildStorageState({ serverUrl: backend.url, user, settings }),
        ...contextOptions,
      })
      contexts.push(context)
      const page = await context.newPage()
      page.on('pageerror', (error) => pageErrors.push(error.stack || error.message))
      await beforeLoad?.(page)
      await page.goto(path)
      return page
    })

    await Promise.all(contexts.map((context) => context.close()))
    expect(pageErrors, 'uncaught errors in the app').toEqual([])
  },
})

export { expect }
