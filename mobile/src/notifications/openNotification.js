import { router } from 'expo-router'
import { accountQuery, updateAccount } from '@/src/api/account'
import { queryClient } from '@/src/api/queryClient'
import { getNotificationRoute } from './getNotificationRoute'

/** Opens the notification's screen at once, and switches to the role that it was sent to. */
export function openNotification(notification, currentPathname) {
  const route = getNotificationRoute(notification)
  if (route !== currentPathname) router.push(route)

  const { activeRole } = queryClient.getQueryData(accountQuery.queryKey)
  if (notification.role && notification.role !== activeRole) {
    // The screen works in either role, so a failed switch only leaves the tabs as they were.
    updateAccount({ activeRole: notification.role }).catch(() => {})
  }
}
