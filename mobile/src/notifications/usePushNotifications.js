import AsyncStorage from '@react-native-async-storage/async-storage'
import { usePathname } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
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
  const { t, i18n } = useTranslation()
  const pathname = usePathname()
  const { push } = useAdapters()
  const { permission } = usePushPermission()
  const isForeground = useIsForeground()
  const isOnline = useIsOnline()
  const canRegister = permission === 'granted' && isForeground && isOnline

  const createChannels = useEffectEvent(() =>
    push.createChannels(
      CHANNEL_IDS.map((id) => ({ id, name: t(`notificationSettings.${id}.title`) })),
    ),
  )

  // Creating a channel again renames it.
  useEffect(() => {
    createChannels()
  }, [i18n.language])

  useEffect(() => {
    // Android shows its permission prompt only once a channel exists.
    createChannels().then(() => promptOnce(push))
  }, [push])

  useEffect(() => {
    if (!canRegister) return
    push.getToken().then(registerDeviceToken).catch(ignoreFailure)
    return push.onTokenChange((token) => registerDeviceToken(token).catch(ignoreFailure))
  }, [push, canRegister])

  useEffect(() => push.onReceive(() => invalidateGroups('orders')), [push])

  const handleTap = useEffectEvent((data) => openNotification(data, pathname))
  // The redirect from "/" to the first tab would replace the screen that a launching tap opens.
  const isRedirecting = pathname === '/'
  useEffect(() => {
    if (!isRedirecting) return push.onTap((data) => handleTap(data))
  }, [push, isRedirecting])
}
