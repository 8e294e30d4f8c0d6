import { expect } from '@playwright/test'

const ANIMATION_DURATION_MS = 500

/** Waits until the app has drawn text, no skeleton is left, and pictures and animations are done. */
export async function waitUntilSettled(page, { isLoading = false } = {}) {
  await page.waitForFunction(() => document.getElementById('root').innerText.trim() !== '')
  if (!isLoading) {
    const skeletons = page.getByLabel(/^(Loading|Cargando)\W*$/).filter({ visible: true })
    await expect(skeletons).toHaveCount(0)
  }
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  )
  await page.waitForTimeout(ANIMATION_DURATION_MS)
}
