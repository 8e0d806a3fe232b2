/** @import { PagedQuery, Query, Schema } from './queryOptions' */
import { request } from './client'
import { definePagedQuery, defineQuery } from './queryOptions'

/** @type {PagedQuery<'Page_NotificationItem_'>} */
export const notificationsQuery = definePagedQuery('notifications', '/notifications')

/** @type {Query<'UnreadCount'>} */
export const unreadNotificationsQuery = defineQuery('notifications', '/notifications/unread-count')

/** Marks one notification read, or all of them without `notificationId`. */
export function markNotificationsRead(notificationId) {
  return request('POST', '/notifications/read', { data: { notificationId } })
}

/** @param {Schema<'DeviceTokenInput'>} body */
export function registerDeviceToken(body) {
  return request('PUT', '/device-tokens', { data: body })
}
