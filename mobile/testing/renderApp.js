// Renders the real routes over the fakes. Importing this module resets the app around each test.
/* global __dirname */
import AsyncStorage from '@react-native-async-storage/async-storage'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { cleanupAsync } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import path from 'node:path'
import { apiClient } from '@/src/api/client'
import { queryClient } from '@/src/api/queryClient'
import { AppProviders } from '@/src/components/shell/AppProviders'
import { i18n } from '@/src/config/i18n'
import { endSession } from '@/src/session/lifecycle'
import { useSessionStore } from '@/src/stores/sessionStore'
import { hideToast } from '@/src/stores/toastStore'
import { syncServerClock } from '@/src/utils/serverClock'
import { createClientAccount, createPage, createSubscription, NOW } from './factories'
import { createFakeAdapters } from './fakeAdapters'
import { emitAppState, emitConnection } from './fakeDevice'
import { handleRequest, server } from './fakeServer'
import { advanceTime } from './interactions'

const ROUTES_DIRECTORY = path.join(__dirname, '../app')

/** The current test's adapters. A test can change them before `renderApp`. */
export const adapters = {}

apiClient.defaults.adapter = handleRequest

/** Answers what the tabs load, with no content. */
function setDefaultResponses() {
  server.respond('GET /auth/methods', { channels: ['sms', 'email'] })
  server.respond('GET /threads/unread-count', { count: 0 })
  server.respond('GET /notifications/unread-count', { count: 0 })
  server.respond('GET /me/orders', createPage())
  server.respond('GET /orders/nearby', createPage())
  server.respond('GET /subscription', createSubscription())
  server.respond('GET /addresses/suggestions', createPage())
  server.respond('GET /price-guide', { jobCount: 0, lowKrw: null, highKrw: null })
  server.respond('PUT /device-tokens')
}

/** Serves `account`, and applies the app's changes to it. */
export function serveAccount(account) {
  let currentAccount = account
  server.respond('GET /me', () => currentAccount)
  server.respond('PATCH /me', ({ body }) => (currentAccount = { ...currentAccount, ...body }))
}

function Providers({ children }) {
  return (
    <AppProviders apiUrl="https://api.test" adapters={adapters}>
      {children}
    </AppProviders>
  )
}

async function launchApp(url) {
  renderRouter(ROUTES_DIRECTORY, { initialUrl: url, wrapper: Providers })
  await advanceTime()
}

/** Ends the process: nothing is left in memory, and the storage is erased. */
export async function terminateApp() {
  await cleanupAsync()
  await endSession(createFakeAdapters())
  queryClient.clear()
  useSessionStore.setState({ isRestored: false })
  hideToast()
}

/** Launches the app at `url`, signed in as `account`, or signed out when it is null. */
export async function renderApp(url, account = createClientAccount()) {
  if (account) {
    serveAccount(account)
    await adapters.sessionStorage.save({ token: 'session-token', userId: account.id })
  }
  await launchApp(url)
}

/** Launches the app again with only what it had stored, once its throttled cache write is done. */
export async function restartApp(url, { isOnline = true } = {}) {
  await advanceTime(2_000)
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  await terminateApp()
  await AsyncStorage.multiSet(storedEntries)
  emitConnection(isOnline)
  await launchApp(url)
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW })
  syncServerClock(NOW.toISOString())
  Object.assign(adapters, createFakeAdapters())
  setDefaultResponses()
})

afterEach(async () => {
  await terminateApp()
  await AsyncStorage.clear()
  await i18n.changeLanguage('en')
  server.reset()
  emitConnection(true)
  emitAppState('active')
  // Without a mounted app, the managers no longer listen to the device.
  onlineManager.setOnline(true)
  focusManager.setFocused(true)
})
