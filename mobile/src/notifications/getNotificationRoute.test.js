import { getNotificationRoute } from './getNotificationRoute'

test.each([
  [{ kind: 'new_order', orderId: 'order-1' }, '/orders/order-1'],
  [{ kind: 'chat_message', orderId: 'order-1', threadId: 'thread-1' }, '/chat/thread-1'],
  [{ kind: 'work_record_entered', orderId: 'order-1' }, '/orders/order-1/work-record'],
  [{ kind: 'licence_rejected', orderId: null }, '/operator/licence'],
  [{ kind: 'user_restricted', orderId: null }, '/notifications'],
  [{ kind: 'kind_of_a_later_version', orderId: 'order-1' }, '/orders/order-1'],
  [{}, '/notifications'],
])('%j leads to %s', (notification, expectedRoute) => {
  expect(getNotificationRoute(notification)).toBe(expectedRoute)
})

test('an id stays one path segment', () => {
  expect(getNotificationRoute({ orderId: '../settings' })).toBe('/orders/..%2Fsettings')
})
