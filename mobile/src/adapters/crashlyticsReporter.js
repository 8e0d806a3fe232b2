import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics'

/** An error's message can quote what a user typed, so only its name and stack frames are kept. */
function removeMessage(error) {
  const frames = (error.stack ?? '').replace(error.message, '').split('\n').slice(1)
  const report = new Error(error.name)
  report.stack = [error.name, ...frames].join('\n')
  return report
}

export const crashlyticsReporter = {
  recordError(error) {
    try {
      recordError(getCrashlytics(), removeMessage(error))
    } catch {
      // Firebase is not configured in this build, or it failed. Reporting must stay silent.
    }
  },
}
