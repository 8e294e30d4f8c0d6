import { defineConfig } from '@playwright/test'

import { launchOptions } from './support/chromium'
import { VIEWPORTS } from './support/viewports'

export default defineConfig({
  testMatch: '*.spec.js',
  outputDir: '../test-results',
  globalSetup: './support/appSetup.js',
  // Each worker starts its own server, so that a test can advance the clock.
  workers: Number(process.env.E2E_WORKERS ?? 1),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions,
    actionTimeout: 20_000,
    viewport: VIEWPORTS.regular,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
})
