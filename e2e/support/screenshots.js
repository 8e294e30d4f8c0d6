import path from 'node:path'

import { findAccessibilityViolations } from './accessibility'
import { expect, test } from './fixtures'
import { respondWithLongestText } from './longestText'
import { setOffline } from './network'
import { SCREENSHOT_DIRECTORY } from './paths'
import { VIEWPORTS } from './viewports'
import { waitUntilSettled } from './waitUntilSettled'

const THEME_CHANGE_DURATION_MS = 300
// Requests that the app's frame needs in every state.
const FRAME_REQUEST_PATTERN = /^\/(health|account|media\/.*)$/

function interceptRequests(page, { backend, requests }, handleRoute) {
  const isIntercepted = ({ origin, pathname }) =>
    origin === backend.url &&
    (requests ? requests.test(pathname) : !FRAME_REQUEST_PATTERN.test(pathname))
  return page.route(isIntercepted, handleRoute)
}

const respondWithError = (route) =>
  route.fulfill({
    status: 500,
    headers: { 'Access-Control-Allow-Origin': '*' },
    json: { code: 'server_error', message: 'Internal server error' },
  })

/** How each state is brought about, before the page loads and after the scenario's interaction. */
const STATES = {
  default: {},
  small: { contextOptions: { viewport: VIEWPORTS.small } },
  longest: {
    contextOptions: { viewport: VIEWPORTS.small, locale: 'es-ES' },
    requests: /^\/(?!media\/|socket\.io)/,
    handleRoute: respondWithLongestText,
  },
  // A skeleton that does not pulse leaves the processor to axe.
  loading: { contextOptions: { reducedMotion: 'reduce' }, handleRoute: () => {}, isLoading: true },
  error: {
    handleRoute: respondWithError,
    finish: (page) =>
      page
        .getByRole('button', { name: /^(Retry|Try again)/ })
        .first()
        .waitFor(),
  },
  offline: {
    async finish(page) {
      await waitUntilSettled(page)
      await setOffline(page, true)
      await page
        .getByText(/offline/i)
        .filter({ visible: true })
        .first()
        .waitFor()
    },
  },
}

/** The states of a screen that loads data. `longest` stands in for `small`. */
export const ALL_STATES = ['default', 'longest', 'loading', 'error', 'offline']

async function captureColorSchemes(page, fileStem) {
  const area = path.basename(test.info().titlePath[0], '.js')
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme })
    if (colorScheme === 'dark') await page.waitForTimeout(THEME_CHANGE_DURATION_MS)
    const fileName = `${fileStem}.${colorScheme}.png`
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, area, fileName) })
    // Only colours differ between the two schemes.
    const rules = colorScheme === 'dark' ? ['color-contrast'] : undefined
    const violations = await findAccessibilityViolations(page, { rules })
    expect.soft(violations, `axe findings in ${fileName}`).toEqual([])
  }
}

/**
 * Declares the screenshots of one screen or sheet. Each state is captured in light and dark.
 * @param {string} name
 * @param {object} scenario
 * @param {string} [scenario.path] The route to open, unless `setUp` returns one.
 * @param {(backend: object) => Promise<object>} [scenario.setUp] Creates data. It can return `user`
 *   (default: the first test account; null: signed out), `path`, and values for `interact`.
 * @param {(page: object, data: object) => Promise<void>} [scenario.interact] Runs before the capture.
 * @param {('default' | 'small' | 'longest' | 'loading' | 'error' | 'offline')[]} [scenario.states]
 * @param {RegExp} [scenario.requests] The API paths that stall or fail in `loading` and `error`.
 * @param {boolean} [scenario.isLoading] Set when `interact` leaves a skeleton or spinner showing.
 * @param {object} [scenario.appOptions] Options for `openApp`, such as `locale` or `settings`.
 */
export function defineScreenshots(name, scenario) {
  const { setUp, interact, appOptions, states = ['default', 'small'] } = scenario

  test(name, async ({ backend, openApp }) => {
    const data = { path: scenario.path, ...(await setUp?.(backend)) }
    if (data.user === undefined) data.user = await backend.signInTestAccount()

    const selectedStates = process.env.SCREENSHOT_STATES?.split(',') ?? states
    for (const state of states.filter((candidate) => selectedStates.includes(candidate))) {
      const { contextOptions, handleRoute, finish, isLoading } = STATES[state]
      const requests = STATES[state].requests ?? scenario.requests
      const page = await openApp(data.user, data.path, {
        ...appOptions,
        ...contextOptions,
        beforeLoad: (newPage) =>
          handleRoute && interceptRequests(newPage, { backend, requests }, handleRoute),
      })
      await interact?.(page, { ...data, backend, state })
      await finish?.(page)
      // A phone has no hover state.
      await page.mouse.move(0, 0)
      await waitUntilSettled(page, { isLoading: isLoading || scenario.isLoading })
      await captureColorSchemes(page, `${name}.${state}`)
      await page.unrouteAll({ behavior: 'ignoreErrors' })
      await page.context().close()
    }
  })
}

/** Returns an `interact` that presses the first button with each of `names`, in order. */
export function pressButtons(...names) {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name }).first().click()
  }
}

/** A `setUp` for empty states. */
export const setUpNewUser = async (backend) => ({ user: await backend.createUser() })

/** Returns an `interact` that reloads the page with an empty list at `pathname`, and a count of 0. */
export function showEmptyList(pathname) {
  return async (page, { backend }) => {
    await page.route(
      ({ href }) => href.startsWith(backend.url + pathname),
      async (route) =>
        route.fulfill({
          response: await route.fetch(),
          json: { items: [], nextCursor: null, count: 0 },
        }),
    )
    await page.reload()
  }
}
