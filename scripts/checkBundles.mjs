// Exports the production iOS and Android bundles, and fails if one contains a module of dev/.
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const PLATFORMS = ['ios', 'android']
// Source maps name each module by its path from the workspace's root.
const DEVELOPMENT_SOURCE = /^\/?dev\/|@hansap\/dev-mobile|expo-dev-client|\/mobile\/testing\//
const ENTRY_SOURCE = /^\/?mobile\/index\.js$/

function readSources(platform) {
  const directory = path.join('mobile/dist/_expo/static/js', platform)
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources)
}

// A Metro cache of its own keeps the placeholder address out of any later release bundle.
const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'hansap-bundles-'))
const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform])
execFileSync('npx', ['expo', 'export', '--source-maps', ...platformOptions], {
  cwd: 'mobile',
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env, TMPDIR: cacheDirectory },
})
rmSync(cacheDirectory, { recursive: true })

for (const platform of PLATFORMS) {
  const sources = readSources(platform)
  if (!sources.some((source) => ENTRY_SOURCE.test(source))) {
    throw new Error(
      `The ${platform} source map does not list mobile/index.js, so it proves nothing`,
    )
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source))
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`)
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`)
}
