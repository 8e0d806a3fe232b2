import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics'

const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+|\(native)\)?$/

/** An error's message can quote what a user typed, so only its name and stack frames are kept. */
function removeMessage(thrownValue) {
  const { name, message, stack = '' } = thrownValue instanceof Error ? thrownValue : new Error()
  const lines = stack.replace(`: ${message}`, '').split('\n')
  const report = new Error(name)
  report.stack = [name, ...lines.filter((line) => STACK_FRAME_PATTERN.test(line))].join('\n')
  return report
}

/** Crashlytics' own global handler, and the native crash after it, would send the message. */
function removeUncaughtMessages() {
  const handleError = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => handleError(removeMessage(error), isFatal))
}

/** Starts reporting uncaught errors, and returns the reporter for caught ones. */
export function startCrashlytics() {
  let crashlytics
  try {
    // This call installs the library's global error handler.
    crashlytics = getCrashlytics()
  } catch {
    // Firebase is not configured in this build. Reporting must stay silent.
    return { recordError() {} }
  }
  // A debug build collects nothing, and its error screen needs the message.
  if (crashlytics.isCrashlyticsCollectionEnabled) removeUncaughtMessages()
  return { recordError: (error) => recordError(crashlytics, removeMessage(error)) }
}
