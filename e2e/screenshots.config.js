import { defineConfig } from '@playwright/test'

import baseConfig from './playwright.config'

export default defineConfig(baseConfig, {
  testDir: './screenshots',
  testMatch: '*.js',
  globalSetup: [baseConfig.globalSetup, './support/screenshotSetup.js'],
  timeout: 180_000,
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
})
