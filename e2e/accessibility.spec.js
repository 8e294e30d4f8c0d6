import { findAccessibilityViolations } from './support/accessibility'
import { expect, test } from './support/fixtures'
import { waitUntilSettled } from './support/waitUntilSettled'

// `npm run screenshots` checks every screen and state; this is the quick pass over the main ones.
const MAIN_PATHS = [
  '/',
  '/search',
  '/compose',
  '/ladder',
  '/messages',
  '/notifications',
  '/settings',
]

test('axe reports no serious finding on the main screens', async ({ backend, openApp }) => {
  const user = await backend.signInTestAccount()
  const dilemma = await backend.createDilemma(user)
  const page = await openApp(user)

  for (const path of [...MAIN_PATHS, `/dilemmas/${dilemma.id}`, `/users/${user.handle}`]) {
    await page.goto(path)
    await waitUntilSettled(page)
    expect.soft(await findAccessibilityViolations(page), `axe findings on ${path}`).toEqual([])
  }
})
