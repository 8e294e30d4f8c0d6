import { expect } from './fixtures'
import { getOfflineBanner } from './offline'

export async function submitAboutStep(page, { birthDate = '1998-04-04' } = {}) {
  await page.getByRole('button', { name: /^Birth date/ }).click()
  await page.getByLabel('Birth date', { exact: true }).fill(birthDate)
  await page.getByRole('radio', { name: 'Woman' }).click()
  await page.getByRole('button', { name: 'Continue' }).click()
}

export async function fillProfileStep(page, handle) {
  await page.getByLabel('Display name').fill('Ana Beltrán')
  await page.getByLabel('Handle').fill(handle)
}

export async function fillCredentialsStep(page, { email, password }) {
  await page.getByLabel('Email').fill(email)
  await page.getByLabel('Password', { exact: true }).fill(password)
}

/** Signs in from Welcome. */
export async function signIn(page, user) {
  await page.getByRole('button', { name: 'Sign in' }).click()
  await fillCredentialsStep(page, user)
  await expect(getOfflineBanner(page)).toBeHidden()
  await page.getByLabel('Password', { exact: true }).press('Enter')
  await page.getByRole('tab', { name: 'Feed' }).waitFor()
}
