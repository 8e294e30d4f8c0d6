import fs from 'node:fs'
import path from 'node:path'

// In order of preference. The headless shell opens a browser context in half the time.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
]

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter)
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidate) => fs.existsSync(candidate))
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH to its executable')
  }
  return executablePath
}

export const launchOptions = {
  get executablePath() {
    return process.env.CHROMIUM_PATH ?? findChromium()
  },
}
