import AsyncStorage from '@react-native-async-storage/async-storage'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useAdapters } from '@/src/adapters/context'
import { registerDeviceToken } from '@/src/api/notifications'
import { invalidateGroups } from '@/src/api/queryClient'
import { useIsForeground } from '@/src/hooks/useIsForeground'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { openNotification } from './openNotification'
import { setPushPermission, usePushPermission } from './usePushPermission'

const CHANNEL_IDS = ['new_orders', 'bids', 'order_updates', 'chat']
const HAS_PROMPTED_KEY = 'hansap.hasPromptedForPush'

/** Shows the system prompt once per install. After that, only the banner's button asks. */
async function promptOnce(push) {
  if (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) return
  await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true')
  setPushPermission(await push.requestPermission())
}

// A failed registration is repeated at the next return to the foreground or to a network.
function ignoreFailure() {}

/** Keeps this device registered for pushes while an account is signed in, and handles taps. */
export function usePushNotifications() {
  const { t } = useTranslation()
  const { push } = useAdapters()
  const { permission } = usePushPermission()
  const isForeground = useIsForeground()
  const isOnline = useIsOnline()
  const canRegister = permission === 'granted' && isForeground && isOnline

  useEffect(() => {
    const channels = CHANNEL_IDS.map((id) => ({ id, name: t(`notificationSettings.${id}.title`) }))
    // Android shows its permission prompt only once a channel exists.
    push.createChannels(channels).then(() => promptOnce(push))
  }, [push, t])

  useEffect(() => {
    if (!canRegister) return
    push.getToken().then(registerDeviceToken).catch(ignoreFailure)
    return push.onTokenChange((token) => registerDeviceToken(token).catch(ignoreFailure))
  }, [push, canRegister])

  useEffect(() => push.onReceive(() => invalidateGroups('orders')), [push])
  useEffect(() => push.onTap(openNotification), [push])
}
