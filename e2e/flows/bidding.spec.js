import { expect } from '@playwright/test'
import { expectNoText, expectPush, expectText, test } from '../support/fixtures'
import { HOUR_MS, YARD_ADDRESSES } from '../support/Marketplace'
import {
  chooseOption,
  fillField,
  getButton,
  openTab,
  pickValue,
  pressButton,
} from '../support/phone'
import { chooseMachine, chooseOrderType, submitOrder } from '../support/postingSteps'

test('check 3: an Urgent order reaches the operator at 25 km, not the one at 35 km', async ({
  marketplace,
  openApp,
}) => {
  const nearOperator = await marketplace.createOperator('이기사', YARD_ADDRESSES.km25)
  const farOperator = await marketplace.createOperator('박기사', YARD_ADDRESSES.km35)
  const clientPage = await openApp(await marketplace.createClient())
  await chooseOrderType(clientPage, 'Urgent')
  await chooseMachine(clientPage)

  await submitOrder(clientPage)

  await expectPush(marketplace, nearOperator, 'new_order')
  await expect(getButton(await openApp(nearOperator), /Urgent.* 2[45](\.\d)? km/)).toBeVisible()
  await expectText(await openApp(farOperator), 'No orders nearby right now')
  expect(await marketplace.getPushKinds(farOperator)).toEqual([])
})

test('check 4: an Urgent order without bids expires after 60 minutes', async ({
  marketplace,
  openApp,
}) => {
  const client = await marketplace.createClient()
  const order = await marketplace.postUrgentOrder(client)
  const page = await openApp(client, `/orders/${order.id}`)
  await expectText(page, 'Waiting for bids')

  await marketplace.advanceClock(HOUR_MS)

  await expect(page.getByRole('heading', { name: 'Expired without an operator' })).toBeVisible()
  await expectPush(marketplace, client, 'order_expired')
})

test('check 5: choosing one of three bids tells every bidder and opens the chat', async ({
  marketplace,
  openApp,
}) => {
  const client = await marketplace.createClient()
  const order = await marketplace.postUrgentOrder(client)
  const clientPage = await openApp(client, `/orders/${order.id}`)
  const winner = await marketplace.createOperator('이기사')
  const losers = [
    await marketplace.createOperator('박기사'),
    await marketplace.createOperator('최기사'),
  ]
  const winnerPage = await openApp(winner, `/orders/${order.id}`)
  await pressButton(winnerPage, 'Bid')
  await fillField(winnerPage, 'Your price for the day', '720000')
  await pressButton(winnerPage, 'Send bid')
  for (const loser of losers) await marketplace.placeBid(loser, order, 750_000)
  await expect(clientPage.getByRole('heading', { name: '3 bids' })).toBeVisible()

  await pressButton(clientPage, 'Choose 이기사')
  await pressButton(clientPage, 'Confirm dispatch')

  await expectPush(marketplace, winner, 'bid_won')
  for (const loser of losers) await expectPush(marketplace, loser, 'bid_lost')
  await pressButton(clientPage, 'Message the operator')
  await pressButton(winnerPage, 'Chat')
  await pressButton(winnerPage, 'On my way')
  await expect(clientPage.getByTestId('message')).toHaveText([/On my way/])
})

test('check 6: a Monthly order of 20 days is blocked with an end-date error', async ({
  marketplace,
  openApp,
}) => {
  const client = await marketplace.createClient()
  const page = await openApp(client)
  await chooseOrderType(page, 'Monthly')
  await chooseMachine(page)
  await pickValue(page, 'End date', await marketplace.getDate(21))

  await submitOrder(page)

  await expectText(page, 'A Monthly order lasts at least a month')
  expect((await marketplace.request(client, 'GET', '/me/orders')).items).toEqual([])
})

async function bidAtFreeCap(marketplace, openApp) {
  const client = await marketplace.createClient()
  const operator = await marketplace.createOperator()
  for (let count = 0; count < 5; count++) await marketplace.createAssignedOrder(client, operator)
  const order = await marketplace.postUrgentOrder(client)
  const page = await openApp(operator, `/orders/${order.id}`)
  await pressButton(page, 'Bid')
  await fillField(page, 'Your price for the day', '720000')
  await pressButton(page, 'Send bid')
  await expectText(page, 'You have used all 5 this month')
  return page
}

test('check 7: the Free cap shows Subscription, and the bid succeeds after buying Lite', async ({
  marketplace,
  openApp,
}) => {
  const page = await bidAtFreeCap(marketplace, openApp)

  await pressButton(page, /Start Lite/)
  await pressButton(page, 'Succeed')
  await pressButton(page, 'Send bid')

  await expect(page.getByRole('heading', { name: 'Your bid' })).toBeVisible()
  await expectText(page, '₩720,000')
})

test('a failed purchase leaves the plan unchanged', async ({ marketplace, openApp }) => {
  const page = await bidAtFreeCap(marketplace, openApp)

  await pressButton(page, /Start Lite/)
  await pressButton(page, 'Fail')

  await expectText(page, 'Your plan is unchanged')
  await expect(page.getByRole('radio', { name: /Free Current/ })).toBeVisible()
})

test('choosing a bid that was edited meanwhile shows its new amount', async ({
  marketplace,
  openApp,
}) => {
  const client = await marketplace.createClient()
  const operator = await marketplace.createOperator('이기사')
  const order = await marketplace.postUrgentOrder(client)
  await marketplace.placeBid(operator, order, 700_000)
  const page = await openApp(client, `/orders/${order.id}`)
  await pressButton(page, 'Choose 이기사')
  await marketplace.placeBid(operator, order, 900_000)

  await pressButton(page, 'Confirm dispatch')

  await expectText(page, 'This bid has changed')
  await expectText(page, '₩900,000')
})

test('after 22:30 in Korea the form offers General for tomorrow in place of Urgent', async ({
  marketplace,
  openApp,
}) => {
  await marketplace.advanceToTimeOfDay('22:31')
  const page = await openApp(await marketplace.createClient())
  await pressButton(page, 'Post order')
  await chooseOption(page, 'Urgent order')
  await expect(getButton(page, 'Next')).toBeDisabled()

  await pressButton(page, 'Post a General order for tomorrow')

  await expect(page.getByRole('radio', { name: 'General order' })).toBeChecked()
})

test('an order posted from the operator role is managed under My jobs, not offered to its poster', async ({
  marketplace,
  openApp,
}) => {
  const page = await openApp(await marketplace.createOperator())
  await openTab(page, 'My jobs')
  await chooseOption(page, 'Posted')
  await chooseOrderType(page, 'General')
  await chooseMachine(page, '550000')

  await submitOrder(page)

  await expectText(page, 'Looking for an operator')
  await pressButton(page, 'Back')
  await expectText(page, '₩550,000')
  await openTab(page, 'Nearby')
  await expectText(page, 'No orders nearby right now')
})

test('a withdrawn bid disappears from the open screen of the client', async ({
  marketplace,
  openApp,
}) => {
  const client = await marketplace.createClient()
  const operator = await marketplace.createOperator()
  const order = await marketplace.postMonthlyOrder(client)
  await marketplace.placeBid(operator, order, 12_000_000)
  const clientPage = await openApp(client, `/orders/${order.id}`)
  await expectText(clientPage, '₩12,000,000')
  const operatorPage = await openApp(operator, `/orders/${order.id}`)

  await pressButton(operatorPage, 'Withdraw bid')
  await pressButton(operatorPage, 'Yes, withdraw it')

  await expectNoText(clientPage, '₩12,000,000')
})
