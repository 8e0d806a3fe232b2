/**
 * The screen for a push's data or an inbox item.
 * @param {{ kind?: string, orderId?: ?string, threadId?: string }} notification
 * @returns {string}
 */
export function getNotificationRoute({ kind, orderId, threadId }) {
  if (threadId) return `/chat/${encodeURIComponent(threadId)}`
  if (kind?.startsWith('licence_')) return '/operator/licence'
  if (!orderId) return '/notifications'

  const orderRoute = `/orders/${encodeURIComponent(orderId)}`
  return kind?.startsWith('work_record_') ? `${orderRoute}/work-record` : orderRoute
}
