import AsyncStorage from '@react-native-async-storage/async-storage'
import { CACHE_LIFETIME_MS, queryClient } from '@/src/api/queryClient'
import { server } from '@/testing/fakeServer'
import { advanceTime, performAction, setSwitch, t } from '@/testing/interactions'
import { renderApp, restartApp } from '@/testing/renderApp'

const CACHE_WRITE_MS = 2_000

test('stops storing a query once it is older than the cache lifetime', async () => {
  await renderApp('/home')
  const updatedAt = Date.now() - CACHE_LIFETIME_MS - 1

  await performAction(() => {
    queryClient.setQueryData(['orders', 'old'], 'old data', { updatedAt })
    queryClient.setQueryData(['orders', 'recent'], 'recent data')
  })
  await advanceTime(CACHE_WRITE_MS)

  const storedCache = await AsyncStorage.getItem('hansap.cache')
  expect(storedCache).toContain('recent data')
  expect(storedCache).not.toContain('old data')
})

test('saves settings after a restart that interrupted queued changes', async () => {
  server.hold('PATCH /me')
  await renderApp('/settings/notifications')
  await setSwitch(t('notificationSettings.bids.title'), false)
  await setSwitch(t('notificationSettings.chat.title'), false)
  await advanceTime(CACHE_WRITE_MS)
  await restartApp('/settings/notifications')

  await setSwitch(t('notificationSettings.order_updates.title'), false)

  expect(server.getBodies('PATCH /me').at(-1)).toEqual({ notifyOrderUpdates: false })
})
