// Runs before every test file: the modules that need a phone, and the checks that every test gets.
import { format } from 'node:util'
import { installCommitHook } from './recordRenders'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () => require('./fakeDevice').fakeNetInfo)
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: require('./fakeDevice').fakeAppState,
}))
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('socket.io-client', () => ({ io: require('./fakeSocket').createFakeSocket }))
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0', extra: {} } }))
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }))
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }))
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }))

require('@shopify/flash-list/jestSetup')
installCommitHook()

// Hermes has only Collator, DateTimeFormat and NumberFormat.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat']) {
  delete Intl[name]
}

const consoleMessages = []
for (const level of ['error', 'warn']) {
  console[level] = (...values) => consoleMessages.push(format(...values))
}

afterEach(() => {
  const messages = consoleMessages.splice(0)
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`)
})
