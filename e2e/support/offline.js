import { expect } from './fixtures'

export const getOfflineBanner = (page) =>
  page.getByText('Offline', { exact: true }).filter({ visible: true })

export const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage))

/** Waits until the persisted cache or queue holds `text`, so that a reload can restore it. */
export function waitUntilStored(page, text) {
  return expect.poll(() => readStorage(page)).toContain(text)
}
