// The servers that the flows and the screenshots run against: both development entry points.
const path = require('node:path')
const { getLaunchOptions } = require('../../scripts/chromium')

const ROOT_DIRECTORY = path.join(__dirname, '../..')
// Metro caches the API's address inside the bundle, so every configuration uses the same ports.
const API_PORT = 8100
const PREVIEW_PORT = 8101
const DEFAULT_DATABASE_URL = 'postgresql://localhost:5432/hansap_dev'

/** The URL of the database `name` on the server that DATABASE_URL names. */
function getDatabaseUrl(name) {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL)
  url.pathname = name
  return url.href
}

function createConfig({ name, hasSeedData }) {
  const apiUrl = `http://127.0.0.1:${API_PORT}`
  const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`
  return {
    // The tests share the server's clock, and some of them move it.
    workers: 1,
    timeout: 90_000,
    expect: { timeout: 10_000 },
    reporter: 'list',
    outputDir: path.join(ROOT_DIRECTORY, 'test-results', name),
    metadata: { apiUrl, databaseUrl: getDatabaseUrl(`hansap_${name}`) },
    use: {
      baseURL: previewUrl,
      actionTimeout: 10_000,
      viewport: { width: 390, height: 844 },
      // Far from Korea, so that a rule that used the device's zone would show.
      timezoneId: 'America/Los_Angeles',
      launchOptions: getLaunchOptions(),
    },
    webServer: [
      {
        command: 'npm run --silent dev:server',
        cwd: ROOT_DIRECTORY,
        url: `${apiUrl}/health`,
        timeout: 120_000,
        env: {
          PORT: String(API_PORT),
          DATABASE_URL: getDatabaseUrl(`hansap_${name}`),
          RESET_DATABASE: 'true',
          SEED_DATA: String(hasSeedData),
          TZ: 'Europe/London',
        },
      },
      {
        command: [
          'npx expo export --platform web',
          `npx sirv dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        ].join(' && '),
        cwd: path.join(ROOT_DIRECTORY, 'dev/mobile'),
        url: previewUrl,
        timeout: 600_000,
        env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    ],
  }
}

module.exports = { createConfig, getDatabaseUrl, ROOT_DIRECTORY }
