import { expect } from '@playwright/test'
import { expectNoText, expectPush, expectText, test } from '../support/fixtures'
import { HOUR_MS, SITE_ADDRESS } from '../support/Marketplace'
import { chooseOption, fillField, getButton, pressButton } from '../support/phone'
import { chooseOrderType, submitOrder } from '../support/postingSteps'

test('an order states its machine and terms, and only the assigned operator sees the access note', async ({
  marketplace,
  openApp,
}) => {
  const clientPage = await openApp(await marketplace.createClient())
  await chooseOrderType(clientPage, 'General')
  await chooseOption(clientPage, '0.6 m³ medium')
  await fillField(clientPage, 'Price per day', '750000')
  await chooseOption(clientPage, 'Wheeled')
  await clientPage.getByRole('checkbox', { name: 'Grapple' }).click()
  await chooseOption(clientPage, 'Same day')
  await pressButton(clientPage, 'Next')
  await fillField(clientPage, 'Access note (optional)', '파란 대문 1234')
  await submitOrder(clientPage)
  await expectText(clientPage, 'Looking for an operator')

  const page = await openApp(await marketplace.createOperator())
  await pressButton(page, /06W/)
  for (const text of ['Wheeled · Grapple', 'Same day', 'VAT excluded']) await expectText(page, text)
  await expectNoText(page, '파란 대문 1234')
  await pressButton(page, 'Accept')
  await pressButton(page, 'Accept and take the job')

  await expectText(page, '파란 대문 1234')
})

test('a first-time client gets a machine, its price range and the gas line reminder', async ({
  marketplace,
  openApp,
}) => {
  const jobs = []
  for (let index = 0; index < 10; index++) {
    jobs.push(
      await marketplace.createJob({ bucketClass: '0.1', priceKrw: 500_000 + index * 10_000 }),
    )
  }
  await marketplace.advanceClockTo(Date.parse(jobs[0].order.workEndsAt) + 24 * HOUR_MS)
  const page = await openApp(await marketplace.createClient())
  await chooseOrderType(page, 'General')

  await pressButton(page, 'Not sure which machine?')
  await chooseOption(page, 'Pipes or farmland')
  await chooseOption(page, 'Under 2.2 m')
  await pressButton(page, 'Use 0.1 m³ mini')

  await expect(page.getByRole('radio', { name: '0.1 m³ mini' })).toBeChecked()
  await expectText(page, '10 jobs in the last 90 days paid ₩520,000 to ₩570,000')
  await fillField(page, 'Price per day', '550000')
  await pressButton(page, 'Next')
  await expectText(page, 'EOCS, 1644-0001')
})

test('the poster sees the operators in range and alerts them again with a higher price', async ({
  marketplace,
  openApp,
}) => {
  const siteAddress = '제주특별자치도 제주시 애월읍 하귀1리 100'
  const operator = await marketplace.createOperator('고기사', siteAddress)
  const client = await marketplace.createClient()
  const order = await marketplace.postOrder(client, { siteAddress })
  const page = await openApp(client, `/orders/${order.id}`)
  await expectText(page, '1 operator within 30 km')

  await pressButton(page, 'Raise price')
  await pressButton(page, 'Raise and alert again')

  await expectText(page, '₩700,000')
  await expectPush(marketplace, operator, 'price_raised')
})

test('an order that is still open 12 hours before its start warns the poster', async ({
  marketplace,
  openApp,
}) => {
  const client = await marketplace.createClient()
  const order = await marketplace.postOrder(client)

  await marketplace.advanceClockTo(Date.parse(order.startsAt) - 12 * HOUR_MS)

  await expectText(await openApp(client, '/notifications'), 'No operator yet')
})

test('an expired order is posted again in two taps from Home', async ({ marketplace, openApp }) => {
  const client = await marketplace.createClient()
  const order = await marketplace.postOrder(client)
  await marketplace.advanceClockTo(Date.parse(order.startsAt) + HOUR_MS)
  const page = await openApp(client)

  await pressButton(page, 'Post again')
  await pressButton(page, 'Post this order')

  await expectText(page, 'Looking for an operator')
  await expectText(page, order.description)
})

test('after a no-show, posting again offers an Urgent order', async ({ marketplace, openApp }) => {
  const { client, order } = await marketplace.createJob()
  await marketplace.advanceClockTo(Date.parse(order.startsAt) + HOUR_MS)
  await marketplace.performAction(client, order, 'no-show')
  const page = await openApp(client, `/orders/${order.id}`)

  await pressButton(page, 'Post again as Urgent')
  await pressButton(page, 'Post this order')

  await expectText(page, 'Waiting for bids')
})

