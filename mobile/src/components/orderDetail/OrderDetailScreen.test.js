import { screen } from '@testing-library/react-native'
import * as Clipboard from 'expo-clipboard'
import { Linking } from 'react-native'
import {
  COMPLETED,
  createAssignedOrder,
  createId,
  createJob,
  createOrder,
  OPERATOR,
  ORDER_ID,
} from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { getSocket } from '@/testing/fakeSocket'
import {
  chooseOption,
  getButton,
  isSwitchOn,
  performAction,
  pressButton,
  queryButton,
  setSwitch,
  t,
  typeText,
} from '@/testing/interactions'
import { testLoadingStates } from '@/testing/loadingStates'
import { adapters, renderApp } from '@/testing/renderApp'
import { renderOrder, renderOrderAsOperator, serveOrderChange } from '@/testing/renderOrder'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }))

const ORDER_ROUTE = 'GET /orders/{orderId}'
const { siteAddress } = createOrder()

testLoadingStates({
  open: () => renderApp(`/orders/${ORDER_ID}`),
  route: ORDER_ROUTE,
  body: createOrder(),
  expectedText: siteAddress,
})

test('leads back to the tabs from an order that is hidden', async () => {
  server.refuse(ORDER_ROUTE, 404, 'order_not_found')
  await renderApp(`/orders/${ORDER_ID}`)
  expect(screen.getByText(t('errors.order_not_found'))).toBeVisible()
  await pressButton(t('common.goBack'))
  expect(screen).toHavePathname('/home')
})

test('shows the address alone on a phone without maps', async () => {
  adapters.SiteMap = null
  await renderOrder(createOrder())
  expect(screen.getByText(siteAddress)).toBeVisible()
})

test('offers no action that the server does not list', async () => {
  await renderOrder(createOrder({ allowedActions: ['cancel'] }))
  expect(getButton(t('cancel.open'))).toBeVisible()
  expect(queryButton(t('raisePrice.open'))).toBeNull()
})

test('shows the operator as soon as the order is accepted', async () => {
  await renderOrder(createOrder())
  server.respond(ORDER_ROUTE, createAssignedOrder())
  await performAction(() => getSocket().receive('order:updated', { orderId: ORDER_ID }))
  expect(screen.getByText(OPERATOR.displayName)).toBeVisible()
})

test('warns the poster when no operator is in range', async () => {
  await renderOrder(createOrder({ operatorsInRange: 0 }))
  expect(screen.getByText(t('reach.none', { radius: 30 }))).toBeVisible()
})

describe('raising the price', () => {
  const RAISE_ROUTE = 'POST /orders/{orderId}/raise-price'

  async function raisePrice(typedPrice) {
    serveOrderChange(RAISE_ROUTE, createOrder({ priceKrw: 480_000 }))
    await renderOrder(createOrder({ allowedActions: ['raise_price'] }))
    await pressButton(t('raisePrice.open'))
    await typeText(t('raisePrice.newPrice'), typedPrice)
    await pressButton(t('raisePrice.confirm'))
  }

  test('sends the new price', async () => {
    await raisePrice('480000')
    expect(server.getBodies(RAISE_ROUTE)).toEqual([{ priceKrw: 480_000 }])
  })

  test('refuses the current price', async () => {
    await raisePrice('400000')
    expect(screen.getByText(t('raisePrice.notHigher', { price: '₩400,000' }))).toBeVisible()
  })
})

describe('cancelling', () => {
  const CANCEL_ROUTE = 'POST /orders/{orderId}/cancel'
  const PREVIEW_ROUTE = 'GET /orders/{orderId}/cancellation-preview'

  async function openSheet(preview) {
    const noStrike = { recordsStrike: false, strikeCount: 0, restrictedUntil: null }
    server.respond(PREVIEW_ROUTE, { ...noStrike, ...preview })
    await renderOrder(createAssignedOrder({ allowedActions: ['cancel'] }))
    await pressButton(t('cancel.open'))
  }

  test('previews a strike', async () => {
    await openSheet({ recordsStrike: true, strikeCount: 2 })
    expect(screen.getByText(t('cancel.strikeCount', { count: 2 }))).toBeVisible()
  })

  test('previews the restriction that a third strike triggers', async () => {
    await openSheet({
      recordsStrike: true,
      strikeCount: 3,
      restrictedUntil: '2026-03-17T01:00:00Z',
    })
    const expectedText = t('cancel.restrictionFollows', { end: 'Mar 17, 10:00 AM' })
    expect(screen.getByText(expectedText)).toBeVisible()
  })

  test('does not reuse an earlier preview when the sheet opens again', async () => {
    await openSheet()
    expect(screen.getByText(t('cancel.noStrike'))).toBeVisible()
    await pressButton(t('common.close'))
    server.hold(PREVIEW_ROUTE)
    await pressButton(t('cancel.open'))
    expect(getButton(t('cancel.confirm'))).toBeDisabled()
  })

  test('requires a reason when there is a counterpart', async () => {
    await openSheet()
    await pressButton(t('cancel.confirm'))
    expect(screen.getByText(t('validation.required'))).toBeVisible()
  })

  test('sends the chosen reason', async () => {
    serveOrderChange(CANCEL_ROUTE, createAssignedOrder({ state: 'cancelled' }))
    await openSheet()
    await chooseOption(t('cancel.reasons.1'))
    await pressButton(t('cancel.confirm'))
    expect(server.getBodies(CANCEL_ROUTE)).toEqual([{ reason: t('cancel.reasons.1') }])
  })
})

