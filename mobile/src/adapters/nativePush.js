import AsyncStorage from '@react-native-async-storage/async-storage'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

const HANDLED_TAP_KEY = 'hansap.handledPushId'

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

/**
 * On Android, `status` says whether notifications are shown, and is "denied" even before the first
 * prompt. `granted` is only the runtime permission, which a prompt cannot improve once it is held.
 */
function toPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted'
  return canAskAgain && !granted ? 'undetermined' : 'denied'
}

function toDeviceToken({ data, type }) {
  return { token: data, platform: type }
}

function getData(notification) {
  return notification.request.content.data ?? {}
}

/** Android replays the launching tap when it recreates the app from the list of recent apps. */
async function readUnhandledResponse() {
  const storedId = await AsyncStorage.getItem(HANDLED_TAP_KEY).catch(() => null)
  const response = Notifications.getLastNotificationResponse()
  return response?.notification.request.identifier === storedId ? null : response
}

/** @type {import('./context').PushNotifications} */
export const nativePush = {
  async createChannels(channels) {
    if (Platform.OS !== 'android') return
    const importance = Notifications.AndroidImportance.HIGH
    await Promise.all(
      channels.map(({ id, name }) =>
        Notifications.setNotificationChannelAsync(id, { name, importance }),
      ),
    )
  },

  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
  getToken: async () => toDeviceToken(await Notifications.getDevicePushTokenAsync()),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(toDeviceToken(token)),
    )
    return () => subscription.remove()
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(getData(notification)),
    )
    return () => subscription.remove()
  },

  onTap(listener) {
    let isSubscribed = true
    let handledTapId

    function handleResponse({ notification }) {
      const { identifier } = notification.request
      // The launching tap can arrive both as the last response and as an event.
      if (!isSubscribed || identifier === handledTapId) return
      handledTapId = identifier
      AsyncStorage.setItem(HANDLED_TAP_KEY, identifier).catch(() => {})
      Notifications.clearLastNotificationResponse()
      listener(getData(notification))
    }

    readUnhandledResponse().then((response) => response && handleResponse(response))
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
    return () => {
      isSubscribed = false
      subscription.remove()
    }
  },
}
