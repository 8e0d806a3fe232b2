import { screen } from '@testing-library/react-native'
import {
  createAssignedOrder,
  createBid,
  createEquipment,
  createOrder,
  createPage,
  createProfile,
  OPERATOR,
  ORDER_ID,
  URGENT,
} from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { getSocket } from '@/testing/fakeSocket'
import {
  advanceTime,
  chooseOption,
  performAction,
  pressButton,
  suspendApp,
  t,
} from '@/testing/interactions'
import { testLoadingStates } from '@/testing/loadingStates'
import { recordRenders } from '@/testing/recordRenders'
import { renderOrder, serveOrderChange } from '@/testing/renderOrder'

const BIDS_ROUTE = 'GET /orders/{orderId}/bids'
const CHOOSE_ROUTE = 'POST /orders/{orderId}/choose'
const MINUTE_MS = 60_000
const order = createOrder({ ...URGENT, bidCount: 1, allowedActions: ['choose', 'cancel'] })

function createBidPage(bids) {
  return { ...createPage(bids), lowestAmountKrw: bids[0]?.amountKrw ?? null }
}

function openBids(bids = [createBid()]) {
  server.respond(BIDS_ROUTE, createBidPage(bids))
  return renderOrder({ ...order, bidCount: bids.length })
}

testLoadingStates({
  open: () => renderOrder(order),
  route: BIDS_ROUTE,
  body: createBidPage([createBid()]),
  expectedText: '₩650,000',
})

test('waits for the first bid', async () => {
  await openBids([])
  expect(screen.getByText(t('bids.waitingTitle'))).toBeVisible()
})

test('shows what the client compares about each bidder', async () => {
  const operator = createProfile({
    isLicenceVerified: true,
    averageStars: 4.8,
    cancellationRate: 7,
    equipment: [createEquipment()],
  })
  await openBids([createBid({ operator })])
  const experience = t('profile.years', { count: 12 })
  for (const text of [/8\.4 km/, t('licence.badge'), experience, /DX140W/, '4.8', '7%']) {
    expect(screen.getByText(text)).toBeVisible()
  }
})

test('shows "new" and no badge for a bidder without a record', async () => {
  await openBids()
  expect(screen.getByText('new')).toBeVisible()
  expect(screen.queryByText(t('licence.badge'))).toBeNull()
})

test('shows a new bid without a manual refresh', async () => {
  await openBids([])
  server.respond(BIDS_ROUTE, createBidPage([createBid()]))
  await performAction(() => getSocket().receive('order:updated', { orderId: ORDER_ID }))
  expect(screen.getByText('₩650,000')).toBeVisible()
})

test('asks the server for the chosen sort', async () => {
  await openBids()
  await chooseOption(t('bids.sorts.distance'))
  expect(server.getRequests(BIDS_ROUTE).at(-1).params).toEqual({ sort: 'distance' })
})

test("opens a bidder's profile", async () => {
  server.respond('GET /users/{userId}', createProfile())
  await openBids()
  await pressButton(OPERATOR.displayName)
  expect(server.getRequests('GET /users/{userId}')).toMatchObject([
    { path: `/users/${OPERATOR.id}`, params: { role: 'operator' } },
  ])
})

describe('choosing', () => {
  test('sends the amount that the client saw, even if the bid changes meanwhile', async () => {
    serveOrderChange(CHOOSE_ROUTE, createAssignedOrder())
    await openBids()
    await pressButton('Choose')
    server.respond(BIDS_ROUTE, createBidPage([createBid({ amountKrw: 900_000 })]))
    await performAction(() => getSocket().receive('order:updated', { orderId: ORDER_ID }))
    await pressButton(t('bids.confirmChoice'))
    expect(server.getBodies(CHOOSE_ROUTE)).toEqual([{ bidId: createBid().id, amountKrw: 650_000 }])
  })

  test('explains a changed bid and refreshes the list', async () => {
    server.refuse(CHOOSE_ROUTE, 409, 'bid_changed')
    await openBids()
    await pressButton('Choose')
    server.respond(BIDS_ROUTE, createBidPage([createBid({ amountKrw: 900_000 })]))
    await pressButton(t('bids.confirmChoice'))
    expect(screen.getByText(t('errors.bid_changed'))).toBeVisible()
    expect(screen.getByText('₩900,000')).toBeVisible()
  })
})

describe('the countdown', () => {
  test("follows the server's clock, not the device's", async () => {
    server.setClockOffset(20 * MINUTE_MS)
    await openBids()
    await advanceTime(1_000)
    expect(screen.getByText('29:59')).toBeVisible()
  })

  test('includes the time spent in the background', async () => {
    await openBids()
    await suspendApp(50 * MINUTE_MS)
    await advanceTime(1_000)
    expect(screen.getByText(t('bids.ended'))).toBeVisible()
  })

  test('renders nothing but itself on a tick', async () => {
    await openBids()
    await advanceTime(10_000)
    const { updateSources } = await recordRenders(() => advanceTime(1_000))
    expect(updateSources).toEqual(['HeaderCountdown'])
  })
})

test('warns about a bidder who has another job at the same time', async () => {
  await openBids([createBid({ hasOverlappingJob: true })])
  expect(screen.getByText(t('bids.overlap'))).toBeVisible()
})

test("chooses a bid from its bidder's profile", async () => {
  server.respond('GET /users/{userId}', createProfile())
  serveOrderChange(CHOOSE_ROUTE, createAssignedOrder())
  await openBids()
  await pressButton(/8\.4 km/)
  await pressButton(t('bids.chooseAtPrice', { price: '₩650,000' }))
  await pressButton(t('bids.confirmChoice'))
  expect(screen.getByText(t('order.headlines.assigned'))).toBeVisible()
})
