import AsyncStorage from '@react-native-async-storage/async-storage'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { getNotificationRoute } from '@/src/notifications/getNotificationRoute'
import { nativePush } from './nativePush'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}))

const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall
const data = { kind: 'new_order', channelId: 'new_orders', role: 'operator', orderId: 'order-1' }

// The system tray's tap intent carries the flat FCM data among FCM's own extras.
const FCM_EXTRAS = { 'google.message_id': 'push-1', 'google.sent_time': 1, from: '1234' }
const deliveredData = Platform.OS === 'android' ? { ...FCM_EXTRAS, ...data } : data

function createResponse(identifier = 'push-1') {
  return { notification: { request: { identifier, content: { data: deliveredData } } } }
}

function setLastResponse(response) {
  Notifications.getLastNotificationResponse.mockReturnValue(response)
}

function emitTap(response) {
  setLastResponse(response)
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response)
}

function flushPromises() {
  return new Promise(setImmediate)
}

async function subscribeToTaps() {
  const listener = jest.fn()
  nativePush.onTap(listener)
  await flushPromises()
  return listener
}

beforeEach(async () => {
  await AsyncStorage.clear()
  setLastResponse(null)
  Notifications.clearLastNotificationResponse.mockImplementation(() => setLastResponse(null))
})

test.each([
  ['granted', 'a granted permission', 'granted', true, true],
  ['undetermined', 'iOS before its prompt', 'undetermined', false, true],
  ['undetermined', 'Android 13 before its prompt', 'denied', false, true],
  ['denied', 'a final denial', 'denied', false, false],
  ['denied', 'Android with the permission but notifications off', 'denied', true, true],
])('reports %s for %s', async (expectedPermission, _state, status, granted, canAskAgain) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain })
  expect(await nativePush.getPermission()).toBe(expectedPermission)
})

test('creates high-importance channels on Android only', async () => {
  await nativePush.createChannels([{ id: 'chat', name: 'Chat' }])
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['chat', { name: 'Chat', importance: 6 }]] : [],
  )
})

test("gives the device token in the server's form", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' })
  expect(await nativePush.getToken()).toEqual({ token: 'token-1', platform: Platform.OS })
})

test('passes on a renewed token in the same form', () => {
  const listener = jest.fn()
  nativePush.onTokenChange(listener)
  Notifications.addPushTokenListener.mock.lastCall[0]({ type: Platform.OS, data: 'token-2' })
  expect(listener).toHaveBeenCalledWith({ token: 'token-2', platform: Platform.OS })
})

test('shows a banner for a push in the foreground', async () => {
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  })
})

test('gives empty data for a push that has none', () => {
  const listener = jest.fn()
  nativePush.onReceive(listener)
  const [emitNotification] = Notifications.addNotificationReceivedListener.mock.lastCall
  emitNotification({ request: { content: { data: null } } })
  expect(listener).toHaveBeenCalledWith({})
})

describe('a tap', () => {
  test('gives the data that leads to its order', async () => {
    const listener = await subscribeToTaps()
    emitTap(createResponse())
    expect(getNotificationRoute(listener.mock.lastCall[0])).toBe('/orders/order-1')
  })

  test('that launched the app is delivered', async () => {
    setLastResponse(createResponse())
    expect(await subscribeToTaps()).toHaveBeenCalledWith(expect.objectContaining(data))
  })

  test('is delivered once when it is both the last response and an event', async () => {
    setLastResponse(createResponse())
    const listener = await subscribeToTaps()
    emitTap(createResponse())
    expect(listener).toHaveBeenCalledTimes(1)
  })

  test('on another push is delivered too', async () => {
    const listener = await subscribeToTaps()
    emitTap(createResponse('push-1'))
    emitTap(createResponse('push-2'))
    expect(listener).toHaveBeenCalledTimes(2)
  })

  test('is not delivered again when the system replays the launch', async () => {
    setLastResponse(createResponse())
    await subscribeToTaps()
    setLastResponse(createResponse())
    expect(await subscribeToTaps()).not.toHaveBeenCalled()
  })

  test('is kept for the next subscriber when the first leaves at once', async () => {
    setLastResponse(createResponse())
    const unsubscribe = nativePush.onTap(jest.fn())
    unsubscribe()
    expect(await subscribeToTaps()).toHaveBeenCalledTimes(1)
  })
})
