import { setOffline } from '../support/network'
import { getOfflineBanner } from '../support/offline'
import { defineScreenshots } from '../support/screenshots'

defineScreenshots('sign-out-with-unsent-items', {
  path: '/',
  async setUp(backend) {
    await backend.createDilemma(await backend.createUser())
    return { user: await backend.createUser() }
  },
  async interact(page) {
    const option = page.getByRole('button', { name: 'Coffee', exact: true }).first()
    await page.route('**/vote', (route) => route.abort())
    await option.click()
    await page.getByText('Vote pending').waitFor()
    await page.goto('/settings')
    await page.getByRole('button', { name: 'Sign out' }).waitFor()
    await setOffline(page, true)
    await getOfflineBanner(page).waitFor()
    await page.getByRole('button', { name: 'Sign out' }).click()
  },
})

defineScreenshots('recovery', {
  path: '/',
  async interact(page) {
    await page.route('**/feed?*', async (route) => {
      const response = await route.fetch()
      const { items } = await response.json()
      await route.fulfill({ response, json: { items: [{ ...items[0], options: null }] } })
    })
    await page.reload()
    await page.getByRole('button', { name: 'Reload Tossup' }).waitFor()
  },
})

defineScreenshots('nothing-cached', {
  path: '/',
  async interact(page) {
    await page.getByRole('article').first().waitFor()
    await setOffline(page, true)
    await page.getByRole('tab', { name: 'Following' }).click()
    await page.getByText('You’re offline').waitFor()
  },
})
