// The device is far from Korea and has daylight saving time, so a rule that reads its zone fails.
process.env.TZ = 'America/Los_Angeles'

const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
]

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: [`\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.js$`],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
    clearMocks: true,
  }
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: 2,
  // A file's first screen test loads every route, and compiles them when the cache is cold.
  testTimeout: 180_000,
}
