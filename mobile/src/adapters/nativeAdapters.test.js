import { createFakeAdapters } from '@/testing/fakeAdapters'
import { nativeAdapters } from './nativeAdapters'

jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: () => ({}) }))
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }))
jest.mock('react-native-maps', () => ({}))
jest.mock('./NativeDateTimePicker', () => ({}))

test('has every adapter that the screen tests replace', () => {
  expect(Object.keys(nativeAdapters).sort()).toEqual(Object.keys(createFakeAdapters()).sort())
})

test('sells no plan', async () => {
  expect(await nativeAdapters.billing.getPlans()).toEqual([])
})

test.each(['purchase', 'restore', 'manage'])('rejects billing.%s', async (methodName) => {
  await expect(nativeAdapters.billing[methodName]()).rejects.toThrow('No billing provider')
})
