import { screen } from '@testing-library/react-native'
import {
  createId,
  createOffer,
  createOffers,
  createOperatorAccount,
  createOperatorProfile,
  createPage,
  URGENT,
} from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import {
  advanceTime,
  chooseOption,
  performAction,
  pressButton,
  scrollList,
  suspendApp,
  t,
} from '@/testing/interactions'
import { testLoadingStates } from '@/testing/loadingStates'
import { recordRenders } from '@/testing/recordRenders'
import { adapters, renderApp } from '@/testing/renderApp'

const NEARBY_ROUTE = 'GET /orders/nearby'

function renderNearby() {
  return renderApp('/nearby', createOperatorAccount())
}

function openOrders(orders) {
  server.respond(NEARBY_ROUTE, createPage(orders))
  return renderNearby()
}

testLoadingStates({
  open: renderNearby,
  route: NEARBY_ROUTE,
  body: createPage([createOffer()]),
  expectedText: '10 km',
})

test('says when no order is nearby', async () => {
  await renderNearby()
  expect(screen.getByText(t('nearby.emptyTitle'))).toBeVisible()
})

test('leads an operator without a yard to its form', async () => {
  const operatorProfile = createOperatorProfile({ yardAddress: null, yardDistrict: null })
  await renderApp('/', createOperatorAccount({ operatorProfile }))
  await pressButton(t('yard.set'))
  expect(screen).toHavePathname('/operator/yard')
  expect(server.getRequests(NEARBY_ROUTE)).toEqual([])
})

test("shows this month's usage", async () => {
  await renderNearby()
  expect(screen.getByText(t('subscription.usage', { used: 2, limit: 5 }))).toBeVisible()
})

test('sends the type and class filters', async () => {
  await renderNearby()
  await chooseOption(t('order.types.urgent.name'))
  await pressButton(t('order.machine'))
  await chooseOption(t('machines.classes.large.name'))
  const { params } = server.getRequests(NEARBY_ROUTE).at(-1)
  expect(params).toEqual({ type: 'urgent', bucketClass: '1.0' })
})

test('clears filters that match nothing', async () => {
  server.respond(NEARBY_ROUTE, ({ params }) => createPage(params.type ? [] : [createOffer()]))
  await renderNearby()
  await chooseOption(t('order.types.monthly.name'))
  await pressButton(t('nearby.clearFilters'))
  expect(screen.getByText('10 km')).toBeVisible()
})

test('shows the order of a push that arrives in the foreground', async () => {
  await renderNearby()
  server.respond(NEARBY_ROUTE, createPage([createOffer()]))
  await performAction(() => adapters.push.emitReceive({ kind: 'new_order' }))
  expect(screen.getByText('10 km')).toBeVisible()
})

test('updates the age of an unchanged order', async () => {
  await openOrders([createOffer()])
  await suspendApp(2 * 60 * 60_000)
  await advanceTime(60_000)
  const duration = t('dates.hours', { count: 2 })
  expect(screen.getByText(t('dates.ago', { duration }))).toBeVisible()
})

describe('a long list', () => {
  test('loads the next page only near its end', async () => {
    server.respond(NEARBY_ROUTE, ({ params }) =>
      params.cursor ? createPage() : createPage(createOffers(30), 'second-page'),
    )
    const getCursors = () => server.getRequests(NEARBY_ROUTE).map(({ params }) => params.cursor)
    await renderNearby()
    expect(getCursors()).not.toContain('second-page')
    await scrollList(2_100, 3_000)
    expect(getCursors()).toContain('second-page')
  })

  test('mounts a bounded number of its 1,000 rows', async () => {
    await openOrders(createOffers(1_000))
    await scrollList(5_000, 100_000)
    expect(screen.getByText('Area 51')).toBeVisible()
    expect(screen.getAllByText(/^Area \d+$/).length).toBeLessThan(30)
  })

  test('renders only the countdown on a tick', async () => {
    await openOrders([createOffer(URGENT), createOffer({ id: createId(1) })])
    await advanceTime(10_000)
    const { updateSources } = await recordRenders(() => advanceTime(1_000))
    expect(updateSources).toEqual(['InlineCountdown'])
  })
})
