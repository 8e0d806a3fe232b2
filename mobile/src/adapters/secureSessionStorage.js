import * as SecureStore from 'expo-secure-store'

const STORAGE_KEY = 'hansap.session'

/** @type {import('./context').SessionStorage} */
export const secureSessionStorage = {
  load: async () => JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY)),
  save: (session) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(session)),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY),
}
