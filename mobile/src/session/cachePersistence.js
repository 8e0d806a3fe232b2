// Keeps the signed-in account's queries in AsyncStorage, for offline use and a fast start.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'
import { isRefusal } from '@/src/api/errors'
import { CACHE_LIFETIME_MS, queryClient, removeAccountData } from '@/src/api/queryClient'

const STORAGE_KEY = 'hansap.cache'
// Android cannot read back a stored value above 2 MB.
const MAX_PERSISTED_PAGE_COUNT = 2

let stopPersisting = () => {}

function shouldDehydrateQuery({ state, meta }) {
  // Data whose last refresh failed for lack of a connection is exactly what must be kept.
  if (state.data === undefined || isRefusal(state.error)) return false
  // The library's `maxAge` covers only the whole cache, which every launch renews.
  if (Date.now() - state.dataUpdatedAt > CACHE_LIFETIME_MS) return false
  return meta?.shouldPersist?.(state.data) ?? true
}

function dropLaterPages(data) {
  if (!data.pages) return data
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  }
}

/** Loads the cache that `userId` left, discarding any other, and saves each later change. */
export async function openAccountCache(userId) {
  let isOpen = true
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // The persister throttles its writes, so one can still be due after sign-out.
    setItem: async (key, value) => isOpen && AsyncStorage.setItem(key, value),
  }
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: STORAGE_KEY }),
    buster: `${userId}:${Constants.expoConfig.version}`,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateQuery,
      serializeData: dropLaterPages,
      // A restored write has no function to run, and would block the writes queued behind it.
      shouldDehydrateMutation: () => false,
    },
  }
  // The library deletes an unreadable cache before it rejects, and the app works without one.
  await persistQueryClientRestore(options).catch(() => {})
  const unsubscribe = persistQueryClientSubscribe(options)
  stopPersisting = () => {
    isOpen = false
    unsubscribe()
  }
}

export async function eraseAccountCache() {
  stopPersisting()
  await AsyncStorage.removeItem(STORAGE_KEY)
  removeAccountData()
}
