import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

/** Android reports "denied" before its first prompt, so whether it can ask is what counts. */
function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

function toDeviceToken({ data, type }) {
  return { token: data, platform: type }
}

function getData(notification) {
  return notification.request.content.data ?? {}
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
    let handledId
    function handleResponse({ notification }) {
      // The launching tap can arrive both as the last response and as an event.
      if (handledId && notification.request.identifier === handledId) return
      handledId = notification.request.identifier
      Notifications.clearLastNotificationResponse()
      listener(getData(notification))
    }
    const launchResponse = Notifications.getLastNotificationResponse()
    if (launchResponse) handleResponse(launchResponse)
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
    return () => subscription.remove()
  },
}
