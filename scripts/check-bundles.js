// Exports the iOS and Android release bundles, then checks their size and that they hold no dev code.
const { execFileSync } = require('node:child_process')
const fs = require('node:fs')
const path = require('node:path')

const testAccounts = require('../dev/test-accounts.json')

const PLATFORMS = ['ios', 'android']
const MAX_BUNDLE_BYTES = 7_000_000
const OUTPUT_DIRECTORY = 'dist/native'
const DEV_MODULE_PATTERN = /^\/?(dev|e2e|__tests__)\//

function exportBundles() {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64')
  execFileSync(
    'npx',
    [
      ...['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { TOSSUP_SERVER_URL: 'https://tossup.example', ...process.env },
    },
  )
}

function findViolations(bundlePath) {
  const bundle = fs.readFileSync(bundlePath)
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'))
  const violations = [
    ...sources
      .filter((source) => DEV_MODULE_PATTERN.test(source))
      .map((source) => `contains the dev module ${source}`),
    ...testAccounts
      .filter(({ email }) => bundle.includes(email))
      .map(({ email }) => `contains the test account ${email}`),
  ]
  if (!sources.some((source) => /^\/?src\/Root\.jsx$/.test(source))) {
    violations.push('has a source map without src/Root.jsx, so its module paths cannot be checked')
  }
  if (bundle.length > MAX_BUNDLE_BYTES) {
    violations.push(`has ${bundle.length} bytes; the maximum is ${MAX_BUNDLE_BYTES}`)
  }
  return violations
}

exportBundles()
const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')))
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle)
  console.log(`${platform}: ${(fs.statSync(bundlePath).size / 1_000_000).toFixed(2)} MB`)
  for (const violation of findViolations(bundlePath)) {
    console.error(`The ${platform} bundle ${violation}`)
    process.exitCode = 1
  }
}
