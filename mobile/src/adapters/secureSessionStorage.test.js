import NativeSecureStore from 'expo-secure-store/build/ExpoSecureStore'
import { secureSessionStorage } from './secureSessionStorage'

// Only the native module is replaced, so the library's checks of keys and values apply.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map()
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => values.set(key, value)),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  }
})

const session = { token: 'session-token', userId: 'user-1' }

test('loads the saved session', async () => {
  await secureSessionStorage.save(session)
  expect(await secureSessionStorage.load()).toEqual(session)
})

test('loads null once cleared', async () => {
  await secureSessionStorage.save(session)
  await secureSessionStorage.clear()
  expect(await secureSessionStorage.load()).toBeNull()
})

test('keeps the session on this device', async () => {
  await secureSessionStorage.save(session)
  const [, , options] = NativeSecureStore.setValueWithKeyAsync.mock.lastCall
  expect(options.keychainAccessible).toBe(NativeSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY)
})