test('on the day before, the operator is reminded, finds the job in the week strip and copies its address', async ({
  marketplace,
  openApp,
}) => {
  const { client, operator } = await marketplace.createJob()
  await marketplace.advanceToTimeOfDay('18:01')
  await expectPush(marketplace, client, 'work_reminder')
  await expectPush(marketplace, operator, 'work_reminder')
  const page = await openApp(operator, '/jobs', {
    permissions: ['clipboard-read', 'clipboard-write'],
  })

  await page.getByRole('checkbox', { name: /booked/ }).click()
  await pressButton(page, /Tomorrow 7:00 AM/)
  await expect(getButton(page, 'Call')).toBeVisible()
  await pressButton(page, 'Directions')
  await pressButton(page, 'Copy address')

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(SITE_ADDRESS)
})

test('after a linked handover the client sees who is coming, but not the price', async ({
  marketplace,
  openApp,
}) => {
  const { client, operator, order } = await marketplace.createJob()
  const clientPage = await openApp(client, `/orders/${order.id}`)
  const operatorPage = await openApp(operator, `/orders/${order.id}`)
  await pressButton(operatorPage, 'Hand over')
  await fillField(operatorPage, 'Price per day for the colleague', '590000')
  await pressButton(operatorPage, 'Post the handover')
  await expectText(operatorPage, 'Looking for an operator')

  const colleaguePage = await openApp(await marketplace.createOperator('최기사'))
  await pressButton(colleaguePage, /₩590,000/)
  await pressButton(colleaguePage, 'Accept')
  await pressButton(colleaguePage, 'Accept and take the job')

  await expect(getButton(clientPage, /^최기사/)).toBeVisible()
  await expectNoText(clientPage, '590,000')
})

test('a confirmed work record is shared with its Korean text, and typed markup stays text', async ({
  marketplace,
  openApp,
}) => {
  const note = '터파기 <b>30m</b> & <img src=x onerror="document.title=1">'
  const { client, operator, order } = await marketplace.createJob()
  await marketplace.advanceClockTo(order.workEndsAt)
  const operatorPage = await openApp(operator, `/orders/${order.id}`)
  await pressButton(operatorPage, 'Work record')
  await pressButton(operatorPage, 'Enter hours')
  await fillField(operatorPage, 'Note (optional)', note)
  await pressButton(operatorPage, 'Save')
  const clientPage = await openApp(client, `/orders/${order.id}/work-record`)
  await pressButton(clientPage, 'Review and confirm')
  await pressButton(clientPage, 'Yes, confirm')
  await expect(operatorPage.getByText('Confirmed', { exact: true })).toBeVisible()

  const documentOpened = operatorPage.waitForEvent('popup')
  await pressButton(operatorPage, 'Share as PDF')

  const documentPage = await documentOpened
  await expect(documentPage.getByRole('cell', { name: note, exact: true })).toBeVisible()
  await expect(documentPage.getByRole('cell', { name: /^Confirmed/ })).toBeVisible()
  await expect(documentPage.locator('b, img')).toHaveCount(0)
})

test('marking a job paid takes it off the unpaid total', async ({ marketplace, openApp }) => {
  const { client, operator, order } = await marketplace.createJob()
  await marketplace.advanceClockTo(order.workEndsAt)
  await marketplace.performAction(client, order, 'complete')
  const page = await openApp(operator, '/operator/history')
  await expectText(page, '1 unpaid job')

  await pressButton(page, /Unpaid ₩650,000/)
  await page.getByRole('switch', { name: 'I have been paid' }).click()
  await pressButton(page, 'Back')

  await expectText(page, '0 unpaid jobs')
})

async function turnOnSetting(page, name) {
  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH')
  await page.getByRole('switch', { name }).click()
  await saved
}

test('"only my machine classes" stops the alerts for other classes', async ({
  marketplace,
  openApp,
}) => {
  const client = await marketplace.createClient()
  const operator = await marketplace.createOperator()
  const machine = { bucketClass: '0.6', model: 'DX140W', year: 2022 }
  await marketplace.request(operator, 'POST', '/me/equipment', machine)
  await turnOnSetting(await openApp(operator, '/settings/notifications'), 'Only my machine classes')

  await marketplace.postOrder(client, { bucketClass: '0.3' })
  const matchingOrder = await marketplace.postOrder(client, { bucketClass: '0.6' })

  await expectPush(marketplace, operator, 'new_order')
  const pushes = await marketplace.getPushes(operator)
  expect(pushes.map((push) => push.data.orderId)).toEqual([matchingOrder.id])
})

test('quiet hours stop the new-order alerts at night', async ({ marketplace, openApp }) => {
  const quietOperator = await marketplace.createOperator()
  const otherOperator = await marketplace.createOperator()
  await turnOnSetting(await openApp(quietOperator, '/settings/notifications'), 'Quiet hours')
  await marketplace.advanceToTimeOfDay('23:00')

  await marketplace.postOrder(await marketplace.createClient())

  await expectPush(marketplace, otherOperator, 'new_order')
  expect(await marketplace.getPushKinds(quietOperator)).toEqual([])
})
