import * as SecureStore from 'expo-secure-store'

const STORAGE_KEY = 'hansap.session'
// A backup that is restored on another iPhone must not carry the session.
const SAVE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }

/** @type {import('./context').SessionStorage} */
export const secureSessionStorage = {
  load: async () => JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY)),
  save: (session) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(session), SAVE_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY),
}
