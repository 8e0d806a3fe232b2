// Each defines a test in one jest project only, for behaviour that the other platform lacks.
import { Platform } from 'react-native'

export function testOnAndroid(name, run) {
  if (Platform.OS === 'android') test(name, run)
}

export function testOnIos(name, run) {
  if (Platform.OS === 'ios') test(name, run)
}
