import { screen } from '@testing-library/react-native'
import { createId, createOrder, createPage, NOW, ORDER_ID } from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { getSocket } from '@/testing/fakeSocket'
import { performAction, pressButton, t } from '@/testing/interactions'
import { testLoadingStates } from '@/testing/loadingStates'
import { renderApp } from '@/testing/renderApp'

const LIST_ROUTE = 'GET /notifications'
const READ_ROUTE = 'POST /notifications/read'
const notification = {
  id: createId(1),
  kind: 'order_accepted',
  title: 'An operator is coming',
  body: 'Tomorrow at 7',
  orderId: ORDER_ID,
  role: 'client',
  createdAt: NOW.toISOString(),
  isRead: false,
}

function openInbox(notifications) {
  server.respond(LIST_ROUTE, createPage(notifications))
  server.respond(READ_ROUTE)
  return renderApp('/notifications')
}

testLoadingStates({
  open: () => renderApp('/notifications'),
  route: LIST_ROUTE,
  body: createPage([notification]),
  expectedText: notification.title,
})

test('says when there is no notification', async () => {
  await openInbox([])
  expect(screen.getByText(t('notifications.emptyTitle'))).toBeVisible()
})

test('shows a new notification as it arrives', async () => {
  await openInbox([])
  server.respond(LIST_ROUTE, createPage([notification]))
  await performAction(() => getSocket().receive('notification:new', {}))
  expect(screen.getByText(notification.title)).toBeVisible()
})

test('opens the pressed notification and marks it read', async () => {
  server.respond('GET /orders/{orderId}', createOrder())
  await openInbox([notification])
  await pressButton(notification.title)
  expect(screen).toHavePathname(`/orders/${ORDER_ID}`)
  expect(server.getBodies(READ_ROUTE)).toEqual([{ notificationId: notification.id }])
})

test('marks all read', async () => {
  await openInbox([notification])
  await pressButton(t('notifications.readAll'))
  expect(server.getBodies(READ_ROUTE)).toEqual([{}])
})
