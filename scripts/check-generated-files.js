// Regenerates the OpenAPI file and the API client, and fails if either was stale.
const { execSync } = require('node:child_process')
const fs = require('node:fs')

const GENERATED_PATHS = [
  'server/openapi.json',
  'src/api/generated/definition.json',
  'src/api/generated/fieldLimits.json',
  'src/api/generated/types.d.ts',
]

const readFile = (path) => fs.readFileSync(path, 'utf8')

const previousContents = GENERATED_PATHS.map(readFile)
execSync('npm run --silent generate', { stdio: 'inherit' })
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFile(path) !== previousContents[index],
)

if (stalePaths.length > 0) {
  console.error(`Stale generated files, now regenerated; commit them: ${stalePaths.join(', ')}`)
  process.exitCode = 1
}
