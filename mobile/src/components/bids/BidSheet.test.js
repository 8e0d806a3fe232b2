import { fireEvent, screen } from '@testing-library/react-native'
import { KeyboardController } from 'react-native-keyboard-controller'
import { createBid, createOffer, createSubscription, URGENT } from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { pressButton, t, typeText } from '@/testing/interactions'
import { renderOrderAsOperator, serveOrderChange } from '@/testing/renderOrder'

const BID_ROUTE = 'PUT /orders/{orderId}/bid'
const offer = createOffer({ ...URGENT, allowedActions: ['bid'] })
const offerWithBid = { ...offer, ownBid: createBid(), allowedActions: ['bid', 'withdraw_bid'] }

async function sendBid(order, typedAmount) {
  await renderOrderAsOperator(order)
  await pressButton('Bid')
  await typeText(t(`bids.amountLabels.${order.type}`), typedAmount)
  await typeText(t('bids.note'), 'Leaving now')
  await pressButton(t('bids.send'))
}

beforeEach(() => serveOrderChange(BID_ROUTE, offerWithBid))

test('sends the amount and the note', async () => {
  await sendBid(offer, '650000')
  expect(server.getBodies(BID_ROUTE)).toEqual([{ amountKrw: 650_000, note: 'Leaving now' }])
})

test('applies the monthly range to a Monthly order', async () => {
  await sendBid({ ...offer, type: 'monthly', endDate: '2026-05-01' }, '650000')
  const expectedError = t('validation.range', { minimum: '₩1,000,000', maximum: '₩60,000,000' })
  expect(screen.getByText(expectedError)).toBeVisible()
})

test('keeps the bid after a failed request', async () => {
  server.dropConnection(BID_ROUTE)
  await sendBid(offer, '650000')
  expect(screen.getByText(t('errors.network_error'))).toBeVisible()
  expect(screen.getByLabelText(t('bids.note'))).toHaveDisplayValue('Leaving now')
})

test('closes only the keyboard on a tap outside the sheet', async () => {
  await renderOrderAsOperator(offer)
  await pressButton('Bid')
  KeyboardController.isVisible.mockReturnValueOnce(true)
  const [backdrop] = screen.UNSAFE_getAllByProps({ 'aria-hidden': true, focusable: false })
  fireEvent.press(backdrop)
  expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1)
  expect(screen.getByLabelText(t('bids.note'))).toBeVisible()
})

test('opens an existing bid with its amount', async () => {
  await renderOrderAsOperator(offerWithBid)
  await pressButton(t('bids.edit'))
  expect(screen.getByLabelText(t('bids.amountLabels.urgent'))).toHaveDisplayValue('650,000')
})

test('withdraws a bid', async () => {
  const ownBid = createBid({ state: 'withdrawn' })
  serveOrderChange('DELETE /orders/{orderId}/bid', { ...offer, ownBid })
  await renderOrderAsOperator(offerWithBid)
  await pressButton(t('bids.withdraw'))
  await pressButton(t('bids.confirmWithdrawal'))
  expect(screen.getByText(t('bids.outcomes.withdrawn'))).toBeVisible()
})

test('keeps a typed bid on a tap outside the sheet', async () => {
  await renderOrderAsOperator(offer)
  await pressButton('Bid')
  await typeText(t('bids.note'), 'Leaving now')
  const [backdrop] = screen.UNSAFE_getAllByProps({ 'aria-hidden': true, focusable: false })
  fireEvent.press(backdrop)
  expect(screen.getByLabelText(t('bids.note'))).toHaveDisplayValue('Leaving now')
})

describe('at the monthly cap', () => {
  beforeEach(async () => {
    server.refuse(BID_ROUTE, 402, 'action_limit_reached')
    server.respond('GET /subscription', createSubscription({ monthlyActionCount: 5 }))
    await sendBid(offer, '650000')
  })

  test('shows the Subscription screen with no sheet over it', () => {
    expect(screen.getByText(t('subscription.usedUp', { limit: 5 }))).toBeVisible()
    expect(screen.queryByText(t('bids.send'), { includeHiddenElements: true })).toBeNull()
  })

  test('returns to the intact bid after a purchase', async () => {
    server.respond('POST /subscription/receipts', createSubscription({ tier: 'lite' }))
    serveOrderChange(BID_ROUTE, offerWithBid)
    await pressButton(t('subscription.start', { plan: 'Lite', price: '₩19,900' }))
    await pressButton(t('bids.send'))
    expect(server.getBodies(BID_ROUTE)[1]).toEqual({ amountKrw: 650_000, note: 'Leaving now' })
  })
})
