import path from 'node:path'

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..')

export const SCREENSHOT_DIRECTORY = path.resolve(
  REPOSITORY_ROOT,
  process.env.SCREENSHOT_DIRECTORY ?? 'screenshots',
)
