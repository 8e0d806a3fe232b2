import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics'
import { startCrashlytics } from './crashlyticsReporter'

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}))

const USER_TEXT = '010-1234-5678'
const HERMES_FRAME = '    at MessageList (address at index.android.bundle:1:20483)'
const libraryHandler = jest.fn()

function createHermesError(message) {
  const error = new TypeError(message)
  error.stack = `TypeError: ${message}\n${HERMES_FRAME}`
  return error
}

function configureFirebase({ isCrashlyticsCollectionEnabled }) {
  getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(libraryHandler)
    return { isCrashlyticsCollectionEnabled }
  })
}

/** The library sends an error's message and the frames that it parses from its stack. */
function getSentText(report) {
  return `${report.message}\n${report.stack}`
}

beforeEach(() => configureFirebase({ isCrashlyticsCollectionEnabled: true }))

test("keeps an error's name and frames", () => {
  startCrashlytics().recordError(createHermesError('Failed'))
  const [, report] = recordError.mock.lastCall
  expect(report.stack).toBe(`TypeError\n${HERMES_FRAME}`)
})

test.each([
  ['a message', createHermesError(`Cannot parse ${USER_TEXT}`)],
  ['a message of several lines', createHermesError(`Cannot parse\n  at ${USER_TEXT}:1:1`)],
  ['a replaced message', Object.assign(createHermesError(`Note\n${USER_TEXT}`), { message: 'No' })],
  ['a thrown string', USER_TEXT],
  ['a thrown object', { name: USER_TEXT, message: USER_TEXT }],
])('sends no user text from %s', (_source, thrownValue) => {
  startCrashlytics().recordError(thrownValue)
  expect(getSentText(recordError.mock.lastCall[1])).not.toContain(USER_TEXT)
})

test('sends no user text from an uncaught error', () => {
  startCrashlytics()
  ErrorUtils.getGlobalHandler()(createHermesError(USER_TEXT), true)
  const [report, isFatal] = libraryHandler.mock.lastCall
  expect(getSentText(report)).not.toContain(USER_TEXT)
  expect(isFatal).toBe(true)
})

test('leaves uncaught errors alone in a build that collects nothing', () => {
  configureFirebase({ isCrashlyticsCollectionEnabled: false })
  startCrashlytics()
  expect(ErrorUtils.getGlobalHandler()).toBe(libraryHandler)
})

test('stays silent in a build without Firebase', () => {
  getCrashlytics.mockImplementation(() => {
    throw new Error("No Firebase App '[DEFAULT]' has been created")
  })
  startCrashlytics().recordError(createHermesError('Failed'))
  expect(recordError).not.toHaveBeenCalled()
})
