import { screen } from '@testing-library/react-native'
import {
  COMPLETED,
  createAssignedOrder,
  createClientAccount,
  createId,
  createOrder,
  createPage,
  ORDER_ID,
} from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { getSocket } from '@/testing/fakeSocket'
import {
  advanceTime,
  getButton,
  performAction,
  pressButton,
  pullToRefresh,
  setOnline,
  suspendApp,
  t,
} from '@/testing/interactions'
import { testLoadingStates } from '@/testing/loadingStates'
import { adapters, renderApp } from '@/testing/renderApp'

const DAY_MS = 24 * 60 * 60 * 1000

function serveOrders(active, past = []) {
  server.respond('GET /me/orders', ({ params }) => createPage({ active, past }[params.phase]))
}

testLoadingStates({
  open: () => renderApp('/home'),
  route: 'GET /me/orders',
  body: createPage([createOrder()]),
  expectedText: '₩400,000',
})

test('invites the first order when there is none', async () => {
  await renderApp('/')
  expect(screen.getByText('No orders yet. Post your first one.')).toBeVisible()
})

test('groups the orders by state', async () => {
  const pastOrder = createAssignedOrder({ ...COMPLETED, id: createId(1) })
  serveOrders([createAssignedOrder({ id: createId(2) }), createOrder()], [pastOrder])
  await renderApp('/home')

  // The first heading is the header's.
  const titles = screen
    .getAllByRole('heading')
    .slice(1)
    .map((title) => title.props.children)
  expect(titles).toEqual(['searching', 'assigned', 'past'].map((name) => t(`order.groups.${name}`)))
})

test('opens the order that is pressed', async () => {
  serveOrders([createOrder()])
  server.respond('GET /orders/{orderId}', createOrder())
  await renderApp('/home')
  await pressButton('₩400,000')
  expect(screen).toHavePathname(`/orders/${ORDER_ID}`)
})

test('counts unread messages in the header', async () => {
  server.respond('GET /threads/unread-count', { count: 3 })
  await renderApp('/home')
  expect(getButton(t('common.withUnread', { label: t('chat.title'), count: 3 }))).toBeVisible()
})

test('disables Post order while offline', async () => {
  await renderApp('/home')
  await setOnline(false)
  expect(getButton('Post order')).toBeDisabled()
})

describe('refreshing', () => {
  test.each([
    ['a pull', pullToRefresh],
    ['an order:updated event', () => performAction(() => getSocket().receive('order:updated', {}))],
    ['a return from the background', () => suspendApp(60_000)],
    ['a reconnect', () => setOnline(false).then(() => setOnline(true))],
  ])('shows a new order after %s', async (_trigger, refresh) => {
    await renderApp('/home')
    serveOrders([createOrder()])
    await refresh()
    expect(screen.getByText('₩400,000')).toBeVisible()
  })

  test('keeps the orders and says so when a refresh fails', async () => {
    serveOrders([createOrder()])
    await renderApp('/home')
    server.dropConnection('GET /me/orders')
    await pullToRefresh()
    await advanceTime(1_000)
    expect(screen.getByText(t('states.refreshFailed'))).toBeVisible()
    expect(screen.getByText('₩400,000')).toBeVisible()
  })

  test('changes Tomorrow to Today on a return after midnight', async () => {
    serveOrders([createOrder()])
    await renderApp('/home')
    await suspendApp(DAY_MS * 0.75)
    await advanceTime(60_000)
    expect(screen.getByText(`${t('dates.today')} 7:00 AM`)).toBeVisible()
  })
})

describe('a restricted account', () => {
  const account = createClientAccount({ restrictedUntil: '2026-03-17T01:00:00Z' })

  test('sees the end of the restriction in Korean time', async () => {
    await renderApp('/home', account)
    expect(screen.getByText(t('restriction.title', { end: 'Mar 17, 10:00 AM' }))).toBeVisible()
  })

  test('cannot post', async () => {
    await renderApp('/home', account)
    expect(getButton('Post order')).toBeDisabled()
  })
})

describe('the notification permission banner', () => {
  test('leads to the system settings after a denial', async () => {
    adapters.push.permission = 'denied'
    await renderApp('/home')
    await pressButton(t('pushBanner.enable'))
    expect(adapters.openSystemSettings).toHaveBeenCalledTimes(1)
  })

  test('shows the system prompt while the system still allows it', async () => {
    adapters.push.permission = 'undetermined'
    await renderApp('/home')
    adapters.push.permission = 'granted'
    await pressButton(t('pushBanner.enable'))
    expect(screen.queryByText(t('pushBanner.title'))).toBeNull()
  })

  test('disappears on a return from the system settings', async () => {
    adapters.push.permission = 'denied'
    await renderApp('/home')
    expect(screen.getByText(t('pushBanner.title'))).toBeVisible()

    adapters.push.permission = 'granted'
    await suspendApp(1_000)
    expect(screen.queryByText(t('pushBanner.title'))).toBeNull()
  })
})