describe('on the day', () => {
  test('dials the matched party', async () => {
    await renderOrder(
      createAssignedOrder({ allowedActions: ['chat'], counterpartPhone: '010-1234-5678' }),
    )
    await pressButton(t('order.call'))
    expect(Linking.openURL).toHaveBeenCalledWith('tel:01012345678')
  })

  test('copies the address', async () => {
    await renderOrderAsOperator(createJob())
    await pressButton(t('directions.open'))
    await pressButton(t('directions.copy'))
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(siteAddress)
  })

  test('says that a map app is missing', async () => {
    await renderOrderAsOperator(createJob())
    await pressButton(t('directions.open'))
    Linking.openURL.mockRejectedValueOnce(new Error('No activity handles the intent'))
    await pressButton('TMAP')
    expect(screen.getByText(t('directions.notInstalled', { app: 'TMAP' }))).toBeVisible()
  })

  test('opens the rating after "Confirm complete"', async () => {
    const completedOrder = createAssignedOrder({ ...COMPLETED, allowedActions: ['rate'] })
    serveOrderChange('POST /orders/{orderId}/complete', completedOrder)
    await renderOrder(createAssignedOrder({ state: 'in_progress', allowedActions: ['complete'] }))
    await pressButton('Confirm complete')
    await pressButton(t('complete.confirm'))
    expect(screen).toHavePathname(`/orders/${ORDER_ID}/rate`)
  })
})

describe('a no-show', () => {
  const noShowReport = {
    status: 'pending',
    createdAt: '2026-03-10T00:30:00Z',
    disputeDeadline: '2026-03-11T00:30:00Z',
    disputeReason: null,
  }

  test('is reported by the client, who then sees the dispute deadline', async () => {
    serveOrderChange('POST /orders/{orderId}/no-show', createAssignedOrder({ noShowReport }))
    await renderOrder(createAssignedOrder({ allowedActions: ['report_no_show'] }))
    await pressButton(t('noShow.open'))
    await pressButton(t('noShow.confirm'))
    const expectedText = t('noShow.statuses.pending.poster', { deadline: 'Mar 11, 9:30 AM' })
    expect(screen.getByText(expectedText)).toBeVisible()
  })

  test('is disputed by the operator with a reason', async () => {
    const route = 'POST /orders/{orderId}/no-show/dispute'
    serveOrderChange(route, createJob())
    await renderOrderAsOperator(createJob({ noShowReport, allowedActions: ['dispute_no_show'] }))
    await pressButton(t('noShow.dispute'))
    await typeText(t('noShow.disputeReason'), 'I was there')
    await pressButton(t('noShow.sendDispute'))
    expect(server.getBodies(route)).toEqual([{ reason: 'I was there' }])
  })
})

test('hands a job over at a new price, and opens the handover', async () => {
  const route = 'POST /orders/{orderId}/handover'
  serveOrderChange(route, createOrder({ id: createId(1), posterId: OPERATOR.id }))
  await renderOrderAsOperator(createJob({ allowedActions: ['hand_over'] }))
  await pressButton('Hand over')
  await typeText(t('handover.price'), '380000')
  await pressButton(t('handover.confirm'))
  expect(server.getBodies(route)).toEqual([{ priceKrw: 380_000, paymentTerm: null }])
  expect(screen).toHavePathname(`/orders/${createId(1)}`)
})

test('marks a completed job paid', async () => {
  const job = createJob({ ...COMPLETED, allowedActions: ['mark_paid'] })
  serveOrderChange('PUT /orders/{orderId}/payment', { ...job, paidAt: '2026-03-10T01:00:00Z' })
  await renderOrderAsOperator(job)
  await setSwitch(t('history.markPaid'), true)
  expect(isSwitchOn(t('history.markPaid'))).toBe(true)
})
