// Regenerates the API files, and fails if that changed any of them.
import { execSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

const GENERATED_PATHS = [
  'server/openapi.json',
  'mobile/src/config/limits.json',
  'mobile/src/api/schema.d.ts',
]

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'))
execSync('npm run --silent generate:api', { stdio: 'inherit' })
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
)

if (stalePaths.length > 0) {
  console.error(`These files were stale and are now regenerated: ${stalePaths.join(', ')}`)
  process.exit(1)
}
